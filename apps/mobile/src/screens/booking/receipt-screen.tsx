import { isActive, type Ride } from '@ride/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { MenuRow } from '@/components/common/menu-row';
import { Page } from '@/components/common/page';
import { PillButton } from '@/components/common/pill-button';
import { FailedState, WaitingState } from '@/components/common/states';
import { FareSections } from '@/components/receipt/fare-sections';
import { PaymentSection, PayoutSection } from '@/components/receipt/money-sections';
import { RatingCard } from '@/components/receipt/rating-card';
import { ReceiptSummary } from '@/components/receipt/receipt-summary';
import { useMe } from '@/hooks/use-me';
import { useWords } from '@/hooks/use-words';
import type { ScreenProps } from '@/navigation/screen-params';
import { queries } from '@/services/queries';
import { redraft } from '@/stores/trip-draft';

const paymentPollMs = 3000;

export function ReceiptScreen({ navigation, route }: ScreenProps<'Receipt'>): ReactElement {
  const { rideId } = route.params;
  const t = useWords();
  const mayBook = useMe().activeMode === 'rider';
  const loading = useQuery({
    ...queries.receipt(rideId),
    refetchInterval: ({ state }) => state.data?.payment?.state === 'pending' && paymentPollMs,
  });
  const receipt = loading.data;

  function bookAgain(ride: Ride): void {
    redraft(ride);
    navigation.navigate('RideOptions');
  }

  return (
    <Page
      title={t('trip.receipt.title')}
      leave="close"
      footer={<PillButton kind="tinted" label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      {!receipt &&
        (loading.isError ? (
          <FailedState error={loading.error} onRetry={loading.refetch} />
        ) : (
          <WaitingState />
        ))}
      {receipt && (
        <>
          <ReceiptSummary receipt={receipt} />
          {receipt.ride.status === 'completed' && <RatingCard receipt={receipt} />}
          <PayoutSection receipt={receipt} />
          <FareSections receipt={receipt} />
          <PaymentSection receipt={receipt} />
          {mayBook && receipt.ride.viewer === 'rider' && !isActive(receipt.ride.status) && (
            <MenuRow icon="repeat" label={t('trip.receipt.again')} onPress={() => bookAgain(receipt.ride)} />
          )}
          <MenuRow
            icon="flag-outline"
            label={t('trip.receipt.report')}
            onPress={() => navigation.navigate('SafetyReport', { rideId })}
          />
        </>
      )}
    </Page>
  );
}
