import type { SavedCard } from '@ride/contract';
import type { ComponentProps, ReactElement } from 'react';

import { MenuRow } from '@/components/common/menu-row';
import { Notice } from '@/components/common/notice';
import { PillButton } from '@/components/common/pill-button';
import { useCity } from '@/hooks/use-account';
import { useAddCard } from '@/hooks/use-add-card';
import { useTranslation } from '@/hooks/use-translation';
import type { Translate } from '@/locales/i18n';
import { errorMessage } from '@/utils/error-message';

type RowProps = Pick<
  ComponentProps<typeof MenuRow>,
  'onPress' | 'selected' | 'detail' | 'trailing' | 'disabled'
>;

export function cardName({ brand, last4 }: Pick<SavedCard, 'brand' | 'last4'>, t: Translate): string {
  return t('account.wallet.cardName', { brand: brand.charAt(0).toUpperCase() + brand.slice(1), last4 });
}

export function CardRow({ card, ...row }: RowProps & { card: SavedCard }): ReactElement {
  return <MenuRow icon="credit-card-outline" label={cardName(card, useTranslation())} {...row} />;
}

export function CashRow(row: RowProps): ReactElement {
  const t = useTranslation();
  return <MenuRow icon="cash" label={t('common.cash')} detail={t('account.wallet.cashDetail')} {...row} />;
}

/** Draws nothing where the service takes cash only. */
export function AddCardButton({ onAdded }: { onAdded?: (cardId: string) => void }): ReactElement | null {
  const t = useTranslation();
  const { start, busy, error, isUnconfirmed } = useAddCard(onAdded);
  if (!useCity().cardsAccepted) return null;
  return (
    <>
      {/* Not a toast, which the payment picker would cover. */}
      {error && <Notice kind="danger" text={errorMessage(error, t)} />}
      {isUnconfirmed && <Notice icon="timer-sand" text={t('account.wallet.unconfirmed')} />}
      <PillButton kind="tinted" icon="plus" label={t('account.wallet.add')} busy={busy} onPress={start} />
    </>
  );
}
