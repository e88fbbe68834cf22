import type { ImagePickerAsset } from 'expo-image-picker';

/** Names the cause when a picture can't be decoded. A browser hands over the bytes, which are more reliable than the file's name. */
export async function looksLikeHeic({ file, mimeType }: ImagePickerAsset): Promise<boolean> {
  if (!file) return /hei[cf]/i.test(mimeType ?? '');
  return /^ftyp(hei[cxms]|hev[cx]|m[is]f1)/.test(await file.slice(4, 12).text());
}
