import { Refusal } from '#domain/refusal.js';

const MAX_MEGAPIXELS = 50;
const LONGEST_SIDE = 2048;

// JPEG, PNG and WebP. Nothing else is handed to a decoder.
const SIGNATURES = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

const unreadable = () => new Refusal('photo_unreadable', { field: 'photo' });
const refuseAsUnreadable = () => Promise.reject(unreadable());

let lastTurn = Promise.resolve();

/** Decoding can take many times a file's size in memory, so photos go through one at a time. */
function inTurn(decode) {
  const turn = lastTurn.then(decode);
  lastTurn = turn.catch(() => {});
  return turn;
}

/** An upload as an upright JPEG of bounded size, with no location or other metadata. */
export async function cleanPhoto(upload) {
  if (!SIGNATURES.test(upload.toString('hex', 0, 12))) throw unreadable();
  const { default: sharp } = await import('sharp');
  sharp.cache(false);

  // Phones write JPEGs with harmless oddities, which the default would refuse.
  const image = sharp(upload, { autoOrient: true, failOn: 'truncated', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseAsUnreadable);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal('photo_too_many_pixels', {
      status: 413,
      field: 'photo',
      params: { max: MAX_MEGAPIXELS },
    });
  }
  return inTurn(() =>
    image
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 80 })
      .toBuffer()
      .catch(refuseAsUnreadable),
  );
}
