import { limits, Refusal, type RouteReply, type StatementRow } from '@ride/contract';
import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../database/open-database';
import { readCursor } from '../../database/paging';
import { readDrivenRides } from './driven-rides';
import { sumOf } from './ledger';

interface Entry {
  id: number;
  at: number;
  kind: string;
  amount: number;
  rideId: string | null;
}

/** A row has some four entries, and never this many. */
const ENTRIES_FOR_PAGE = 10 * limits.pageSize;
/** What is posted in one transaction may be a moment apart. */
const SAME_ROW_MS = 60_000;

function linesOf(entries: Entry[], isCancelFee: boolean): StatementRow['lines'] {
  const total = (...kinds: string[]): number => sumOf(entries.filter(({ kind }) => kinds.includes(kind)));
  const debt = Math.min(total('earlier_balance'), total('cash_payment'));
  const lines: StatementRow['lines'] = [
    { kind: isCancelFee ? 'cancel_fee' : 'fare', amount: total('payout', 'commission') },
    { kind: 'commission', amount: -total('commission') },
    { kind: 'fee_share', amount: total('fee_share') },
    { kind: 'fare_corrected', amount: -total('payout_reversed') },
    { kind: 'cash_collected', amount: debt - total('cash_payment', 'cash_over') },
    { kind: 'debt_collected', amount: -debt - total('balance_paid_to_driver') },
    { kind: 'cash_not_received', amount: total('cash_short', 'credit_withdrawn') },
    { kind: 'paid_out', amount: -total('paid_to_driver') },
    { kind: 'paid_in', amount: total('received_from_driver') },
    { kind: 'settlement_reversed', amount: total('paid_reversed') - total('received_reversed') },
  ];
  return lines.filter(({ amount }) => amount !== 0);
}

const earningKinds = ['fare', 'cancel_fee', 'commission', 'fee_share', 'fare_corrected'];

function intoRows(entries: Entry[]): Entry[][] {
  const rows: Entry[][] = [];
  for (const entry of entries) {
    const row = rows.at(-1);
    if (entry.rideId && row?.[0].rideId === entry.rideId && row[0].at - entry.at < SAME_ROW_MS)
      row.push(entry);
    else rows.push([entry]);
  }
  return rows;
}

/** The cursor carries the balance, so that a deep page need not add up all that came after it. */
function readPosition(cursor: string): { at: number; id: number; balance: number } {
  const { rank: at, id: rest } = readCursor(cursor);
  const match = /^(\d{1,15})_(-?\d{1,15})$/.exec(rest);
  if (!match) throw Refusal.ofField('cursor', 'invalid');
  return { at, id: Number(match[1]), balance: Number(match[2]) };
}

/** A driver's ledger entries as rows, each with the balance that it left. */
export async function listStatement(
  db: Db,
  driverId: string,
  cursor?: string,
): Promise<RouteReply<'listStatement'>> {
  const position = cursor ? readPosition(cursor) : null;
  const entries = await db
    .selectFrom('ledger')
    .select(['id', 'at', 'kind', 'amount', 'rideId'])
    // In the same statement, so that no ride can end between the two.
    .select(({ selectFrom }) =>
      selectFrom('balances')
        .select('balances.amount')
        .where('account', '=', 'driver')
        .where('userId', '=', driverId)
        .as('balance'),
    )
    .where('driverId', '=', driverId)
    .where('kind', '!=', 'cancel_fee')
    .where(position ? sql<SqlBool>`(at, id) < (${position.at}, ${position.id})` : sql<SqlBool>`true`)
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(ENTRIES_FOR_PAGE)
    .execute();
  const all = intoRows(entries);
  // The limit may have cut the last row short.
  const isCut = entries.length === ENTRIES_FOR_PAGE && all.length > 1;
  const rows = all.slice(0, Math.min(limits.pageSize, all.length - Number(isCut)));
  const rides = await readDrivenRides(
    db,
    driverId,
    rows.flatMap(([{ rideId }]) => rideId ?? []),
  );

  let balance = position?.balance ?? entries.at(0)?.balance ?? 0;
  const items = rows.map((row): StatementRow => {
    const [{ id, at, rideId }] = row;
    const driven = rides.get(rideId ?? '');
    const lines = linesOf(row, driven?.isCancelFee ?? false);
    const payout = sumOf(lines.filter(({ kind }) => earningKinds.includes(kind)));
    const item = { id, at, ride: driven?.ride ?? null, lines, payout, balance };
    balance -= sumOf(lines);
    return item;
  });
  const last = rows.length < all.length ? rows.at(-1)?.at(-1) : undefined;
  return { items, nextCursor: last ? `${last.at}:${last.id}_${balance}` : null };
}

/** What the driver was handed between two moments. */
export async function cashCollected(
  db: Db,
  driverId: string,
  { from, until }: { from: number; until: number },
): Promise<number> {
  const totals = await db
    .selectFrom('ledger')
    .select(({ fn }) => ['kind', fn.sum<number>('amount').as('amount')])
    .where('driverId', '=', driverId)
    .where('at', '>=', from)
    .where('at', '<', until)
    .groupBy('kind')
    .execute();
  const total = (...kinds: string[]): number => sumOf(totals.filter(({ kind }) => kinds.includes(kind)));
  return (
    total('cash_payment', 'cash_over', 'balance_paid_to_driver') - total('cash_short', 'credit_withdrawn')
  );
}
