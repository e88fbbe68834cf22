import { zodResolver } from '@hookform/resolvers/zod';
import { applicationSchema, type DriverApplication, isRefusal, photoKinds } from '@ride/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { api } from '@/services/api';
import { usePhotoUploads } from '@/services/driver/application-photos';
import {
  type ApplicationStep,
  applicationSteps,
  setDraftPhoto,
  useApplicationDraft,
} from '@/stores/application-draft';
import { applyDriverProfile } from '@/stores/live';

export type Details = Required<Omit<DriverApplication, 'photos'>>;
export type DetailsControl = Control<Details>;

const detailsSchema = applicationSchema.omit({ photos: true }).required({ colour: true });
const fieldsOf = { vehicle: ['vehicleType', 'make', 'plate', 'colour'], licence: ['licenceNo'] } as const;

export interface ApplicationForm {
  control: DetailsControl;
  /** Set once the driver has tried to go on without every photo. */
  photosChecked: boolean;
  sending: boolean;
  failure: unknown;
  /** Checks the step, then goes to the next or, from the last, sends the application. */
  advance: () => Promise<void>;
}

export function goToStep(step: ApplicationStep): void {
  useApplicationDraft.setState({ step });
}

function uploadedPhotos(): DriverApplication['photos'] | undefined {
  const { photos } = useApplicationDraft.getState();
  if (photoKinds.some((kind) => usePhotoUploads.getState()[kind]?.state === 'uploading')) return undefined;
  return applicationSchema.shape.photos.safeParse(
    Object.fromEntries(photoKinds.map((kind) => [kind, photos[kind]?.id])),
  ).data;
}

export function useApplicationForm(onSent: () => void): ApplicationForm {
  const { control, trigger, subscribe, getValues, setError, clearErrors } = useForm<Details>({
    resolver: zodResolver(detailsSchema),
    defaultValues: useApplicationDraft.getState().details,
  });
  const [photosChecked, setPhotosChecked] = useState(false);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name }) => {
          useApplicationDraft.setState({ begun: true, details: { ...values } });
          if (name) clearErrors(name as keyof Details);
        },
      }),
    [subscribe, clearErrors],
  );

  function showRefusedFields(error: unknown): void {
    for (const { field, problem } of (isRefusal(error) && error.fields) || []) {
      const kind = photoKinds.find((candidate) => field === `photos.${candidate}`);
      if (kind) {
        setDraftPhoto(kind, undefined);
        setPhotosChecked(true);
        goToStep('photos');
      } else if (field in detailsSchema.shape) {
        setError(field as keyof Details, { message: problem });
        goToStep(field === 'licenceNo' ? 'licence' : 'vehicle');
      }
    }
  }

  const sending = useMutation({
    mutationFn: (application: DriverApplication) => api.applyToDrive(application),
    onSuccess(profile) {
      applyDriverProfile(profile);
      onSent();
    },
    onError: showRefusedFields,
  });

  async function isComplete(step: ApplicationStep): Promise<boolean> {
    if (step === 'review') return true;
    if (step !== 'photos') return trigger([...fieldsOf[step]], { shouldFocus: true });
    setPhotosChecked(!uploadedPhotos());
    return Boolean(uploadedPhotos());
  }

  async function advance(): Promise<void> {
    const position = applicationSteps.indexOf(useApplicationDraft.getState().step);
    for (const step of applicationSteps.slice(0, position + 1)) {
      if (!(await isComplete(step))) return goToStep(step);
    }
    const next = applicationSteps.at(position + 1);
    const photos = uploadedPhotos();
    if (next) goToStep(next);
    else if (photos) sending.mutate({ ...detailsSchema.parse(getValues()), photos });
  }

  return { control, photosChecked, sending: sending.isPending, failure: sending.error, advance };
}
