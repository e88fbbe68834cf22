import type { ReactElement } from 'react';

import { Notice } from '@/components/common/notice';
import { OpenSettingsButton } from '@/components/common/open-settings-button';
import { useTranslation } from '@/hooks/use-translation';
import { useBackground } from '@/stores/background';
import { useDutyHealth } from '@/stores/duty';
import { usePosition } from '@/stores/position';

type LocationProblem = 'denied' | 'silent' | 'foregroundOnly';

/** The most serious problem with the driver's location, if any. */
export function useLocationProblem(): LocationProblem | null {
  const denied = usePosition(({ permission }) => permission === 'denied');
  const { gpsSilent } = useDutyHealth();
  const foregroundOnly = useBackground(({ status }) => status === 'failed');
  if (denied) return 'denied';
  if (gpsSilent) return 'silent';
  return foregroundOnly ? 'foregroundOnly' : null;
}

export function LocationNotice({ locationProblem }: { locationProblem: LocationProblem }): ReactElement {
  const t = useTranslation();
  return (
    <Notice
      kind={locationProblem === 'foregroundOnly' ? 'info' : 'danger'}
      icon="crosshairs-off"
      text={t(`driver.location.${locationProblem}`)}
    >
      {locationProblem === 'denied' && <OpenSettingsButton />}
    </Notice>
  );
}
