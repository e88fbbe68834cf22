import { sql } from 'kysely';
import type { Db } from '../../../apps/server/src/database/open-database';
import { readAccounts } from '../../../apps/server/src/features/payments/ride-account';

const sum = (rows: { amount: number }[]) => rows.reduce((total, row) => total + row.amount, 0);

/** Adds up amounts under their keys, in one pass. */
function tally(pairs: (readonly [string, number])[]) {
  const totals = new Map<string, number>();
  for (const [key, amount] of pairs) totals.set(key, (totals.get(key) ?? 0) + amount);
  return (key: string) => totals.get(key) ?? 0;
}

async function readBooks(db: Db, riderIds?: string[]) {
  const ofRiders = (column: string) =>
    riderIds ? sql<boolean>`${sql.ref(column)} in (${sql.join(riderIds)})` : sql<boolean>`true`;
  const operations = db.selectFrom('payment_operations').where(ofRiders('riderId'));
  const rides = db.selectFrom('rides').where(ofRiders('riderId'));
  return {
    ledger: await db.selectFrom('ledger').selectAll().where(ofRiders('riderId')).execute(),
    balances: await db.selectFrom('balances').selectAll().where(ofRiders('userId')).execute(),
    claims: await db.selectFrom('claims').selectAll().where(ofRiders('riderId')).execute(),
    earnings: await db
      .selectFrom('earnings')
      .selectAll()
      .$if(Boolean(riderIds), (query) => query.where('rideId', 'in', rides.select('id')))
      .execute(),
    operations: await operations.selectAll().execute(),
    calls: await db
      .selectFrom('local_gateway_calls')
      .selectAll()
      .where('declinedFor', 'is', null)
      .$if(Boolean(riderIds), (query) => query.where('cardRef', 'in', operations.select('targetRef')))
      .execute(),
    rides: await rides
      .select(['id', 'finalFare', 'cancelCharge', 'cancelFee', 'formerCharge', 'unsharedFee'])
      .execute(),
    pendingShares: await db.selectFrom('pending_fee_shares').selectAll().where(ofRiders('riderId')).execute(),
  };
}

/**
 * Compares the ledger with the running balances, the claims, the rides and the local gateway's own books.
 * `settled` adds what must hold once every ride has ended and faults have stopped. `riderIds` narrows it to
 * those riders' money. Call it when idle.
 */
export async function findMoneyFaults(
  db: Db,
  { settled, riderIds }: { settled: boolean; riderIds?: string[] },
) {
  const { ledger, balances, claims, earnings, operations, calls, rides, pendingShares } = await readBooks(
    db,
    riderIds,
  );
  const faults: string[] = [];
  const same = (what: string, actual: unknown, expected: unknown) => {
    if (actual !== expected) faults.push(`${what}: ${actual}, not ${expected}`);
  };
  const atMost = (what: string, actual: number, limit: number) => {
    if (actual > limit) faults.push(`${what}: ${actual}, more than ${limit}`);
  };
  const total = tally(
    ledger.flatMap(({ debit, credit, amount, riderId, driverId }) => {
      const post = (account: string, signed: number): [string, number][] => [
        [account, signed],
        [`${account} ${account === 'rider' ? riderId : driverId}`, signed],
      ];
      return [...post(debit, amount), ...post(credit, -amount)];
    }),
  );
  const claimed = tally(
    claims.flatMap(({ state, riderId, rideId, amount }) =>
      [state, `${state} ${riderId}`, ...(state === 'credit' ? [] : [rideId])].map(
        (key) => [key, amount] as const,
      ),
    ),
  );
  const sharedOut = tally(earnings.map(({ rideId, payout, commission }) => [rideId, payout + commission]));
  const awaitingPayment = tally(pendingShares.map(({ rideId, fee }) => [rideId, fee]));
  const correctedDown = tally(
    ledger.flatMap(({ credit, rideId, amount }) =>
      credit === 'corrections' ? [[rideId!, amount] as const] : [],
    ),
  );
  const balancesOf = (kind: string) => balances.filter(({ account }) => account === kind);

  same('Entries that are not whole', ledger.filter(({ amount }) => !Number.isSafeInteger(amount)).length, 0);
  same('Being collected', total('collecting'), claimed('collecting'));
  same('Waived', total('waived'), claimed('waived'));
  same('Riders’ credit', 0 - total('rider_credit'), claimed('credit'));
  same('Owed by riders', sum(balancesOf('rider')), total('rider'));
  for (const { userId, amount } of balancesOf('rider')) {
    same(`Balance of rider ${userId}`, amount, total(`rider ${userId}`));
    same(`Due from ${userId}`, amount, claimed(`due ${userId}`));
  }
  if (!riderIds) same('Owed to drivers', sum(balancesOf('driver')), 0 - total('driver'));
  for (const { userId, amount } of riderIds ? [] : balancesOf('driver'))
    same(`Balance of driver ${userId}`, amount, 0 - total(`driver ${userId}`));
  for (const { id, finalFare, cancelCharge, formerCharge, unsharedFee } of rides) {
    const price = (finalFare ?? 0) + cancelCharge + formerCharge;
    same(`Claimed for ${id}`, claimed(id), price + correctedDown(id));
    same(`Shared out for ${id}`, sharedOut(id), price - unsharedFee - awaitingPayment(id));
  }
  for (const { id, state, refunded, amount } of claims)
    atMost(`Refunded of claim ${id}`, refunded, state.startsWith('paid') ? amount : 0);

  const approved = new Set(calls.map(({ key }) => key));
  const recorded = new Set(operations.map(({ key }) => key));
  for (const { key, kind, state } of operations) {
    if (state !== 'pending' && kind !== 'forget')
      same(`Success of ${kind} ${key}`, state === 'succeeded', approved.has(key));
  }
  same('Gateway calls that we never recorded', calls.filter(({ key }) => !recorded.has(key)).length, 0);

  // While a call's answer is unknown, the gateway may be ahead of the ledger by that call alone.
  const pending = new Set(operations.filter(({ state }) => state === 'pending').map(({ key }) => key));
  const known = tally(calls.filter(({ key }) => !pending.has(key)).map(({ kind, amount }) => [kind, amount]));
  const atGateway = (...kinds: string[]) => calls.filter(({ kind }) => kinds.includes(kind));
  const refunded = sum(claims.map((claim) => ({ amount: claim.refunded })));
  same('Paid by card', claimed('paid_by_card'), known('capture') + known('charge'));
  same('At the gateway', total('gateway'), known('capture') + known('charge') - known('refund'));
  atMost('Charged', sum(atGateway('capture', 'charge')), claimed('paid_by_card') + claimed('collecting'));
  atMost('Paid back', sum(atGateway('refund')), refunded);
  if (!settled) return faults;

  const closed = new Set(atGateway('capture', 'void').map(({ targetRef }) => targetRef));
  same('Pending calls', pending.size, 0);
  same('Holds left open', atGateway('authorise').filter(({ key }) => !closed.has(key)).length, 0);
  same('Refunded', total('refunds'), refunded);

  let cost = 0;
  for (let start = 0; start < rides.length; start += 50) {
    for (const account of await readAccounts(db, rides.slice(start, start + 50))) {
      same('The charges on a receipt', sum(account.charges), account.total);
      cost += account.cost;
    }
  }
  const paid = known('capture') + known('charge') + claimed('paid_in_cash') - refunded;
  same('What the receipts say that rides cost', cost, paid + total('rider'));
  return faults;
}
