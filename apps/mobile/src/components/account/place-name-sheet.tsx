import { zodResolver } from '@hookform/resolvers/zod';
import { limits, savedPlaceSchema } from '@ride/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormField } from '@/components/common/form-field';
import { ModalSheet } from '@/components/common/modal-sheet';
import { Notice } from '@/components/common/notice';
import { PillButton } from '@/components/common/pill-button';
import { useTranslation } from '@/hooks/use-translation';
import { refreshPlaces } from '@/services/queries';
import { errorMessage } from '@/utils/error-message';

const resolver = zodResolver(savedPlaceSchema.pick({ label: true }));

interface Props {
  title: string;
  address: string;
  label: string;
  save: (label: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks what a saved place is to be called. */
export function PlaceNameSheet({ title, address, label, save, onClose }: Props): ReactElement {
  const t = useTranslation();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { label } });
  const saving = useMutation({ mutationFn: save, onSuccess: () => refreshPlaces().then(onClose) });
  const submit = handleSubmit((form) => saving.mutate(form.label));
  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      footer={<PillButton label={t('common.save')} busy={saving.isPending} onPress={() => submit()} />}
    >
      <FormField
        control={control}
        name="label"
        label={t('account.places.name')}
        placeholder={t('account.places.nameExample')}
        hint={address}
        maxLength={limits.labelLength}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => submit()}
      />
      {saving.isError && <Notice kind="danger" text={errorMessage(saving.error, t)} />}
    </ModalSheet>
  );
}
