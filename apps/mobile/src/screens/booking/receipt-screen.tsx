import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Page } from '@/components/common/page';
import { QueryFallback } from '@/components/common/states';
import { CashToCollect } from '@/components/receipt/cash-to-collect';
import { ReceiptPage } from '@/components/receipt/receipt-page';
import { useDismissOnLeave } from '@/hooks/use-dismiss-on-leave';
import { useTranslation } from '@/hooks/use-translation';
import type { ScreenProps } from '@/navigation/screen-params';
import { queries } from '@/services/queries';

const paymentPollMs = 2000;

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactElement {
  const t = useTranslation();
  useDismissOnLeave(route.params.rideId);
  const loading = useQuery({
    ...queries.receipt(route.params.rideId),
    refetchInterval: ({ state }) => state.data?.payment?.state === 'pending' && paymentPollMs,
  });
  if (loading.data) return <ReceiptPage key={loading.data.ride.id} receipt={loading.data} />;
  return (
    <Page title={t('trip.receipt.title')} leave="close">
      <CashToCollect rideId={route.params.rideId} />
      <QueryFallback query={loading} />
    </Page>
  );
}
