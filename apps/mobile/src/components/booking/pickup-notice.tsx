import type { ReactElement } from 'react';

import { Notice } from '@/components/common/notice';
import { OpenSettingsButton } from '@/components/common/open-settings-button';
import type { Here } from '@/hooks/use-here';
import { useCity } from '@/hooks/use-me';
import { useWords } from '@/hooks/use-words';

/** Says why the rider's own position can't be the pickup. Draws nothing while it can, or may yet. */
export function PickupNotice({ here }: { here: Here }): ReactElement | null {
  const t = useWords();
  const city = useCity().name;
  if (here.state === 'ready' || here.state === 'locating') return null;
  return (
    <Notice icon="map-marker-off-outline" text={t(`booking.here.${here.state}`, { city })}>
      {here.state === 'denied' && <OpenSettingsButton />}
    </Notice>
  );
}
