import { useNavigation } from '@react-navigation/native';
import { isActive, type Receipt } from '@ride/contract';
import type { ReactElement } from 'react';

import { MenuRow } from '@/components/common/menu-row';
import { Notice } from '@/components/common/notice';
import { Page } from '@/components/common/page';
import { PillButton } from '@/components/common/pill-button';
import { AfterRideSos } from '@/components/safety/after-ride-sos';
import { ReportAnswers } from '@/components/safety/report-answers';
import { SharedLink } from '@/components/trip/shared-link';
import { useAccount } from '@/hooks/use-account';
import { useTranslation } from '@/hooks/use-translation';
import { useActiveRide } from '@/stores/live';
import { draftFromRide } from '@/stores/trip-draft';
import { errorMessage } from '@/utils/error-message';

import { CashDifference } from './cash-difference';
import { CashToCollect } from './cash-to-collect';
import { FareSections } from './fare-sections';
import { PaymentSection, PayoutSection } from './money-sections';
import { RatingCard } from './rating-card';
import { ReceiptSummary } from './receipt-summary';
import { ReviewNotices } from './review-notices';
import { ShareReceipt } from './share-receipt';
import { UnpaidButton } from './unpaid-button';
import { useRatingForm } from './use-rating-form';

export function ReceiptPage({ receipt }: { receipt: Receipt }): ReactElement {
  const { ride } = receipt;
  const t = useTranslation();
  const navigation = useNavigation();
  const rating = useRatingForm(receipt);
  const riding = useAccount().activeMode === 'rider';
  const mayBookAgain = !useActiveRide() && riding && ride.viewer === 'rider' && !isActive(ride.status);

  function bookAgain(): void {
    draftFromRide(ride);
    navigation.navigate('RideOptions');
  }

  // Send replaces Done, so that nobody picks stars and leaves without them.
  const footer = rating.unsent ? (
    <>
      {rating.failure && <Notice kind="danger" text={errorMessage(rating.failure, t)} />}
      <PillButton
        label={t(receipt.rating ? 'trip.rate.update' : 'trip.rate.send')}
        busy={rating.sending}
        onPress={rating.send}
      />
    </>
  ) : (
    <PillButton kind="tinted" label={t('common.done')} onPress={() => navigation.goBack()} />
  );

  return (
    <Page title={t('trip.receipt.title')} leave="close" action={<AfterRideSos ride={ride} />} footer={footer}>
      <CashToCollect rideId={ride.id} booked={receipt.cashBooked} />
      <ReceiptSummary receipt={receipt} />
      <ReportAnswers rideId={ride.id} />
      <CashDifference ride={ride} />
      <ReviewNotices receipt={receipt} />
      <UnpaidButton ride={ride} />
      <SharedLink ride={ride} />
      {ride.status === 'completed' && <RatingCard receipt={receipt} control={rating.control} />}
      <PayoutSection receipt={receipt} />
      <FareSections receipt={receipt} />
      <PaymentSection receipt={receipt} />
      {!isActive(ride.status) && <ShareReceipt receipt={receipt} />}
      {mayBookAgain && <MenuRow icon="repeat" label={t('trip.receipt.again')} onPress={bookAgain} />}
      <MenuRow
        icon="flag-outline"
        label={t('trip.receipt.report')}
        onPress={() => navigation.navigate('SafetyReport', { rideId: ride.id })}
      />
    </Page>
  );
}
