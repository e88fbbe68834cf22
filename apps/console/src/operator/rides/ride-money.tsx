import { isActive, NO_SURGE_BP, type RideRecord } from '@ride/contract';
import type { ReactElement } from 'react';
import { useCityFormats } from '../city-formats';
import { humanize } from '../labels';
import { Facts } from '../parts/facts';
import { accountFacts } from './ride-account';

export function RideMoney({ record }: { record: RideRecord }): ReactElement {
  const { money } = useCityFormats();
  const { ride, final, payment, account } = record;
  const isUnderWay = isActive(ride.status);
  const fare = final ?? ride.estimate;
  const ifAny = (amount: number | null | undefined): string | null => (amount ? money(amount) : null);
  return (
    <div className="op-split">
      <section className="card op-stack">
        <h2>{final ? 'Fare' : 'Estimate'}</h2>
        <Facts
          amounts
          of={{
            Base: money(fare.base),
            Distance: money(fare.distance),
            Time: money(fare.time),
            'Up to minimum': ifAny(fare.minimumTopUp),
            [`Surge ${ride.surgeBp / NO_SURGE_BP}×`]: ifAny(fare.surge),
            'Held to the cap': ifAny(fare.capReduction),
            Rounding: ifAny(fare.rounding),
            [ride.heldFare > 0 ? 'Waiting for your approval' : 'Corrected']: ifAny(fare.adjustment),
            Total: <strong>{money(fare.total)}</strong>,
            Quoted: final && money(ride.estimate.total),
            Cap: ifAny(ride.maxFare),
          }}
        />
      </section>
      <section className="card op-stack">
        <h2>Payment</h2>
        <Facts
          amounts
          of={{
            Method: ride.card
              ? `${humanize(ride.card.brand)} ending ${ride.card.last4}`
              : humanize(ride.paymentMethod),
            State: payment?.state === 'pending' && 'Waiting for the gateway',
            ...accountFacts(account?.charges ?? [], money),
            'Rider’s total': account && !isUnderWay && <strong>{money(account.total)}</strong>,
            ...accountFacts(account?.payments ?? [], money),
            'Earlier balance to collect': isUnderWay && ifAny(ride.balanceDue),
            Held: ifAny(payment?.held),
            Released: ifAny(payment?.released),
            [isUnderWay ? 'Expected payout' : 'Driver’s payout']: ifAny(ride.payout),
            [isUnderWay ? 'Expected commission' : 'Commission']: ifAny(record.commission),
            'Rider owes in all': ifAny(record.riderBalanceDue),
          }}
        />
      </section>
    </div>
  );
}
