import { type ReactElement, useState } from 'react';

import { RoundButton } from '@/components/common/round-button';
import { useTranslation } from '@/hooks/use-translation';

import { SosSheet } from './sos-sheet';

export function SosButton({ rideId }: { rideId: string }): ReactElement {
  const t = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <RoundButton
        captioned
        kind="danger"
        icon="alarm-light"
        label={t('trip.sos.action')}
        onPress={() => setOpen(true)}
      />
      {open && <SosSheet rideId={rideId} onClose={() => setOpen(false)} />}
    </>
  );
}
