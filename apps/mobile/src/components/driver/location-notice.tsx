import type { ReactElement } from 'react';

import { Notice } from '@/components/common/notice';
import { OpenSettingsButton } from '@/components/common/open-settings-button';
import { useWords } from '@/hooks/use-words';
import { useDutyHealth } from '@/stores/duty';
import { usePosition } from '@/stores/position';

type LocationTrouble = 'denied' | 'silent' | 'foregroundOnly';

/** The gravest thing that is wrong with the driver's location, if anything is. */
export function useLocationTrouble(): LocationTrouble | null {
  const denied = usePosition(({ access }) => access === 'denied');
  const { gpsSilent, foregroundOnly } = useDutyHealth();
  if (denied) return 'denied';
  if (gpsSilent) return 'silent';
  return foregroundOnly ? 'foregroundOnly' : null;
}

export function LocationNotice({ trouble }: { trouble: LocationTrouble }): ReactElement {
  const t = useWords();
  return (
    <Notice
      kind={trouble === 'foregroundOnly' ? 'info' : 'danger'}
      icon="crosshairs-off"
      text={t(`driver.location.${trouble}`)}
    >
      {trouble === 'denied' && <OpenSettingsButton />}
    </Notice>
  );
}
