import { isActive, Refusal, type RouteArgs } from '@ride/contract';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Core } from '../../core/core';
import { startOfDay } from '../../shared/city-days';
import { rideIsActive, rideIsUnserved } from '../../shared/ride-queries';

type Filters = Pick<RouteArgs<'listRides'>, 'status' | 'from' | 'to'>;
type Condition = RawBuilder<SqlBool>;

export function requestedOn({ city }: Pick<Core, 'city'>, { from, to }: Filters): Condition {
  if (from && to && to < from) throw Refusal.ofField('to', 'invalid');
  const { timeZone } = city.info;
  const since = from ? sql`"requestedAt" >= ${startOfDay(timeZone, from)}` : sql`true`;
  return to ? sql`${since} and "requestedAt" < ${startOfDay(timeZone, to, 1)}` : sql`${since}`;
}

/** In the words of the partial index that holds such rides. */
function inState(status: NonNullable<Filters['status']>): Condition {
  if (status === 'unserved') return rideIsUnserved;
  const exactly = sql<SqlBool>`status = ${sql.lit(status)}`;
  if (status === 'no_driver') return sql`${rideIsUnserved} and ${exactly}`;
  return isActive(status) ? sql`${rideIsActive} and ${exactly}` : exactly;
}

/** Undefined when nothing is filtered. */
export function rideFilter(ctx: Pick<Core, 'city'>, filters: Filters): Condition | undefined {
  const { status, from, to } = filters;
  if (status) return sql`${inState(status)} and ${requestedOn(ctx, filters)}`;
  return from || to ? requestedOn(ctx, filters) : undefined;
}
