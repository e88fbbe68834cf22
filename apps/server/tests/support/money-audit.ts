import type { Db } from '../../src/database/open-database';

const sum = (rows: { amount: number }[]) => rows.reduce((total, row) => total + row.amount, 0);

/** Adds up amounts under their keys, in one pass. */
function tally(pairs: [string, number][]) {
  const totals = new Map<string, number>();
  for (const [key, amount] of pairs) totals.set(key, (totals.get(key) ?? 0) + amount);
  return (key: string) => totals.get(key) ?? 0;
}

async function readBooks(db: Db, riderIds?: string[]) {
  const narrowed = (query, column, values = riderIds) =>
    riderIds ? query.where(column, 'in', values) : query;
  const all = (table, column = 'riderId', values = riderIds) =>
    narrowed(db.selectFrom(table).selectAll(), column, values).execute();
  const theirs = (table, column) => narrowed(db.selectFrom(table).select(column), 'riderId');
  const calls = await all('local_gateway_calls', 'cardRef', theirs('payment_operations', 'targetRef'));
  return {
    ledger: await all('ledger'),
    balances: await all('balances', 'userId'),
    claims: await all('claims'),
    earnings: await all('earnings', 'rideId', theirs('rides', 'id')),
    operations: await all('payment_operations'),
    calls: calls.filter(({ declinedFor }) => declinedFor === null),
    rides: await theirs('rides', ['id', 'finalFare', 'cancelCharge', 'formerCharge']).execute(),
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
  const { ledger, balances, claims, earnings, operations, calls, rides } = await readBooks(db, riderIds);
  const faults: string[] = [];
  const same = (what: string, actual: unknown, expected: unknown) => {
    if (actual !== expected) faults.push(`${what}: ${actual}, not ${expected}`);
  };
  const atMost = (what: string, actual: number, limit: number) => {
    if (actual > limit) faults.push(`${what}: ${actual}, more than ${limit}`);
  };
  const total = tally(
    ledger.flatMap((entry) =>
      [
        [entry.debit, entry.amount],
        [entry.credit, -entry.amount],
      ].flatMap(([account, amount]) => [
        [account, amount],
        [`${account} ${entry[`${account}Id`]}`, amount],
      ]),
    ),
  );
  const claimed = tally(
    claims.flatMap(({ state, riderId, rideId, amount }) =>
      [state, `${state} ${riderId}`, rideId].map((key) => [key, amount]),
    ),
  );
  const sharedOut = tally(earnings.map(({ rideId, payout, commission }) => [rideId, payout + commission]));
  const balancesOf = (kind: string) => balances.filter(({ account }) => account === kind);

  same('Entries that are not whole', ledger.filter(({ amount }) => !Number.isSafeInteger(amount)).length, 0);
  same('Being collected', total('collecting'), claimed('collecting'));
  same('Waived', total('waived'), claimed('waived'));
  same('Owed by riders', sum(balancesOf('rider')), total('rider'));
  for (const { userId, amount } of balancesOf('rider')) {
    same(`Balance of rider ${userId}`, amount, total(`rider ${userId}`));
    same(`Due from ${userId}`, amount, claimed(`due ${userId}`));
  }
  if (!riderIds) same('Owed to drivers', sum(balancesOf('driver')), 0 - total('driver'));
  for (const { userId, amount } of riderIds ? [] : balancesOf('driver'))
    same(`Balance of driver ${userId}`, amount, 0 - total(`driver ${userId}`));
  for (const { id, finalFare, cancelCharge, formerCharge } of rides) {
    const price = (finalFare ?? 0) + cancelCharge + formerCharge;
    same(`Claimed for ${id}`, claimed(id), price);
    same(`Shared out for ${id}`, sharedOut(id), price);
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
  return faults;
}
