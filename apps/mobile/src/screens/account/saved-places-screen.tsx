import type { SavedPlace } from '@ride/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { RenamePlaceSheet } from '@/components/account/rename-place-sheet';
import { askToConfirm } from '@/components/common/confirm-dialog';
import { MenuRow } from '@/components/common/menu-row';
import { Page } from '@/components/common/page';
import { PillButton } from '@/components/common/pill-button';
import { RoundButton } from '@/components/common/round-button';
import { EmptyState, QueryFallback } from '@/components/common/states';
import { toastFailure } from '@/components/common/toasts';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';
import type { ScreenProps } from '@/navigation/screen-params';
import { api } from '@/services/api';
import { queries, refreshPlaces } from '@/services/queries';

function SavedPlaceRow({ place, onRename }: { place: SavedPlace; onRename: () => void }): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const named = { name: place.label };
  const removal = useMutation({
    mutationFn: () => api.deletePlace({ placeId: place.id }),
    onSuccess: refreshPlaces,
    onError: toastFailure,
  });

  async function remove(): Promise<void> {
    const question = { title: t('account.places.removeTitle', named), body: place.address };
    if (await askToConfirm({ ...question, confirm: t('common.delete'), destructive: true })) removal.mutate();
  }

  return (
    <MenuRow
      label={place.label}
      detail={format.address(place.address)}
      trailing={
        <>
          <RoundButton
            kind="bare"
            icon="pencil-outline"
            label={t('account.places.rename', named)}
            onPress={onRename}
          />
          <RoundButton
            kind="bare"
            icon="trash-can-outline"
            label={t('account.places.remove', named)}
            disabled={removal.isPending}
            onPress={remove}
          />
        </>
      }
    />
  );
}

export function SavedPlacesScreen({ navigation }: ScreenProps<'SavedPlaces'>): ReactElement {
  const t = useTranslation();
  const places = useQuery(queries.places);
  const [renaming, setRenaming] = useState<SavedPlace>();
  return (
    <Page
      title={t('account.places.title')}
      footer={
        <PillButton
          icon="plus"
          label={t('account.places.add')}
          onPress={() => navigation.navigate('AddPlace')}
        />
      }
    >
      {places.data?.saved.map((place) => (
        <SavedPlaceRow key={place.id} place={place} onRename={() => setRenaming(place)} />
      )) ?? <QueryFallback query={places} />}
      {places.data?.saved.length === 0 && (
        <EmptyState
          icon="map-marker-star-outline"
          title={t('account.places.emptyTitle')}
          body={t('account.places.emptyBody')}
        />
      )}
      {renaming && <RenamePlaceSheet place={renaming} onClose={() => setRenaming(undefined)} />}
    </Page>
  );
}
