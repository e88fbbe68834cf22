import { isActive, plainMoney, revisionOf, type RideRecord } from '@ride/contract';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useCityFormats } from '../city-formats';
import { ChangeButton } from '../parts/change-button';
import { ConfirmButton, DialogButton, ReasonButton } from '../parts/dialog-button';
import { FormField } from '../parts/form-field';
import { operatorApi } from '../server-data';
import { typedAmount, typedReason } from '../typed-values';
import { BalancePaidButton, FareActions } from './fare-actions';

/** What a ride left unpaid is collected with a later one, perhaps in another way, and goes back that way. */
function refundEffect({ ride, payment }: RideRecord): string {
  if (ride.paymentMethod === 'cash' && ride.status === 'completed')
    return 'This ride was paid in cash. The refund is only recorded here: you pay the rider back yourself.';
  const asked = ride.finalFare === null ? ride.cancelCharge : ride.finalFare + ride.balanceDue;
  if (payment && payment.charged >= asked) return 'The money goes back to the rider’s card.';
  return 'It goes back the way it was paid, which may have been with a later ride. Whatever does not then show under Card payments was cash: you pay that back yourself.';
}

/** Only what the ride's state allows. */
export function RideActions({ record }: { record: RideRecord }): ReactElement {
  const { money, currency } = useCityFormats();
  const { ride, refundable, billable, riderBalanceDue } = record;
  const target = { rideId: ride.id, seen: revisionOf.ride(record) };
  return (
    <div className="op-actions">
      <FareActions record={record} />
      {refundable > 0 && (
        <DialogButton
          label="Refund"
          title={`Refund up to ${money(refundable)}`}
          effect={refundEffect(record)}
          confirm="Refund rider"
          schema={z.object({ amount: typedAmount(currency, 1, refundable), reason: typedReason })}
          initial={{ amount: plainMoney(refundable, currency), reason: '' }}
          send={(values, key) => operatorApi.refundRide({ ...target, key, ...values })}
        >
          <FormField name="amount" label={`Amount (${currency})`} inputMode="decimal" />
          <FormField name="reason" label="Reason" />
        </DialogButton>
      )}
      {riderBalanceDue > 0 && (
        <ReasonButton
          label="Waive balance"
          title={`Waive ${money(riderBalanceDue)}?`}
          effect="This is all that the rider owes, from this ride and any other. It will not be collected."
          confirm="Waive it"
          send={(reason) => operatorApi.waiveBalance({ ...target, reason })}
        />
      )}
      <BalancePaidButton record={record} />
      {billable !== null && (
        <ConfirmButton
          label="Bill distance"
          title={`Bill ${money(billable)}?`}
          effect="The rider is charged for what was driven before the trip was cancelled."
          confirm="Bill rider"
          send={() => operatorApi.billDistance(target)}
        />
      )}
      {ride.status === 'in_progress' && (
        <ReasonButton
          label="Complete ride"
          title="Complete this ride?"
          effect="It ends now for rider and driver, and the rider is charged the fare."
          confirm="Complete it"
          send={(reason) => operatorApi.endRide({ ...target, reason, outcome: 'complete' })}
        />
      )}
      {isActive(ride.status) && (
        <ReasonButton
          danger
          label="Cancel ride"
          title="Cancel this ride?"
          effect="It ends now for rider and driver, with no fee."
          confirm="Cancel it"
          send={(reason) => operatorApi.endRide({ ...target, reason, outcome: 'cancel' })}
        />
      )}
      {record.flags.length > 0 && (
        <ChangeButton label="Clear flags" send={() => operatorApi.clearFlags(target)} />
      )}
    </div>
  );
}
