import { limits, Refusal } from '@ride/contract';
import sharp from 'sharp';

/** Enough to read a licence's small print. */
const LONGEST_SIDE = 2000;

// Judged by the bytes, whatever the name says, so that no other decoder ever sees an upload.
const JPEG_PNG_OR_WEBP = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const HEIC = /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s;

/** An upright JPEG with no metadata. */
export async function cleanPhoto(bytes: Buffer): Promise<Buffer> {
  if (HEIC.test(bytes.toString('latin1', 0, 12))) throw new Refusal('photo_heic');
  if (!JPEG_PNG_OR_WEBP.test(bytes.toString('hex', 0, 12))) throw new Refusal('photo_unreadable');
  const unreadable = (): never => {
    throw new Refusal('photo_unreadable');
  };
  // Phones write harmless oddities, which would fail at the stricter default.
  const photo = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await photo.metadata().catch(unreadable);
  if (width * height > limits.photoPixels) throw new Refusal('photo_too_large');
  return photo
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(unreadable);
}
