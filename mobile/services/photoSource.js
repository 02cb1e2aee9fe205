import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

// Enough to read a scale ticket, and a few hundred kB to send over one bar of signal.
const LONGEST_SIDE = 1600;

/** The system's picker needs no permission. Gives nothing if it is closed. */
export async function pickFromLibrary() {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return assets?.[0];
}

/** Any picture, HEIC included, as a small JPEG with no metadata: `{uri}`. */
export async function shrink({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 });
  context.release();
  image.release();
  return { uri: saved.uri };
}
