import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Page } from '@/components/common/page';
import { QueryFallback } from '@/components/common/states';
import { ReceiptPage } from '@/components/receipt/receipt-page';
import { useTranslation } from '@/hooks/use-translation';
import type { ScreenProps } from '@/navigation/screen-params';
import { queries } from '@/services/queries';

const paymentPollMs = 2000;

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactElement {
  const t = useTranslation();
  const loading = useQuery({
    ...queries.receipt(route.params.rideId),
    refetchInterval: ({ state }) => state.data?.payment?.state === 'pending' && paymentPollMs,
  });
  if (loading.data) return <ReceiptPage key={loading.data.ride.id} receipt={loading.data} />;
  return (
    <Page title={t('trip.receipt.title')} leave="close">
      <QueryFallback query={loading} />
    </Page>
  );
}
