import type { PaymentChoice } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddCardButton, CardRow, CashRow } from '@/components/account/payment-rows';
import { ModalSheet } from '@/components/common/modal-sheet';
import { space } from '@/constants/theme';
import { usePayment } from '@/hooks/use-payment';
import { useTranslation } from '@/hooks/use-translation';
import { useTripDraft } from '@/stores/trip-draft';

export function PaymentSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useTranslation();
  const { card: chosen, cards } = usePayment();
  function choose(payment: PaymentChoice): void {
    useTripDraft.setState({ payment });
    onClose();
  }
  const chooseCard = (cardId: string): void => choose({ method: 'card', cardId });
  return (
    <ModalSheet title={t('booking.payment.title')} onClose={onClose}>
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
        <CashRow selected={chosen === null} onPress={() => choose({ method: 'cash' })} />
      </View>
      <AddCardButton onAdded={chooseCard} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.sm } });
