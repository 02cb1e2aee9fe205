import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

// Enough to read a scale ticket, and a few hundred kB to send over one bar of signal.
const LONGEST_SIDE = 1600;
const PICKER_LEAVES_MS = 600;

/** The system's picker needs no permission. Gives nothing if it is closed. */
export async function pickFromLibrary() {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  // iOS answers while its picker is still sliding away, and can't close the screen under it until it has gone.
  if (assets && Platform.OS === 'ios') await new Promise((gone) => setTimeout(gone, PICKER_LEAVES_MS));
  return assets?.[0];
}

/** Any picture, HEIC included, as a small JPEG with no metadata: `{uri}`. */
export async function shrink(picture) {
  const context = ImageManipulator.manipulate(picture.uri);
  // The picker gives a size of 0 where the system doesn't know it.
  const { width, height } = picture.width && picture.height ? picture : await context.renderAsync();
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 });
  context.release();
  image.release();
  return { uri: saved.uri };
}
