import {
  type DriverProfile,
  type PhotoKind,
  photoKinds,
  type VehicleColour,
  type VehicleType,
} from '@ride/contract';
import { create } from 'zustand';

export const applicationSteps = ['vehicle', 'licence', 'photos', 'review'] as const;
export type ApplicationStep = (typeof applicationSteps)[number];

export interface TypedDetails {
  vehicleType?: VehicleType;
  colour?: VehicleColour;
  make: string;
  plate: string;
  licenceNo: string;
}

/** A photo is a file on this device until the server has given it an id. */
export type DraftPhoto = { uri: string; id?: undefined } | { id: string };

export interface ApplicationDraft {
  /** False until the user has entered something. */
  begun: boolean;
  step: ApplicationStep;
  details: TypedDetails;
  photos: Partial<Record<PhotoKind, DraftPhoto>>;
  /** What the camera is open for, since Android may end the app meanwhile. */
  picking: PhotoKind | null;
}

const blank: ApplicationDraft = {
  begun: false,
  step: 'vehicle',
  details: { make: '', plate: '', licenceNo: '' },
  photos: {},
  picking: null,
};

/** Kept on the device for its user, so that it survives a restart. */
export const useApplicationDraft = create<ApplicationDraft>(() => blank);

export function discardDraft(): void {
  useApplicationDraft.setState(blank);
}

export function setDraftPhoto(kind: PhotoKind, photo: DraftPhoto | undefined): void {
  useApplicationDraft.setState(({ photos }) => ({ photos: { ...photos, [kind]: photo } }));
}

export function sentPhotos({ photos }: DriverProfile): ApplicationDraft['photos'] {
  return Object.fromEntries(photoKinds.map((kind) => [kind, { id: photos[kind] }]));
}

/** Opens a sent application for correction, unless a correction is under way already. */
export function draftFromProfile(profile: DriverProfile): void {
  if (useApplicationDraft.getState().begun) return;
  const { vehicleType, make, plate, licenceNo } = profile;
  useApplicationDraft.setState({
    begun: true,
    step: 'review',
    details: { vehicleType, make, plate, licenceNo, colour: profile.colour ?? undefined },
    photos: sentPhotos(profile),
  });
}
