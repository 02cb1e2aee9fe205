import { Refusal } from '#domain/refusal.js';

const MAX_MEGABYTES = 15;
const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;
const FORM_OVERHEAD_BYTES = 16 * 1024;

export const UPLOAD_LIMITS = { fileSize: MAX_BYTES, files: 1, fields: 10, fieldSize: 1024 };

const tooLarge = () =>
  new Refusal('photo_too_large', { status: 413, field: 'photo', params: { max: MAX_MEGABYTES } });
const missing = () => new Refusal('photo_missing', { status: 400, field: 'photo' });

/** The bytes of the multipart field `photo`. */
export async function readUpload(request) {
  if (Number(request.headers['content-length']) > MAX_BYTES + FORM_OVERHEAD_BYTES) throw tooLarge();
  try {
    const part = await request.file();
    if (part?.fieldname === 'photo') return await part.toBuffer();
    part?.file.resume();
  } catch (error) {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge();
  }
  throw missing();
}
