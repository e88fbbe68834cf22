import { precompiledInsert } from '../../database/precompiled';
import type { Claim } from '../../database/tables/payments';
import type { Tx } from '../../database/transact';

/** Money owed for one ride. It keeps that ride's id even when it is paid with a later one. */
export interface Share {
  rideId: string;
  amount: number;
}

/** The first `amount` of the shares, and the rest. Empty shares are left out of both. */
export function splitShares(shares: readonly Share[], amount: number): [Share[], Share[]] {
  const front: Share[] = [];
  const back: Share[] = [];
  let left = amount;
  for (const { rideId, amount: whole } of shares) {
    const taken = Math.min(whole, left);
    left -= taken;
    if (taken > 0) front.push({ rideId, amount: taken });
    if (taken < whole) back.push({ rideId, amount: whole - taken });
  }
  return [front, back];
}

type Terms = Pick<Claim, 'riderId' | 'state'> & Partial<Pick<Claim, 'operationId' | 'cashRideId'>>;

const insertClaims = precompiledInsert('claims');

export async function addClaims({ db }: Tx, shares: readonly Share[], terms: Terms): Promise<void> {
  await insertClaims(
    db,
    shares.map((share) => ({ ...share, ...terms })),
  );
}

/** Takes up to `amount` off what the rider owes, oldest first, so that nothing else can collect it. */
export async function takeDue(tx: Tx, riderId: string, amount: number, forRideId?: string): Promise<Share[]> {
  if (amount === 0) return [];
  const due = await tx.db
    .deleteFrom('claims')
    .where('riderId', '=', riderId)
    .where('state', '=', 'due')
    .$if(forRideId !== undefined, (query) => query.where('rideId', '=', forRideId ?? ''))
    .returning(['id', 'rideId', 'amount'])
    .execute();
  const [taken, rest] = splitShares(
    due.toSorted((a, b) => a.id - b.id),
    amount,
  );
  await addClaims(tx, rest, { riderId, state: 'due' });
  return taken;
}
