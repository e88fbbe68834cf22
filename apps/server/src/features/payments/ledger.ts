import type { Db } from '../../database/open-database';
import { type Placeholders, precompiled, precompiledInsert } from '../../database/precompiled';
import type { LedgerAccount } from '../../database/tables/payments';
import type { Tx } from '../../database/transact';
import { lockUserRow } from '../accounts/users';
import { countMoney } from '../totals/count';

/** Every kind of entry, with the account that it debits and the one that it credits. */
const entryKinds = {
  payout: ['collecting', 'driver'],
  commission: ['collecting', 'commission'],
  cancel_fee: ['collecting', 'commission'],
  fee_share: ['commission', 'driver'],
  payout_reversed: ['driver', 'corrections'],
  commission_reversed: ['commission', 'corrections'],
  earlier_balance: ['collecting', 'rider'],
  card_payment: ['gateway', 'collecting'],
  cash_payment: ['driver', 'collecting'],
  cash_short: ['rider', 'driver'],
  cash_over: ['driver', 'rider_credit'],
  credit_used: ['rider_credit', 'collecting'],
  unpaid: ['rider', 'collecting'],
  credit_withdrawn: ['rider_credit', 'driver'],
  balance_paid: ['bank', 'rider'],
  balance_paid_to_driver: ['driver', 'rider'],
  waiver: ['waived', 'rider'],
  card_refund: ['refunds', 'gateway'],
  cash_refund: ['refunds', 'bank'],
  paid_to_driver: ['driver', 'bank'],
  received_from_driver: ['bank', 'driver'],
  paid_reversed: ['bank', 'driver'],
  received_reversed: ['driver', 'bank'],
} as const satisfies Record<string, readonly [LedgerAccount, LedgerAccount]>;

export type Amounts = Partial<Record<keyof typeof entryKinds, number>>;

export interface EntryFacts {
  at: number;
  rideId?: string | null;
  riderId?: string;
  driverId?: string | null;
  adjustmentId?: string | null;
}

interface Holder {
  account: 'rider' | 'driver';
  userId: string;
}

const insertEntries = precompiledInsert('ledger');

const addToBalance = precompiled((db, change: Placeholders<Holder & { amount: number }>) =>
  db
    .insertInto('balances')
    .values(change)
    .onConflict((conflict) =>
      conflict
        .columns(['account', 'userId'])
        .doUpdateSet((eb) => ({ amount: eb('balances.amount', '+', change.amount) })),
    ),
);

const selectBalance = precompiled((db, { account, userId }: Placeholders<Holder>) =>
  db.selectFrom('balances').select('amount').where('account', '=', account).where('userId', '=', userId),
);

/**
 * Appends an entry for each amount that is not zero, and moves the rider's and driver's running balances.
 * The operator's own accounts keep none: every ride would wait for the same row.
 */
export async function post({ db }: Tx, facts: EntryFacts, amounts: Amounts): Promise<void> {
  const entries = Object.entries(amounts)
    .filter(([, amount]) => amount !== 0)
    .map(([kind, amount]) => {
      const [debit, credit] = entryKinds[kind as keyof Amounts];
      return { ...facts, kind, debit, credit, amount };
    });
  if (entries.length === 0) return;
  await insertEntries(db, entries);

  const total = (side: 'debit' | 'credit', account: LedgerAccount): number =>
    entries.reduce((sum, entry) => (entry[side] === account ? sum + entry.amount : sum), 0);
  await moveBalance(db, 'rider', facts.riderId, total('debit', 'rider') - total('credit', 'rider'));
  await moveBalance(db, 'driver', facts.driverId, total('credit', 'driver') - total('debit', 'driver'));

  const fares =
    (amounts.payout ?? 0) +
    (amounts.commission ?? 0) +
    (amounts.cancel_fee ?? 0) -
    total('credit', 'corrections');
  const commission = total('credit', 'commission') - total('debit', 'commission');
  if (fares !== 0 || commission !== 0) await countMoney(db, { at: facts.at, fares, commission });
}

async function moveBalance(
  db: Db,
  account: 'rider' | 'driver',
  userId: string | null | undefined,
  amount: number,
): Promise<void> {
  if (amount === 0) return;
  if (!userId) throw new Error(`A ledger entry on a ${account}'s account names no ${account}.`);
  await addToBalance(db, { account, userId, amount });
}

/** What a rider owes, or what a driver is owed. */
export async function balanceOf(db: Db, account: 'rider' | 'driver', userId: string): Promise<number> {
  const row = (await selectBalance(db, { account, userId })).at(0);
  return row?.amount ?? 0;
}

/** Changes to one user's cards, holds and claims take turns. Lock the ride first, if there is one. */
export async function lockPayer({ db }: Tx, userId: string): Promise<void> {
  await lockUserRow(db, userId);
}

export function sumOf(items: readonly { amount: number }[]): number {
  return items.reduce((sum, item) => sum + item.amount, 0);
}
