import { useNavigation } from '@react-navigation/native';
import { Unreachable } from '@ride/client';
import { isRefusal } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common/notice';
import { PillButton } from '@/components/common/pill-button';
import { space } from '@/constants/theme';
import { useTranslation } from '@/hooks/use-translation';
import { useTripDraft } from '@/stores/trip-draft';
import { errorMessage } from '@/utils/error-message';

export function isCardFailure(error: unknown): boolean {
  return isRefusal(error, 'card_declined', 'card_owes', 'card_unconfirmed');
}

/** Why a booking failed, with the alternatives to a declined card. */
export function BookingProblem({
  error,
  onOtherCard,
}: {
  error: unknown;
  onOtherCard: () => void;
}): ReactElement {
  const t = useTranslation();
  const { navigate } = useNavigation();
  if (isRefusal(error, 'quote_expired')) return <Notice text={t('booking.options.renewed')} />;
  if (error instanceof Unreachable) return <Notice kind="danger" text={t('booking.options.unconfirmed')} />;
  return (
    <>
      <Notice kind="danger" text={errorMessage(error, t)} />
      {isRefusal(error, 'balance_unpaid') && (
        <PillButton
          kind="tinted"
          size="small"
          label={t('fairPlay.balance.open')}
          onPress={() => navigate('Tabs', { screen: 'Wallet' }, { pop: true })}
        />
      )}
      {isCardFailure(error) && (
        <View style={styles.ways}>
          <PillButton
            kind="tinted"
            size="small"
            label={t('booking.payment.useCash')}
            onPress={() => useTripDraft.setState({ payment: { method: 'cash' } })}
            style={styles.way}
          />
          <PillButton
            kind="tinted"
            size="small"
            label={t('booking.payment.otherCard')}
            onPress={onOtherCard}
            style={styles.way}
          />
        </View>
      )}
    </>
  );
}

/** Draws nothing unless the wallet has failed to load. */
export function WalletProblem({ reload }: { reload?: () => void }): ReactElement | null {
  const t = useTranslation();
  if (!reload) return null;
  return (
    <Notice kind="danger" text={t('booking.payment.notLoaded')}>
      <PillButton size="small" label={t('common.retry')} onPress={reload} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  ways: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  way: { flexGrow: 1, paddingHorizontal: space.md },
});
