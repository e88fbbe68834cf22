import { zodResolver } from '@hookform/resolvers/zod';
import { limits, metresBetween, placeLabelSchema, type Stop, stopAt, stopSchema } from '@ride/contract';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { z } from 'zod';

import { Field } from '@/components/common/field';
import { FormField } from '@/components/common/form-field';
import { Icon } from '@/components/common/icon';
import { Notice } from '@/components/common/notice';
import { Page } from '@/components/common/page';
import { PillButton } from '@/components/common/pill-button';
import { toast } from '@/components/common/toasts';
import { useMapAvailable } from '@/components/map/city-map';
import { HereRow, kindIcons, MapRow, PlaceRow } from '@/components/search/place-row';
import { useCurrentLocation } from '@/hooks/use-current-location';
import { usePlaceSearch } from '@/hooks/use-place-search';
import { useTranslation } from '@/hooks/use-translation';
import { useUnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';
import type { ScreenProps } from '@/navigation/screen-params';
import { api } from '@/services/api';
import { refreshPlaces } from '@/services/queries';
import { errorMessage } from '@/utils/error-message';

const formSchema = z.object({ label: placeLabelSchema, stop: stopSchema.nullable().pipe(stopSchema) });

export function AddPlaceScreen({ navigation, route }: ScreenProps<'AddPlace'>): ReactElement {
  const t = useTranslation();
  const [typed, setTyped] = useState('');
  const { control, handleSubmit, formState, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { label: '', stop: null },
  });
  const { field: stop, fieldState } = useController({ control, name: 'stop' });
  const here = useCurrentLocation().stop;
  const search = usePlaceSearch(stop.value ? '' : typed, here);
  const save = useMutation({
    mutationFn: (form: z.output<typeof formSchema>) => api.addPlace({ label: form.label, ...form.stop }),
    onSuccess: refreshPlaces,
  });
  const failure = save.error ?? search.error;
  const mapAvailable = useMapAvailable();
  const pinned = route.params?.pinned;

  function openMap(estimate?: Stop): void {
    Keyboard.dismiss();
    navigation.navigate('PinPlace', { returnTo: 'AddPlace', estimate });
  }

  useEffect(() => {
    if (pinned) setValue('stop', pinned, { shouldDirty: true, shouldValidate: true });
  }, [pinned, setValue]);
  useUnsavedChangesGuard((formState.isDirty || typed !== '') && !save.isSuccess);
  useEffect(() => {
    if (!save.isSuccess) return;
    toast(t('account.places.saved'));
    navigation.goBack();
  }, [save.isSuccess, navigation, t]);

  return (
    <Page
      title={t('account.places.add')}
      footer={
        <PillButton
          label={t('account.places.save')}
          busy={save.isPending}
          onPress={handleSubmit((form) => save.mutate(form))}
        />
      }
    >
      <FormField
        control={control}
        name="label"
        label={t('account.places.name')}
        placeholder={t('account.places.nameExample')}
        maxLength={limits.labelLength}
      />
      <Field
        label={t('account.places.address')}
        placeholder={t('account.places.addressExample')}
        icon="magnify"
        autoCorrect={false}
        value={stop.value?.address ?? typed}
        error={fieldState.error && t('account.places.chooseAddress')}
        trailing={stop.value && <Icon name="check-circle" tone="success" />}
        onChangeText={(text) => {
          setTyped(text);
          stop.onChange(null);
        }}
      />
      {failure && <Notice kind="danger" text={errorMessage(failure, t)} />}
      {search.answered && search.places.length === 0 && (
        <Notice text={t(search.hint ? `booking.search.hint.${search.hint}` : 'account.places.noResults')} />
      )}
      <View>
        {here && !stop.value && typed === '' && <HereRow stop={here} onPress={() => stop.onChange(here)} />}
        {mapAvailable && search.places.length === 0 && <MapRow onPress={openMap} />}
        {search.places.map((place) => (
          <PlaceRow
            key={`${place.name} ${place.lat} ${place.lng}`}
            icon={kindIcons[place.kind]}
            name={place.name}
            detail={place.address}
            distanceM={here ? metresBetween(here, place) : undefined}
            approximate={place.approximate}
            onPress={() => (place.approximate && mapAvailable ? openMap : stop.onChange)(stopAt(place))}
          />
        ))}
      </View>
    </Page>
  );
}
