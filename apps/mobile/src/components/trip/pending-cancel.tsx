import type { ReactElement } from 'react';

import { Notice } from '@/components/common/notice';
import { PillButton } from '@/components/common/pill-button';
import { useWords } from '@/hooks/use-words';
import { useOnline } from '@/stores/connectivity';

/** A cancel that the server has not confirmed. It never reads as done. */
export function PendingCancel(): ReactElement {
  const t = useWords();
  return useOnline() ? (
    <PillButton kind="danger" size="small" busy label={t('trip.cancel.sending')} />
  ) : (
    <Notice icon="timer-sand" text={t('trip.cancel.pending')} />
  );
}
