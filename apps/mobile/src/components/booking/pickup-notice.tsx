import type { ReactElement } from 'react';

import { Notice } from '@/components/common/notice';
import { OpenSettingsButton } from '@/components/common/open-settings-button';
import { useCity } from '@/hooks/use-account';
import type { CurrentLocation } from '@/hooks/use-current-location';
import { useTranslation } from '@/hooks/use-translation';

/** Says why the rider's own position can't be the pickup. Renders nothing while it is usable or still loading. */
export function PickupNotice({ here }: { here: CurrentLocation }): ReactElement | null {
  const t = useTranslation();
  const city = useCity().name;
  if (here.state === 'ready' || here.state === 'locating') return null;
  return (
    <Notice icon="map-marker-off-outline" text={t(`booking.here.${here.state}`, { city })}>
      {here.state === 'denied' && <OpenSettingsButton />}
    </Notice>
  );
}
