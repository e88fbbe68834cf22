import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { inLanguage, type ledgerDaysSchema, plainMoney } from '@ride/contract';
import { sql, type SqlBool } from 'kysely';
import type { z } from 'zod';
import { inBatches } from '../../database/batches';
import { optionLabelOf } from '../../shared/booked-option';
import { dayIn, startOfDay } from '../../shared/city-days';
import type { BackOfficeDeps } from './deps';

const ROWS_AT_ONCE = 100;

export type LedgerDays = z.output<typeof ledgerDaysSchema>;

// prettier-ignore
export const ledgerColumns = [
  'entry', 'time', 'day', 'kind', 'debit', 'credit', 'amount', 'currency',
  'rideId', 'riderId', 'driverId', 'driverName', 'operatorId', 'note', 'optionId', 'option',
] as const;

export type LedgerEntry = Record<Exclude<(typeof ledgerColumns)[number], 'entry'>, string | null> & {
  entry: number;
  time: string;
  day: string;
};

/** In order of time, a few at once, with a turn for other work after each batch. */
export async function* ledgerEntries(
  { db, city }: BackOfficeDeps,
  { from, to }: LedgerDays,
): AsyncGenerator<LedgerEntry[]> {
  const { currency, timeZone } = city.info;
  const start = { at: from ? startOfDay(timeZone, from) : 0, id: 0 };
  const entries = db
    .selectFrom('ledger')
    .leftJoin('adjustments', 'adjustments.id', 'adjustmentId')
    .leftJoin('users as driver', 'driver.id', 'ledger.driverId')
    .leftJoin('rides', 'rides.id', 'ledger.rideId')
    .selectAll('ledger')
    .select(['driver.name as driverName', 'operatorId', 'adjustments.note'])
    .select(['vehicleType', 'optionId', 'optionLabel'])
    .where('at', '<', to ? startOfDay(timeZone, to, 1) : Number.MAX_SAFE_INTEGER)
    .orderBy('at')
    .orderBy('ledger.id');
  const batches = inBatches(ROWS_AT_ONCE, ({ at, id }: typeof start = start) =>
    entries.where(sql<SqlBool>`(ledger.at, ledger.id) > (${at}, ${id})`),
  );
  for await (const rows of batches) {
    yield rows.map((row) => ({
      ...row,
      entry: row.id,
      time: new Date(row.at).toISOString(),
      day: dayIn(timeZone, row.at),
      amount: plainMoney(row.amount, currency),
      currency,
      option:
        row.vehicleType && inLanguage(optionLabelOf({ ...row, vehicleType: row.vehicleType }).names, 'en'),
    }));
    await yieldToOthers();
  }
}
