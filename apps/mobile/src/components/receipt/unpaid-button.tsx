import { type Ride, timing } from '@ride/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { askToConfirm } from '@/components/common/confirm-dialog';
import { MenuRow } from '@/components/common/menu-row';
import { toastFailure } from '@/components/common/toasts';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';
import { api } from '@/services/api';
import { useUnsentCash } from '@/services/outbox/cash';
import { queryClient, rideDataKey } from '@/services/queries';

/** For the driver of a cash trip whose rider left without paying. */
export function UnpaidButton({ ride }: { ride: Ride }): ReactElement | null {
  const t = useTranslation();
  const format = useFormat();
  const isSendingCash = useUnsentCash(ride.id) !== undefined;
  const report = useMutation({
    mutationFn: () => api.recordCash({ rideId: ride.id, amount: 0 }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [rideDataKey] }),
    onError: toastFailure,
  });
  const { viewer, paymentMethod, finalFare, balanceDue, cashCollected, completedAt, serverTime } = ride;
  const cash = (finalFare ?? 0) + balanceDue;
  const isOpen = completedAt !== null && serverTime - completedAt <= timing.unpaidReportMs;
  if (viewer !== 'driver' || paymentMethod !== 'cash' || !isOpen || cash <= 0 || cashCollected === 0)
    return null;

  async function ask(): Promise<void> {
    const body = t('fairPlay.unpaid.body', { amount: format.money(cash, ride.currency) });
    const question = { title: t('fairPlay.unpaid.title'), body, confirm: t('fairPlay.unpaid.confirm') };
    if (await askToConfirm({ ...question, destructive: true })) report.mutate();
  }

  return (
    <MenuRow
      icon="cash"
      label={t('fairPlay.unpaid.action')}
      disabled={isSendingCash || report.isPending}
      onPress={ask}
    />
  );
}
