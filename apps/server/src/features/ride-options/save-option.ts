import { isDeepStrictEqual } from 'node:util';
import {
  assertSeen,
  type FareFigures,
  type FareTableRecord,
  limits,
  Refusal,
  revisionOf,
  type RideOptionRecord,
  type RouteArgs,
  vehicleTypeOfDrawing,
} from '@ride/contract';
import type { Db } from '../../database/open-database';
import { lockTable } from '../../database/portable';
import { transact } from '../../database/transact';
import type { Caller } from '../../runtime/caller';
import { describeFares } from '../action-log/detail';
import { logAction } from '../action-log/log-action';
import type { RideOptionsDeps } from './deps';
import { readOptions } from './ride-options';

type OptionInput = Omit<RouteArgs<'saveRideOption'>, 'seen'>;

/** From the database, since this server's memory may be a moment behind another's save. */
async function lockOption(
  { city }: RideOptionsDeps,
  db: Db,
  id: string,
): Promise<RideOptionRecord | undefined> {
  await lockTable(db, 'ride_options');
  return (await readOptions({ city, db })).find(({ optionId }) => optionId === id);
}

function getOption({ rideOptions }: RideOptionsDeps, optionId: string): RideOptionRecord {
  const option = rideOptions.find(optionId);
  if (!option) throw new Refusal('not_found');
  return option;
}

function assertMaySave({ rideOptions }: RideOptionsDeps, option: OptionInput): void {
  const before = rideOptions.find(option.optionId);
  if (before && before.vehicleType !== option.vehicleType) throw Refusal.ofField('vehicleType', 'invalid');
  if (vehicleTypeOfDrawing(option.drawing) !== option.vehicleType)
    throw Refusal.ofField('drawing', 'invalid');
  if (!before && rideOptions.value.length >= limits.rideOptions) throw new Refusal('too_many_options');
  const isLast = rideOptions.offered.every((offered) => offered === before);
  if (isLast && !option.enabled) throw new Refusal('last_option');
}

function actionFor(before: RideOptionRecord | undefined, { enabled }: OptionInput): string {
  if (!before) return 'option.added';
  if (before.enabled === enabled) return 'option.changed';
  return enabled ? 'option.enabled' : 'option.disabled';
}

export async function saveOption(
  ctx: RideOptionsDeps,
  { seen, ...option }: RouteArgs<'saveRideOption'>,
  operator: Caller,
): Promise<RideOptionRecord> {
  const { optionId, names, descriptions } = option;
  assertMaySave(ctx, option);
  const row = { ...option, names: JSON.stringify(names), descriptions: JSON.stringify(descriptions) };
  await transact(ctx, async ({ db }) => {
    const before = await lockOption(ctx, db, optionId);
    assertSeen(seen, revisionOf.option(before));
    if (before && isDeepStrictEqual(before, { ...before, ...option })) return;
    await db
      .insertInto('ride_options')
      .values({ ...row, createdAt: ctx.clock.now() })
      .onConflict((conflict) => conflict.column('optionId').doUpdateSet(row))
      .execute();
    await logAction(ctx, db, {
      operatorId: operator.id,
      action: actionFor(before, option),
      targetId: optionId,
    });
  });
  await ctx.rideOptions.refresh();
  return getOption(ctx, optionId);
}

export async function saveFares(
  ctx: RideOptionsDeps,
  optionId: string,
  { seen, ...figures }: FareFigures & { seen?: string },
  operator: Caller,
): Promise<FareTableRecord> {
  getOption(ctx, optionId);
  const table = { ...figures, optionId, currency: ctx.city.info.currency };
  await transact(ctx, async ({ db }) => {
    assertSeen(seen, revisionOf.fares((await lockOption(ctx, db, optionId))?.fares));
    await db
      .insertInto('fare_tables')
      .values(table)
      .onConflict((conflict) => conflict.column('optionId').doUpdateSet(table))
      .execute();
    const detail = describeFares(figures);
    await logAction(ctx, db, { operatorId: operator.id, action: 'fares.saved', targetId: optionId, detail });
  });
  await ctx.rideOptions.refresh();
  return getOption(ctx, optionId).fares;
}
