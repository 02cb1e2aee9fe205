// Stand-ins for the camera, the picker and the resizer, which write to Jest's in-memory file system.
import { File, Paths } from 'expo-file-system';
import { Buffer } from 'node:buffer';
import { useEffect, useImperativeHandle } from 'react';

export const PIXEL = Uint8Array.from(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
  ),
);

const SIZE = { width: 4032, height: 3024 };

let taken = 0;

async function newPicture() {
  const file = new File(Paths.cache, `picture-${(taken += 1)}.png`);
  file.write(PIXEL);
  return { uri: file.uri, ...SIZE };
}

export const camera = {
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
  CameraView({ ref, onCameraReady }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: newPicture }));
    useEffect(() => void onCameraReady(), [onCameraReady]);
    return null;
  },
};

export const picker = { launchImageLibraryAsync: async () => ({ assets: [await newPicture()] }) };

export const manipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize() {},
      release() {},
      renderAsync: async () => ({ ...SIZE, saveAsync: newPicture, release() {} }),
    }),
  },
};

/** Does what React Native's networking does with a form's `{uri}` part, for axios's Node build. */
export function sendFormsFromNode() {
  const NodeForm = require('form-data');
  globalThis.FormData = class extends NodeForm {
    append(field, { uri, name, type }) {
      super.append(field, Buffer.from(new File(uri).bytesSync()), { filename: name, contentType: type });
    }
  };
}
