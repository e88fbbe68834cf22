import type { RideAccount } from '@ride/contract';
import type { Db } from '../../database/open-database';
import type { Claim } from '../../database/tables/payments';
import type { RideRow } from '../../database/tables/rides';
import { sumOf } from './ledger';

type BilledRide = Pick<RideRow, 'id' | 'finalFare' | 'cancelCharge' | 'cancelFee' | 'formerCharge'>;
type Charge = RideAccount['charges'][number];
type Payment = RideAccount['payments'][number];

interface TracedClaim extends Pick<Claim, 'id' | 'rideId' | 'amount' | 'state' | 'refunded'> {
  /** The ride with which the money changed hands. Null if it hasn't, or did from the Wallet. */
  paidWith: string | null;
  /** It was paid out of an earlier ride's surplus cash. */
  isFromCredit: boolean;
}

/** The claims for these rides, and those for others that were paid with them. */
async function readClaims(db: Db, rideIds: string[]): Promise<TracedClaim[]> {
  const claims = db
    .selectFrom('claims')
    .leftJoin('payment_operations as payment', 'payment.id', 'claims.operationId')
    .leftJoin('rides as owing', 'owing.id', 'claims.rideId')
    .leftJoin('rides as paying', 'paying.id', 'claims.cashRideId')
    .select(['claims.id', 'claims.rideId', 'claims.amount', 'claims.state', 'refunded', 'cashRideId'])
    .select(['payment.rideId as cardRideId', 'owing.requestedAt as owedAt', 'paying.requestedAt as paidAt']);
  const operations = db.selectFrom('payment_operations').select('id').where('rideId', 'in', rideIds);
  const rows = await claims
    .where('claims.rideId', 'in', rideIds)
    .union(claims.where('cashRideId', 'in', rideIds))
    .union(claims.where('operationId', 'in', operations))
    .execute();
  return rows
    .toSorted((a, b) => a.id - b.id)
    .map(({ cashRideId, cardRideId, owedAt, paidAt, ...claim }) => ({
      ...claim,
      paidWith: claim.state === 'due' ? null : (cashRideId ?? cardRideId),
      isFromCredit: claim.state === 'credit' || (paidAt !== null && paidAt < (owedAt ?? 0)),
    }));
}

/** One line for each kind and ride, without those that come to nothing. */
function merged<Line extends Charge | Payment>(lines: Line[]): Line[] {
  const byKey = new Map<string, Line>();
  for (const line of lines) {
    const key = `${line.kind} ${line.rideId}`;
    byKey.set(key, { ...line, amount: line.amount + (byKey.get(key)?.amount ?? 0) });
  }
  return [...byKey.values()].filter(({ amount }) => amount !== 0);
}

/** What was claimed for the ride, under the names of its parts. */
function ownCharges(ride: BilledRide, own: TracedClaim[]): Charge[] {
  const { finalFare, cancelCharge, cancelFee, formerCharge } = ride;
  const amount = sumOf(own) - formerCharge;
  const ofCancel = cancelCharge === cancelFee ? 'cancel_fee' : 'distance';
  const ofFare = amount === finalFare ? 'fare' : 'uncorrected_fare';
  return [
    { kind: 'first_stretch', amount: formerCharge, rideId: null },
    { kind: finalFare === null ? ofCancel : ofFare, amount, rideId: null },
  ];
}

const paymentKinds = {
  paid_by_card: 'card',
  paid_in_cash: 'cash',
  credit: 'cash',
  collecting: 'pending',
  due: 'owed',
} as const;

function accountOf(ride: BilledRide, claims: TracedClaim[]): RideAccount {
  const own = claims.filter(({ rideId, state }) => rideId === ride.id && state !== 'credit');
  const forOthers = claims.filter((claim) => claim.paidWith === ride.id && !own.includes(claim));
  const refunded = own.reduce((sum, claim) => sum + claim.refunded, 0);
  const reductions: Charge[] = [
    { kind: 'waiver', amount: -sumOf(own.filter(({ state }) => state === 'waived')), rideId: null },
    { kind: 'refund', amount: -refunded, rideId: null },
  ];
  const carried = [
    ...forOthers.map(({ amount, rideId, isFromCredit }): Charge =>
      isFromCredit
        ? { kind: 'credit_given', amount, rideId: null }
        : { kind: 'earlier_balance', amount, rideId },
    ),
    ...own
      .filter(({ isFromCredit }) => isFromCredit)
      .map(({ amount, paidWith }): Charge => ({ kind: 'credit_used', amount: -amount, rideId: paidWith })),
  ];
  const payments = merged<Payment>([
    ...[...own.filter(({ isFromCredit }) => !isFromCredit), ...forOthers].flatMap(
      ({ state, amount, paidWith }) =>
        state === 'waived'
          ? []
          : { kind: paymentKinds[state], amount, rideId: paidWith === ride.id ? null : paidWith },
    ),
    { kind: 'returned', amount: -refunded, rideId: null },
  ]);
  return {
    charges: merged([...ownCharges(ride, own), ...carried, ...reductions]),
    payments,
    total: sumOf(payments),
    cost: sumOf(own) + sumOf(reductions),
    owed: sumOf(own.filter(({ state }) => state === 'due')),
  };
}

/** The one account of each ride's money, in the order given. Receipts, Trips and the console all show this. */
export async function readAccounts(db: Db, rides: BilledRide[]): Promise<RideAccount[]> {
  if (rides.length === 0) return [];
  const claims = await readClaims(
    db,
    rides.map(({ id }) => id),
  );
  return rides.map((ride) => accountOf(ride, claims));
}
