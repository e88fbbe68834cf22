import type { Earnings, RouteReply } from '@ride/contract';
import { pastCursor, ROWS_FOR_PAGE, toPage } from '../../database/paging';
import { dayIn, startOfDay, weekOf } from '../../shared/city-days';
import { onlineSeconds } from '../drivers/online-time';
import { readDebt } from './debt-limit';
import type { PaymentsDeps } from './deps';
import { drivenRide } from './driven-rides';
import { cashCollected } from './statement';

type Total = Pick<Earnings['today'], 'payout' | 'rides'>;

async function readWork(
  { db, city, clock }: PaymentsDeps,
  driverId: string,
  days: string[],
): Promise<Omit<Earnings['today'], keyof Total>> {
  // The week of a typed date may begin before the year 0, which can't be converted.
  if (days[0] < '1970') return { cash: 0, onlineS: 0 };
  const { timeZone } = city.info;
  const span = { from: startOfDay(timeZone, days[0]), until: startOfDay(timeZone, days[0], days.length) };
  return {
    cash: await cashCollected(db, driverId, span),
    onlineS: await onlineSeconds(db, driverId, span, clock.now()),
  };
}

/** A cancel fee adds to the payout, and is not counted as a ride. */
export async function readEarnings(ctx: PaymentsDeps, driverId: string, date?: string): Promise<Earnings> {
  const { timeZone, currency } = ctx.city.info;
  const today = dayIn(timeZone, ctx.clock.now());
  const dates = weekOf(date ?? today);
  const rows = await ctx.db
    .selectFrom('earnings')
    .select(({ fn }) => [
      'day',
      'kind',
      fn.sum<number>('payout').as('payout'),
      fn.countAll<number>().as('count'),
    ])
    .where('driverId', '=', driverId)
    .where('day', 'in', [...dates, today])
    .groupBy(['day', 'kind'])
    .execute();
  const totalOf = (days: string[]): Total =>
    rows
      .filter(({ day }) => days.includes(day))
      .reduce(
        (total, { kind, payout, count }) => ({
          payout: total.payout + payout,
          rides: total.rides + (kind === 'fare' ? count : 0),
        }),
        { payout: 0, rides: 0 },
      );
  return {
    currency,
    today: { ...totalOf([today]), ...(await readWork(ctx, driverId, [today])) },
    week: {
      ...totalOf(dates),
      ...(await readWork(ctx, driverId, dates)),
      days: dates.map((day) => ({ date: day, ...totalOf([day]) })),
    },
    ...(await readDebt(ctx, ctx.db, driverId)),
  };
}

export async function listEarnings(
  ctx: PaymentsDeps,
  driverId: string,
  cursor?: string,
): Promise<RouteReply<'listEarnings'>> {
  const rows = await ctx.db
    .selectFrom('earnings')
    .innerJoin('rides', 'rides.id', 'earnings.rideId')
    .selectAll('rides')
    .select(['kind', 'at', 'fare', 'commission', 'payout'])
    .where('earnings.driverId', '=', driverId)
    .where(pastCursor(cursor, ['at', 'rideId']))
    .orderBy('at', 'desc')
    .orderBy('rideId', 'desc')
    .limit(ROWS_FOR_PAGE)
    .execute();
  const earnings = rows.map(({ kind, at, fare, commission, payout, ...ride }) => ({
    ...drivenRide(ride, driverId),
    kind,
    at,
    fare,
    commission,
    payout,
  }));
  return toPage(earnings, ({ at, rideId }) => [at, rideId]);
}
