import { type ReactElement, useState } from 'react';

import { RoundButton } from '@/components/common/round-button';
import { useWords } from '@/hooks/use-words';

import { SosSheet } from './sos-sheet';

export function SosButton({ rideId }: { rideId: string }): ReactElement {
  const t = useWords();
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
