import { useNavigation } from '@react-navigation/native';
import { isActive, type Receipt } from '@ride/contract';
import type { ReactElement } from 'react';

import { MenuRow } from '@/components/common/menu-row';
import { Notice } from '@/components/common/notice';
import { Page } from '@/components/common/page';
import { PillButton } from '@/components/common/pill-button';
import { useMe } from '@/hooks/use-me';
import { useWords } from '@/hooks/use-words';
import { useActiveRide } from '@/stores/live';
import { redraft } from '@/stores/trip-draft';
import { explain } from '@/utils/explain';

import { FareSections } from './fare-sections';
import { PaymentSection, PayoutSection } from './money-sections';
import { RatingCard } from './rating-card';
import { ReceiptSummary } from './receipt-summary';
import { useRatingForm } from './use-rating-form';

export function ReceiptPage({ receipt }: { receipt: Receipt }): ReactElement {
  const { ride } = receipt;
  const t = useWords();
  const navigation = useNavigation();
  const rating = useRatingForm(receipt);
  const riding = useMe().activeMode === 'rider';
  const mayBookAgain = !useActiveRide() && riding && ride.viewer === 'rider' && !isActive(ride.status);

  function bookAgain(): void {
    redraft(ride);
    navigation.navigate('RideOptions');
  }

  // Sending takes the place of Done, so that nobody picks stars and leaves without them.
  const footer = rating.unsent ? (
    <>
      {rating.failure && <Notice kind="danger" text={explain(rating.failure, t)} />}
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
    <Page title={t('trip.receipt.title')} leave="close" footer={footer}>
      <ReceiptSummary receipt={receipt} />
      {ride.status === 'completed' && <RatingCard receipt={receipt} control={rating.control} />}
      <PayoutSection receipt={receipt} />
      <FareSections receipt={receipt} />
      <PaymentSection receipt={receipt} />
      {mayBookAgain && <MenuRow icon="repeat" label={t('trip.receipt.again')} onPress={bookAgain} />}
      <MenuRow
        icon="flag-outline"
        label={t('trip.receipt.report')}
        onPress={() => navigation.navigate('SafetyReport', { rideId: ride.id })}
      />
    </Page>
  );
}
