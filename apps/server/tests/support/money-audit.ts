import type { Db } from '../../src/database/open-database';

const sum = (rows: { amount: number }[]) => rows.reduce((total, row) => total + row.amount, 0);

/**
 * Compares the ledger with the running balances, the claims, the rides and the local gateway's own books.
 * `settled` adds what must hold once every ride has ended and faults have stopped. Call it when idle.
 */
export async function findMoneyFaults(db: Db, { settled }: { settled: boolean }) {
  const ledger = await db.selectFrom('ledger').selectAll().execute();
  const balances = await db.selectFrom('balances').selectAll().execute();
  const claims = await db.selectFrom('claims').selectAll().execute();
  const earnings = await db.selectFrom('earnings').selectAll().execute();
  const operations = await db.selectFrom('payment_operations').selectAll().execute();
  const calls = await db
    .selectFrom('local_gateway_calls')
    .selectAll()
    .where('declinedFor', 'is', null)
    .execute();
  const rides = await db
    .selectFrom('rides')
    .select(['id', 'finalFare', 'cancelCharge', 'formerCharge'])
    .execute();

  const faults: string[] = [];
  const same = (what: string, actual: unknown, expected: unknown) => {
    if (actual !== expected) faults.push(`${what}: ${actual}, not ${expected}`);
  };
  const total = (account: string, rows = ledger) =>
    sum(rows.filter(({ debit }) => debit === account)) - sum(rows.filter(({ credit }) => credit === account));
  const claimed = (state: string, rows = claims) => sum(rows.filter((claim) => claim.state === state));

  same('Entries that are not whole', ledger.filter(({ amount }) => !Number.isSafeInteger(amount)).length, 0);
  same('Being collected', total('collecting'), claimed('collecting'));
  same('Waived', total('waived'), claimed('waived'));
  same('Owed by riders', sum(balances.filter(({ account }) => account === 'rider')), total('rider'));
  same('Owed to drivers', sum(balances.filter(({ account }) => account === 'driver')), 0 - total('driver'));
  for (const { account, userId, amount } of balances) {
    const entries = ledger.filter((entry) => entry[`${account}Id`] === userId);
    same(
      `Balance of ${account} ${userId}`,
      amount,
      account === 'rider' ? total(account, entries) : 0 - total(account, entries),
    );
    if (account === 'rider')
      same(
        `Due from ${userId}`,
        amount,
        claimed(
          'due',
          claims.filter((c) => c.riderId === userId),
        ),
      );
  }
  for (const { id, finalFare, cancelCharge, formerCharge } of rides) {
    const price = (finalFare ?? 0) + cancelCharge + formerCharge;
    const shares = earnings
      .filter(({ rideId }) => rideId === id)
      .map((row) => ({ amount: row.payout + row.commission }));
    same(`Claimed for ${id}`, sum(claims.filter(({ rideId }) => rideId === id)), price);
    same(`Shared out for ${id}`, sum(shares), price);
  }
  for (const { id, state, refunded } of claims) {
    if (!state.startsWith('paid')) same(`Refunded of unpaid claim ${id}`, refunded, 0);
  }

  const approved = new Set(calls.map(({ key }) => key));
  const recorded = new Set(operations.map(({ key }) => key));
  for (const { key, kind, state } of operations) {
    if (state !== 'pending' && kind !== 'forget')
      same(`Success of ${kind} ${key}`, state === 'succeeded', approved.has(key));
  }
  same('Gateway calls that we never recorded', calls.filter(({ key }) => !recorded.has(key)).length, 0);
  if (!settled) return faults;

  const atGateway = (...kinds: string[]) => calls.filter(({ kind }) => kinds.includes(kind));
  const closed = new Set(atGateway('capture', 'void').map(({ targetRef }) => targetRef));
  same('Pending calls', operations.filter(({ state }) => state === 'pending').length, 0);
  same('Holds left open', atGateway('authorise').filter(({ key }) => !closed.has(key)).length, 0);
  same('Paid by card', claimed('paid_by_card'), sum(atGateway('capture', 'charge')));
  same('At the gateway', total('gateway'), sum(atGateway('capture', 'charge')) - sum(atGateway('refund')));
  same('Refunded', total('refunds'), sum(claims.map(({ refunded }) => ({ amount: refunded }))));
  return faults;
}
