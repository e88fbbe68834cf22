import { isRefusal, type PhotoKind } from '@ride/contract';
import * as ImagePicker from 'expo-image-picker';
import { create } from 'zustand';

import { api } from '@/services/api';
import { setDraftPhoto, useApplicationDraft } from '@/stores/application-draft';

import { photoFileAt } from './photo-file';
import { uprightJpeg } from './upright-jpeg';

export type PhotoSource = 'camera' | 'library';

export type PhotoUpload =
  { state: 'uploading'; share: number } | { state: 'failed'; error: unknown } | { state: 'camera-denied' };

/** Each photo's upload state. Unlike the draft, it is not persisted. */
export const usePhotoUploads = create<Partial<Record<PhotoKind, PhotoUpload>>>(() => ({}));

function report(kind: PhotoKind, work: PhotoUpload | undefined): void {
  usePhotoUploads.setState({ [kind]: work });
}

/** Sends the draft's photo, if it is still only on this device. */
export async function uploadDraftPhoto(kind: PhotoKind): Promise<void> {
  const photo = useApplicationDraft.getState().photos[kind];
  if (!photo || photo.id !== undefined) return;
  report(kind, { state: 'uploading', share: 0 });
  try {
    const { id } = await api.uploadPhoto(kind, await photoFileAt(photo.uri), (share) =>
      report(kind, { state: 'uploading', share }),
    );
    // The draft may have gone meanwhile, with a sign-out.
    if (useApplicationDraft.getState().photos[kind] === photo) setDraftPhoto(kind, { id });
    report(kind, undefined);
  } catch (error) {
    if (isRefusal(error, 'photo_unreadable', 'photo_heic', 'photo_too_large')) setDraftPhoto(kind, undefined);
    report(kind, { state: 'failed', error });
  }
}

async function processPickedPhoto(
  kind: PhotoKind,
  picked: Promise<ImagePicker.ImagePickerResult | ImagePicker.ImagePickerErrorResult | null>,
): Promise<void> {
  try {
    const result = await picked.finally(() => useApplicationDraft.setState({ picking: null }));
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    if (!asset) return;
    report(kind, { state: 'uploading', share: 0 });
    setDraftPhoto(kind, { uri: await uprightJpeg(asset) });
    await uploadDraftPhoto(kind);
  } catch (error) {
    report(kind, { state: 'failed', error });
  }
}

export async function pickPhoto(kind: PhotoKind, source: PhotoSource): Promise<void> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return report(kind, { state: 'camera-denied' });
  }
  useApplicationDraft.setState({ picking: kind });
  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const cameraType = kind === 'selfie' ? ImagePicker.CameraType.front : ImagePicker.CameraType.back;
  await processPickedPhoto(kind, launch({ mediaTypes: 'images', cameraType }));
}

/** Collects the photo that was being taken when Android ended the app. */
export async function recoverPickedPhoto(): Promise<void> {
  const { picking } = useApplicationDraft.getState();
  if (picking) await processPickedPhoto(picking, ImagePicker.getPendingResultAsync());
}
