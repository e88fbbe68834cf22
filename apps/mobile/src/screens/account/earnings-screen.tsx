import type { Earning } from '@ride/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { EarningsSummary } from '@/components/account/earnings-summary';
import { PagedList } from '@/components/account/paged-list';
import { TripCard } from '@/components/account/trip-card';
import { Page } from '@/components/common/page';
import { EmptyState } from '@/components/common/states';
import { useFormat } from '@/hooks/use-format';
import { useOptionText } from '@/hooks/use-option-text';
import { useTranslation } from '@/hooks/use-translation';
import { queries } from '@/services/queries';

function PaidRide({ earning }: { earning: Earning }): ReactElement {
  const t = useTranslation();
  const optionText = useOptionText();
  const format = useFormat();
  const source =
    earning.kind === 'fare'
      ? t('account.earnings.fare', { amount: format.money(earning.fare) })
      : t('account.earnings.cancelFee');
  return (
    <TripCard
      rideId={earning.rideId}
      vehicleType={earning.vehicleType}
      drawing={earning.option.drawing}
      at={earning.at}
      detail={`${optionText.name(earning.optionId, earning.option)} · ${source} · ${t(`common.${earning.paymentMethod}`)}`}
      amount={format.money(earning.payout)}
      amountNote={t('trip.receipt.payout')}
      pickup={earning.pickupAddress}
      dropoff={earning.dropoffAddress}
    />
  );
}

export function EarningsScreen(): ReactElement {
  const t = useTranslation();
  const rides = useInfiniteQuery(queries.earningRides);
  return (
    <Page title={t('account.earnings.title')} scroll={false}>
      <PagedList
        query={rides}
        keyOf={({ rideId, kind, at }) => `${rideId} ${kind} ${at}`}
        draw={(earning) => <PaidRide earning={earning} />}
        header={<EarningsSummary />}
        empty={
          <EmptyState
            icon="steering"
            title={t('account.earnings.emptyTitle')}
            body={t('account.earnings.emptyBody')}
          />
        }
      />
    </Page>
  );
}
