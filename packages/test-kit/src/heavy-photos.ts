import { randomBytes } from 'node:crypto';
import sharp, { type Sharp } from 'sharp';

const plain = (width: number, height: number, channels: 3 | 4 = 4): Sharp =>
  sharp({ create: { width, height, channels, background: { r: 90, g: 120, b: 150, alpha: 0.5 } } });
const deep = (side: number): Sharp => plain(side, side).toColourspace('rgb16');

/** Files that take the most to receive or decode: the largest of each kind that is taken, and some that are not. */
export const heavyPhotos = {
  taken: {
    'PNG, 10 MB': () =>
      sharp(randomBytes(1850 * 1850 * 3), { raw: { width: 1850, height: 1850, channels: 3 } }).png(),
    '16-bit PNG, 49 MP': () => deep(7000).png(),
    'PNG, 15,000 wide': () => plain(15_000, 3300).png(),
    'JPEG, 16,384 wide': () => plain(16_384, 3000, 3).jpeg(),
    'interlaced 16-bit PNG, 18 MP': () => deep(4300).png({ progressive: true }),
    'interlaced PNG, 37 MP': () => plain(6100, 6100).png({ progressive: true }),
    'turned JPEG, 49 MP': () => plain(7000, 7000, 3).withMetadata({ orientation: 6 }).jpeg(),
    'progressive JPEG, 25 MP': () =>
      plain(5000, 5000, 3).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }),
    'lossless WebP, 37 MP': () => plain(6100, 6100).webp({ lossless: true, effort: 0 }),
  },
  refused: {
    'interlaced 16-bit PNG, 49 MP': () => deep(7000).png({ progressive: true }),
    'progressive JPEG, 49 MP': () => plain(7000, 7000, 3).jpeg({ progressive: true }),
    '16-bit PNG, 16,384 wide': () => plain(16_384, 3000).toColourspace('rgb16').png(),
    'PNG, a million wide': () => plain(1_000_000, 4).png(),
  },
};
