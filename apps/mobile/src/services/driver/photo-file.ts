import type { PhotoFile } from '@ride/client';

export async function photoFileAt(uri: string): Promise<PhotoFile> {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' };
}
