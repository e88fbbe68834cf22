import type { SavedCard, Wallet } from '@ride/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { BalanceNotice } from '@/components/account/balance-notice';
import { EarningsRow } from '@/components/account/earnings-row';
import { AddCardButton, cardName, CardRow, CashRow } from '@/components/account/payment-rows';
import { AppText } from '@/components/common/app-text';
import { askToConfirm } from '@/components/common/confirm-dialog';
import { Notice } from '@/components/common/notice';
import { Page } from '@/components/common/page';
import { RoundButton } from '@/components/common/round-button';
import { SectionTitle } from '@/components/common/section-title';
import { QueryFallback } from '@/components/common/states';
import { toastFailure } from '@/components/common/toasts';
import { useCity } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';
import { api } from '@/services/api';
import { queries } from '@/services/queries';
import { applyWallet } from '@/services/wallet';

function WalletCard({ card }: { card: SavedCard }): ReactElement {
  const t = useTranslation();
  const named = { card: cardName(card, t) };
  const change = useMutation({
    mutationFn: (route: 'setDefaultCard' | 'deleteCard') => api[route]({ cardId: card.id }),
    onSuccess: (wallet) => applyWallet(wallet),
    onError: toastFailure,
  });

  async function remove(): Promise<void> {
    const question = { title: t('account.wallet.removeTitle', named), body: t('account.wallet.removeBody') };
    if (await askToConfirm({ ...question, confirm: t('common.delete'), destructive: true }))
      change.mutate('deleteCard');
  }

  return (
    <CardRow
      card={card}
      detail={t(card.isDefault ? 'account.wallet.isDefault' : 'account.wallet.makeDefault')}
      disabled={change.isPending}
      onPress={card.isDefault ? undefined : () => change.mutate('setDefaultCard')}
      trailing={
        <RoundButton
          kind="bare"
          icon="trash-can-outline"
          label={t('account.wallet.remove', named)}
          disabled={change.isPending}
          onPress={remove}
        />
      }
    />
  );
}

function WaysToPay({ wallet }: { wallet: Wallet }): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const { cardsAccepted } = useCity();
  return (
    <>
      <BalanceNotice wallet={wallet} />
      {wallet.credit > 0 && (
        <Notice kind="success" text={t('cash.wallet', { amount: format.money(wallet.credit) })} />
      )}
      <SectionTitle text={t('account.wallet.methods')} />
      {wallet.cards.map((card) => (
        <WalletCard key={card.id} card={card} />
      ))}
      <CashRow />
      <AddCardButton />
      {wallet.cards.length === 0 && (
        <AppText kind="small" tone="quiet" centered>
          {t(cardsAccepted ? 'account.wallet.noCards' : 'account.wallet.cashOnly')}
        </AppText>
      )}
    </>
  );
}

export function WalletScreen(): ReactElement {
  const t = useTranslation();
  const wallet = useQuery(queries.wallet);
  return (
    <Page title={t('common.tabs.Wallet')} leave="none">
      <EarningsRow />
      {wallet.data ? <WaysToPay wallet={wallet.data} /> : <QueryFallback query={wallet} />}
    </Page>
  );
}
