import type { ReactElement } from 'react';

import { Notice } from '@/components/common/notice';
import { PillButton } from '@/components/common/pill-button';
import { useTranslation } from '@/hooks/use-translation';
import { useOnline } from '@/stores/connectivity';

/** A cancel that the server has not confirmed. It is shown as pending, never as cancelled. */
export function PendingCancel({ feeIfLate }: { feeIfLate?: string }): ReactElement {
  const t = useTranslation();
  const warning = feeIfLate ? ` ${t('trip.cancel.feeIfLate', { amount: feeIfLate })}` : '';
  return useOnline() ? (
    <PillButton kind="danger" size="small" busy label={t('trip.cancel.sending')} />
  ) : (
    <Notice icon="timer-sand" text={t('trip.cancel.pending') + warning} />
  );
}
