import { useNavigation } from '@react-navigation/native';
import type { Ride } from '@ride/contract';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { Checkout } from '@/components/booking/checkout';
import { QuoteProblem } from '@/components/booking/quote-problem';
import { AppText } from '@/components/common/app-text';
import { MapPanel } from '@/components/common/map-panel';
import { PillButton } from '@/components/common/pill-button';
import { useDismissOnLeave } from '@/hooks/use-dismiss-on-leave';
import { usePayment } from '@/hooks/use-payment';
import { useQuote } from '@/hooks/use-quote';
import { useTranslation } from '@/hooks/use-translation';
import { draftFromRide, useTripDraft } from '@/stores/trip-draft';

/** Retry is a new booking, so it shows a new quote first. */
export function NoDriverPanel({
  ride,
  onHeightChange,
}: {
  ride: Ride;
  onHeightChange: (height: number) => void;
}): ReactElement {
  const t = useTranslation();
  const navigation = useNavigation();
  const quoting = useQuote({ pickup: ride.pickup, dropoff: ride.dropoff });
  const option = quoting.data?.options.find(({ optionId }) => optionId === ride.optionId);

  // Retry keeps the note, and a later trip doesn't.
  useEffect(() => {
    useTripDraft.setState({ note: ride.note ?? '' });
    return () => useTripDraft.setState({ note: '' });
  }, [ride.note]);

  useDismissOnLeave(ride.id);

  // Retry is paid as this ride was, wherever that was chosen.
  const cardId = usePayment().cards.find(({ last4 }) => last4 === ride.card?.last4)?.id;
  useEffect(() => {
    if (ride.paymentMethod === 'cash') useTripDraft.setState({ payment: { method: 'cash' } });
    else if (cardId) useTripDraft.setState({ payment: { method: 'card', cardId } });
  }, [ride.paymentMethod, cardId]);

  function seeOptions(): void {
    draftFromRide(ride);
    navigation.navigate('RideOptions');
  }

  return (
    <MapPanel
      maxShare={0.8}
      onHeightChange={onHeightChange}
      header={
        <View>
          <AppText kind="title" role="heading">
            {t('trip.searching.noDriver')}
          </AppText>
          <AppText kind="small" tone="quiet">
            {t('trip.searching.noDriverHelp')}
          </AppText>
        </View>
      }
      footer={
        <>
          <Checkout
            quoting={quoting}
            option={option}
            label={(amount) =>
              amount ? t('trip.searching.retryFor', { amount }) : t('trip.searching.retry')
            }
          />
          <PillButton kind="link" size="small" label={t('trip.searching.otherRide')} onPress={seeOptions} />
        </>
      }
    >
      {quoting.isError && !option && (
        <QuoteProblem error={quoting.error} onRetry={quoting.refetch} onChangePlaces={seeOptions} />
      )}
    </MapPanel>
  );
}
