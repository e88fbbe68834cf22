import type { Stop } from '@ride/contract';
import type { ReactElement } from 'react';

import { PlaceNameSheet } from '@/components/account/place-name-sheet';
import { useTranslation } from '@/hooks/use-translation';
import { api } from '@/services/api';

export function SavePlaceSheet({ stop, onClose }: { stop: Stop; onClose: () => void }): ReactElement {
  const t = useTranslation();
  return (
    <PlaceNameSheet
      title={t('booking.home.savePlace')}
      address={stop.address}
      label=""
      save={(label) => api.addPlace({ ...stop, label })}
      onClose={onClose}
    />
  );
}
