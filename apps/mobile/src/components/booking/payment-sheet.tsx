import type { PaymentChoice } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddCardButton, CardRow, CashRow } from '@/components/account/payment-rows';
import { ModalSheet } from '@/components/common/modal-sheet';
import { space } from '@/constants/theme';
import { usePayment } from '@/hooks/use-payment';
import { useTranslation } from '@/hooks/use-translation';
import { useTripDraft } from '@/stores/trip-draft';

import { WalletProblem } from './booking-problem';

export function PaymentSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useTranslation();
  const { choice, card: chosen, cards, reload } = usePayment();
  function choose(payment: PaymentChoice): void {
    useTripDraft.setState({ payment });
    onClose();
  }
  const chooseCard = (cardId: string): void => choose({ method: 'card', cardId });
  return (
    <ModalSheet title={t('booking.payment.title')} onClose={onClose}>
      <WalletProblem reload={reload} />
      <View role="radiogroup" aria-label={t('booking.payment.title')} style={styles.choices}>
        {cards.map((card) => (
          <CardRow
            key={card.id}
            card={card}
            detail={t('booking.payment.cardHelp')}
            selected={card.id === chosen?.id}
            onPress={() => chooseCard(card.id)}
          />
        ))}
        <CashRow selected={choice?.method === 'cash'} onPress={() => choose({ method: 'cash' })} />
      </View>
      <AddCardButton onAdded={chooseCard} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.sm } });
