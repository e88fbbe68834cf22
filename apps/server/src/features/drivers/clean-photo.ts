import { limits, Refusal } from '@ride/contract';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';

/** Enough to read a licence's small print. */
const LONGEST_SIDE = 2000;
const WIDEST_UPLOAD = 16_384;
/** What shrinking a picture holds at once, as measured. */
const ROWS_HELD = 2500;
const MOST_BYTES_DECODED = 150e6;

/** Decoding shares Node's four background threads with the hashing of passwords, and takes one of them. */
const oneAtATime = pLimit(1);
// No photo is decoded twice, so a cache would only keep their pixels in memory.
sharp.cache(false);

// Judged by the bytes, whatever the name says, so that no other decoder ever sees an upload.
const JPEG_PNG_OR_WEBP = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const HEIC = /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s;

/** Most photos are shrunk a band at a time. An interlaced or progressive one, or a WebP, is held whole. */
function bytesHeld({ format, width, height, channels, depth, isProgressive }: Metadata): number {
  if (format === 'webp') return width * height * 4;
  // A progressive JPEG is held as its coefficients, of two bytes each.
  const bytesPerSample = depth === 'ushort' || (format === 'jpeg' && isProgressive) ? 2 : 1;
  return width * (isProgressive ? height : Math.min(height, ROWS_HELD)) * channels * bytesPerSample;
}

export const photosWaiting = (): number => oneAtATime.pendingCount;

/** An upright JPEG with no metadata. */
export async function cleanPhoto(bytes: Buffer): Promise<Buffer> {
  if (HEIC.test(bytes.toString('latin1', 0, 12))) throw new Refusal('photo_heic');
  if (!JPEG_PNG_OR_WEBP.test(bytes.toString('hex', 0, 12))) throw new Refusal('photo_unreadable');
  const unreadable = (): never => {
    throw new Refusal('photo_unreadable');
  };
  // Phones write harmless oddities, which would fail at the stricter default.
  const photo = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const metadata = await photo.metadata().catch(unreadable);
  const { width, height } = metadata;
  if (width * height > limits.photoPixels) throw new Refusal('photo_too_large');
  if (Math.max(width, height) > WIDEST_UPLOAD || bytesHeld(metadata) > MOST_BYTES_DECODED) {
    throw new Refusal('photo_too_large', {
      message: 'That photo is too large to open in this form. Save it smaller, or as an ordinary JPEG.',
    });
  }
  return oneAtATime(() =>
    photo
      .autoOrient()
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer()
      .catch(unreadable),
  );
}
