import { cancelCost, type Ride, timing } from '@ride/contract';
import { type ReactElement, useState } from 'react';

import { PillButton } from '@/components/common/pill-button';
import { useCancelRide } from '@/hooks/use-cancel-ride';
import { useFormat } from '@/hooks/use-format';
import { useServerNow } from '@/hooks/use-server-now';
import { useTranslation } from '@/hooks/use-translation';
import { usePendingTaps } from '@/services/outbox/taps';

import { PendingCancel } from './pending-cancel';
import { RiderCancelSheet } from './rider-cancel-sheet';

/** The fee goes by when the server gets the cancel, so the last moments are not promised as free. */
const travelMs = 2000;

/** Cancel, with what it costs at this moment. */
export function CancelControl({ ride }: { ride: Ride }): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const now = useServerNow();
  const [asking, setAsking] = useState(false);
  const { cancel, pending } = useCancelRide(ride.id);
  const tappedAt = usePendingTaps(ride.id).find(({ kind }) => kind === 'cancel')?.firstAt ?? now;
  const { cancelFee } = ride.rates;
  if (pending) {
    const wasFree = cancelFee > 0 && cancelCost(ride.acceptedAt, cancelFee, tappedAt) === 0;
    return <PendingCancel feeIfLate={wasFree ? format.money(cancelFee, ride.currency) : undefined} />;
  }

  const cost = cancelCost(ride.acceptedAt, ride.rates.cancelFee, now + travelMs);
  const freeFor = format.stopwatch((ride.acceptedAt ?? now) + timing.freeCancelMs - now - travelMs);

  function label(): string {
    if (cost > 0) return t('trip.cancel.costs', { amount: format.money(cost, ride.currency) });
    // The distance driven may still be billed, so a trip under way is never called free to cancel.
    if (ride.status === 'in_progress') return t('trip.cancel.underWay');
    return ride.rates.cancelFee > 0 ? t('trip.cancel.freeFor', { time: freeFor }) : t('trip.cancel.free');
  }

  return (
    <>
      <PillButton kind="danger" size="small" label={label()} onPress={() => setAsking(true)} />
      {asking && (
        <RiderCancelSheet
          ride={ride}
          cost={cost}
          freeFor={freeFor}
          driverIsLate={
            ride.promisedPickupAt !== null &&
            (ride.arrivedAt ?? now) - ride.promisedPickupAt >= timing.latePickupMs
          }
          onClose={() => setAsking(false)}
          onConfirm={(reason) => {
            setAsking(false);
            cancel(reason);
          }}
        />
      )}
    </>
  );
}
