import type { Earnings, RouteReply } from '@ride/contract';
import { pastCursor, ROWS_FOR_PAGE, toPage } from '../../database/paging';
import { optionLabelOf } from '../../shared/booked-option';
import { dayIn, weekOf } from '../../shared/city-days';
import { readDebt } from './debt-limit';
import type { PaymentsDeps } from './deps';

type Total = Earnings['today'];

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
    today: totalOf([today]),
    week: { ...totalOf(dates), days: dates.map((day) => ({ date: day, ...totalOf([day]) })) },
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
    .select(['rideId', 'kind', 'at', 'fare', 'commission', 'payout'])
    .select(['vehicleType', 'optionId', 'optionLabel', 'pickupAddress', 'paymentMethod'])
    .select((eb) =>
      // As in the ride's own view, a driver who left it doesn't learn a changed drop-off.
      eb
        .case()
        .when(eb('formerDriverId', '=', driverId).and('dropoffChanged', '=', true))
        .then(eb.ref('pickupAddress'))
        .else(eb.ref('dropoffAddress'))
        .end()
        .as('dropoffAddress'),
    )
    .where('earnings.driverId', '=', driverId)
    .where(pastCursor(cursor, ['at', 'rideId']))
    .orderBy('at', 'desc')
    .orderBy('rideId', 'desc')
    .limit(ROWS_FOR_PAGE)
    .execute();
  const earnings = rows.map(({ optionLabel, ...row }) => ({
    ...row,
    option: optionLabelOf({ ...row, optionLabel }),
  }));
  return toPage(earnings, ({ at, rideId }) => [at, rideId]);
}
