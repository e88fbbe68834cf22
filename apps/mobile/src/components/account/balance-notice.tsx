import type { Wallet } from '@ride/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/app-text';
import { askToConfirm } from '@/components/common/confirm-dialog';
import { Notice } from '@/components/common/notice';
import { PillButton } from '@/components/common/pill-button';
import { toast, toastFailure } from '@/components/common/toasts';
import { useCity } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';
import { api } from '@/services/api';
import { queryClient, rideDataKey } from '@/services/queries';

import { cardName } from './payment-rows';
import { SupportLine } from './support-contact';

/** What a rider owes, and the ways to settle it. */
export function BalanceNotice({
  wallet: { balanceDue, bookingPaused, cards },
}: {
  wallet: Wallet;
}): ReactElement | null {
  const t = useTranslation();
  const amount = useFormat().money(balanceDue);
  const { cardsAccepted } = useCity();
  const card = cards.find(({ isDefault }) => isDefault);
  const payment = useMutation({
    mutationFn: (cardId: string) => api.payBalance({ cardId, amount: balanceDue }),
    onSuccess: () => toast(t('fairPlay.balance.paid')),
    onError: toastFailure,
    onSettled: () => queryClient.invalidateQueries({ queryKey: [rideDataKey] }),
  });
  if (balanceDue === 0) return null;

  async function pay(chosen: Wallet['cards'][number]): Promise<void> {
    const title = t('fairPlay.balance.payTitle', { amount });
    const body = t('fairPlay.balance.payBody', { card: cardName(chosen, t) });
    if (await askToConfirm({ title, body, confirm: t('fairPlay.balance.pay') })) payment.mutate(chosen.id);
  }

  return (
    <Notice
      kind={bookingPaused ? 'danger' : 'info'}
      text={t(bookingPaused ? 'fairPlay.balance.paused' : 'account.wallet.due', { amount })}
    >
      {card && (
        <PillButton
          size="small"
          label={t('fairPlay.balance.pay')}
          busy={payment.isPending}
          onPress={() => pay(card)}
        />
      )}
      {!card && bookingPaused && (
        <AppText kind="small">
          {t(cardsAccepted ? 'fairPlay.balance.addCard' : 'service.askToSettle')}
        </AppText>
      )}
      <SupportLine />
    </Notice>
  );
}
