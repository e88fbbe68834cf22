import type { Receipt } from '@ride/contract';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/notice';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';

/** What about a ride's money is not final yet, or was kept from its driver. */
export function ReviewNotices({ receipt: { ride, feeReview } }: { receipt: Receipt }): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const drove = ride.viewer === 'driver';
  const reasons = feeReview.map((reason) => t(`fairPlay.fee.why.${reason}`));
  const held = { amount: format.money(ride.heldFare, ride.currency) };
  const hasFee = ride.cancelledBy === 'rider' && ride.cancelCharge > 0;
  return (
    <>
      {reasons.length > 0 && (
        <Notice icon="timer-sand" text={[...reasons, t('fairPlay.fee.review')].join(' ')} />
      )}
      {ride.heldFare > 0 && (
        <Notice
          icon="timer-sand"
          text={t(drove ? 'fairPlay.fare.heldDriver' : 'fairPlay.fare.heldRider', held)}
        />
      )}
      {drove && hasFee && (
        <Notice text={t(ride.payout ? 'fairPlay.fee.shareLater' : 'fairPlay.fee.noShare')} />
      )}
    </>
  );
}
