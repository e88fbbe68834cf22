import type { Ride } from '@ride/contract';
import type { ReactElement } from 'react';

import { Card } from '@/components/common/card';
import { Copy } from '@/components/common/copy';
import { RouteLine } from '@/components/common/route-line';
import { useFormat } from '@/hooks/use-format';
import { useWords } from '@/hooks/use-words';

/** Shows that a report goes with its ride, so that nobody has to describe which one it was. */
export function ReportedRide({ ride }: { ride: Ride }): ReactElement {
  const t = useWords();
  const format = useFormat();
  return (
    <Card>
      <Copy kind="small" tone="quiet">
        {t('account.safety.aboutRide', { time: format.dateTime(ride.requestedAt) })}
      </Copy>
      <RouteLine pickup={ride.pickup.address} dropoff={ride.dropoff.address} />
    </Card>
  );
}
