import type { SavedPlace } from '@ride/contract';
import type { ReactElement } from 'react';

import { useTranslation } from '@/hooks/use-translation';
import { api } from '@/services/api';

import { PlaceNameSheet } from './place-name-sheet';

export function RenamePlaceSheet({
  place,
  onClose,
}: {
  place: SavedPlace;
  onClose: () => void;
}): ReactElement {
  const t = useTranslation();
  return (
    <PlaceNameSheet
      title={t('account.places.rename', { name: place.label })}
      address={place.address}
      label={place.label}
      save={(label) => api.renamePlace({ placeId: place.id, label })}
      onClose={onClose}
    />
  );
}
