import type { PaymentSummary, RideRecord } from '@ride/contract';
import type { Db } from '../../database/open-database';
import type { Claim, Operation } from '../../database/tables/payments';
import { sumOf } from './ledger';

export interface RideMoney {
  summary: PaymentSummary;
  refundable: number;
  payments: RideRecord['payments'];
}

export function refundableOf({ state, amount, refunded }: Claim): number {
  return state === 'paid_by_card' || state === 'paid_in_cash' ? amount - refunded : 0;
}

export async function readRideMoney(db: Db, rideId: string): Promise<RideMoney> {
  // Calls are read first, so that an answer arriving between the two reads still shows as pending.
  const operations = await db
    .selectFrom('payment_operations')
    .selectAll()
    .where('rideId', '=', rideId)
    .orderBy('id')
    .execute();
  const claims = await db
    .selectFrom('claims')
    .selectAll()
    .where((eb) => eb.or([eb('rideId', '=', rideId), eb('cashRideId', '=', rideId)]))
    .execute();
  const own = claims.filter((claim) => claim.rideId === rideId);

  const confirmed = (kind: Operation['kind']): number =>
    sumOf(operations.filter((operation) => operation.kind === kind && operation.state === 'succeeded'));
  const held = confirmed('authorise');
  const captured = confirmed('capture');
  const refundedByHand = own.reduce((sum, claim) => sum + (claim.cashRideId ? claim.refunded : 0), 0);
  return {
    summary: {
      state: operations.some(({ state }) => state === 'pending') ? 'pending' : 'settled',
      held,
      charged: captured + confirmed('charge'),
      released: captured > 0 ? held - captured : confirmed('void'),
      paidInCash: sumOf(claims.filter((claim) => claim.cashRideId === rideId)),
      refunded: confirmed('refund') + refundedByHand,
      due: sumOf(own.filter((claim) => claim.state === 'due')),
    },
    refundable: own.reduce((sum, claim) => sum + refundableOf(claim), 0),
    payments: operations.flatMap(({ createdAt, kind, amount, state }) =>
      kind === 'forget' ? [] : [{ at: createdAt, kind, amount, state }],
    ),
  };
}
