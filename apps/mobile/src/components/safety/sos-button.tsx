import type { ReactElement } from 'react';

import { RoundButton } from '@/components/common/round-button';
import { useTranslation } from '@/hooks/use-translation';
import { openSos } from '@/stores/sos';

export function SosButton({ rideId }: { rideId: string }): ReactElement {
  const t = useTranslation();
  return (
    <RoundButton
      captioned
      kind="danger"
      icon="alarm-light"
      label={t('trip.sos.action')}
      onPress={() => openSos(rideId)}
    />
  );
}
