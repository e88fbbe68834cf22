import { Refusal } from '@ride/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

import { looksLikeHeic } from './heic-check';

/** Enough to read a licence, and small enough for a weak connection. */
const longestSide = 2000;

/** Re-encoding turns HEIC into JPEG, applies the orientation and strips the GPS tags. */
export async function uprightJpeg(asset: ImagePickerAsset): Promise<string> {
  try {
    // The picker's width and height are 0 for some providers, so the decoded picture's own are used.
    const context = ImageManipulator.manipulate(asset.uri);
    let picture = await context.renderAsync();
    const { width, height } = picture;
    if (Math.max(width, height) > longestSide) {
      picture = await context
        .resize(width > height ? { width: longestSide } : { height: longestSide })
        .renderAsync();
    }
    return (await picture.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
  } catch {
    throw new Refusal((await looksLikeHeic(asset)) ? 'photo_heic' : 'photo_unreadable');
  }
}
