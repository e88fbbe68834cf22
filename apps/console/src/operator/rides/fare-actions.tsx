import { plainMoney, revisionOf, type RideRecord } from '@ride/contract';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useCityFormats } from '../city-formats';
import { SelectField } from '../parts/choice-fields';
import { DialogButton, ReasonButton } from '../parts/dialog-button';
import { FormField } from '../parts/form-field';
import { operatorApi } from '../server-data';
import { typedAmount, typedReason } from '../typed-values';

/** Approving the part of a fare that was held back, and correcting a flagged one. */
export function FareActions({ record }: { record: RideRecord }): ReactElement | null {
  const { ride, correctableUpTo } = record;
  const seen = revisionOf.ride(record);
  const { money, currency } = useCityFormats();
  const { id: rideId, finalFare: from, heldFare } = ride;
  if (from === null || correctableUpTo === null) return null;
  return (
    <>
      {heldFare > 0 && (
        <ReasonButton
          label={`Approve ${money(heldFare)} more`}
          title={`Charge ${money(heldFare)} more?`}
          effect={`The fare becomes ${money(from + heldFare)}. The rider was shown an estimate of ${money(ride.estimate.total)}. To drop this part instead, clear the flags.`}
          confirm="Charge rider"
          send={(reason) => operatorApi.correctFare({ rideId, seen, from, fare: from + heldFare, reason })}
        />
      )}
      <DialogButton
        label="Correct fare"
        title={`Correct the fare of ${money(from)}`}
        effect="The rider is charged or refunded the difference, and the driver’s payout follows. A refund of cash is only recorded: you pay it back yourself."
        confirm="Set fare"
        schema={z.object({ fare: typedAmount(currency, 0, correctableUpTo), reason: typedReason })}
        initial={{ fare: plainMoney(from, currency), reason: '' }}
        send={(values) => operatorApi.correctFare({ rideId, seen, from, ...values })}
      >
        <FormField
          name="fare"
          label={`Fare (${currency})`}
          hint={`At most ${money(correctableUpTo)}`}
          inputMode="decimal"
        />
        <FormField name="reason" label="Reason" />
      </DialogButton>
    </>
  );
}

export function BalancePaidButton({ record }: { record: RideRecord }): ReactElement | null {
  const { money, currency } = useCityFormats();
  const { ride, riderBalanceDue, driverId } = record;
  if (riderBalanceDue === 0) return null;
  return (
    <DialogButton
      label="Record payment"
      title={`The rider owes ${money(riderBalanceDue)}`}
      effect="This moves no money. It records a payment that the rider has already made."
      confirm="Record as paid"
      schema={z.object({
        amount: typedAmount(currency, 1, riderBalanceDue),
        paidTo: z.enum(['operator', 'driver']),
        reason: typedReason,
      })}
      initial={{ amount: plainMoney(riderBalanceDue, currency), paidTo: 'operator', reason: '' }}
      send={(values, key) =>
        operatorApi.recordBalancePaid({ rideId: ride.id, seen: revisionOf.ride(record), key, ...values })
      }
    >
      <FormField name="amount" label={`Amount (${currency})`} inputMode="decimal" />
      {driverId && (
        <SelectField
          name="paidTo"
          label="Paid to"
          choices={{ operator: 'You', driver: 'This ride’s driver, who then owes it' }}
        />
      )}
      <FormField name="reason" label="Note" />
    </DialogButton>
  );
}
