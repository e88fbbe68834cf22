import { zodResolver } from '@hookform/resolvers/zod';
import { limits, type SavedPlace, savedPlaceSchema } from '@ride/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormField } from '@/components/common/form-field';
import { ModalSheet } from '@/components/common/modal-sheet';
import { PillButton } from '@/components/common/pill-button';
import { Notice } from '@/components/common/states';
import { useWords } from '@/hooks/use-words';
import { api } from '@/services/api';
import { refreshPlaces } from '@/services/queries';
import { explain } from '@/utils/explain';

const resolver = zodResolver(savedPlaceSchema.pick({ label: true }));

export function RenamePlaceSheet({
  place,
  onClose,
}: {
  place: SavedPlace;
  onClose: () => void;
}): ReactElement {
  const t = useWords();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { label: place.label } });
  const rename = useMutation({
    mutationFn: (label: string) => api.renamePlace({ placeId: place.id, label }),
    onSuccess: () => refreshPlaces().then(onClose),
  });
  const submit = handleSubmit(({ label }) => rename.mutate(label));
  return (
    <ModalSheet
      visible
      title={t('account.places.rename', { name: place.label })}
      onClose={onClose}
      footer={<PillButton label={t('common.save')} busy={rename.isPending} onPress={() => submit()} />}
    >
      <FormField
        control={control}
        name="label"
        label={t('account.places.name')}
        hint={place.address}
        maxLength={limits.labelLength}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => submit()}
      />
      {rename.isError && <Notice kind="danger" text={explain(rename.error, t)} />}
    </ModalSheet>
  );
}
