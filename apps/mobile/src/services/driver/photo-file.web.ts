import type { PhotoFile } from '@ride/client';
import { Refusal } from '@ride/contract';

export async function photoFileAt(uri: string): Promise<PhotoFile> {
  // A blob's address does not outlive a reload.
  const response = await fetch(uri).catch(() => Promise.reject(new Refusal('photo_unreadable')));
  return response.blob();
}
