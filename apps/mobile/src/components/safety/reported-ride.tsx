import type { Ride } from '@ride/contract';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { RouteLine } from '@/components/common/route-line';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';

/** Shows that a report goes with its ride, so that nobody has to describe which one it was. */
export function ReportedRide({ ride }: { ride: Ride }): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <AppText kind="small" tone="quiet">
        {t('account.safety.aboutRide', { time: format.dateTime(ride.requestedAt) })}
      </AppText>
      <RouteLine pickup={ride.pickup.address} dropoff={ride.dropoff.address} />
    </Card>
  );
}
