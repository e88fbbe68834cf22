import { type LatLng, Refusal, type RouteArgs, type Today } from '@ride/contract';
import { dayIn } from '../../shared/city-days';
import { rideIsUnserved } from '../../shared/ride-queries';
import { readTotals } from '../totals/day-totals';
import type { BackOfficeDeps } from './deps';
import { toDots } from './map-dots';
import { readOverview } from './overview';
import { requestedOn } from './ride-filters';

const UNSERVED_SHOWN = 200;

export async function readToday(ctx: BackOfficeDeps, days: RouteArgs<'getToday'>): Promise<Today> {
  const today = dayIn(ctx.city.info.timeZone, ctx.clock.now());
  const { to = today, from = to } = days;
  if (to < from) throw Refusal.ofField('to', 'invalid');
  const unserved = await ctx.db
    .selectFrom('rides')
    .select(['id', 'pickupLat as lat', 'pickupLng as lng'])
    .where(rideIsUnserved)
    .where(requestedOn(ctx, { from, to }))
    .orderBy('requestedAt', 'desc')
    .limit(UNSERVED_SHOWN)
    .execute();

  const online = [...ctx.fleet.all()].filter((driver) => driver.online);
  const underWay: (LatLng & { id: string })[] = [];
  const searching: typeof underWay = [];
  for (const ride of ctx.liveRides.all()) {
    const { lat, lng } = (ride.driverId && ctx.fleet.get(ride.driverId)) || ride;
    (ride.driverId ? underWay : searching).push({ id: ride.id, lat, lng });
  }
  return {
    today,
    from,
    to,
    driversOnline: online.length,
    map: {
      free: toDots(online.filter(({ id }) => ctx.fleet.markers.of(id))),
      underWay: toDots(underWay),
      searching: toDots(searching),
      unserved: toDots(unserved),
    },
    ...(await readTotals(ctx, from, to)),
    waiting: await readOverview(ctx),
  };
}
