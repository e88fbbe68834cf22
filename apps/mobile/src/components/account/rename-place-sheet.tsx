import type { SavedPlace } from '@ride/contract';
import type { ReactElement } from 'react';

import { useWords } from '@/hooks/use-words';
import { api } from '@/services/api';

import { PlaceNameSheet } from './place-name-sheet';

export function RenamePlaceSheet({
  place,
  onClose,
}: {
  place: SavedPlace;
  onClose: () => void;
}): ReactElement {
  const t = useWords();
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
