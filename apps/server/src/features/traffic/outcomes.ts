import type { Handler } from '../../core/feature';
import type { TrafficDeps } from './deps';

const RIDES_SHOWN = 500;
/** Bounds the read where most rides are cancelled. */
const RIDES_SEARCHED = 2000;

/** A ride whose route changed on the way, or that ended somewhere else, says nothing of its estimate. */
export const listRideOutcomes: Handler<'listRideOutcomes', TrafficDeps> = async ({ db }) => {
  const latest = db
    .selectFrom('rides')
    .select(['id', 'requestedAt', 'status', 'dropoffChanged', 'formerDriverId', 'vehicleType'])
    .select(['plannedDurationS', 'actualDurationS', 'estFare', 'finalFare', 'maxFare'])
    .orderBy('requestedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(RIDES_SEARCHED);
  const rides = await db
    .selectFrom(latest.as('latest'))
    .selectAll()
    .where('status', '=', 'completed')
    .where('dropoffChanged', '=', false)
    .where('formerDriverId', 'is', null)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('ride_flags')
            .select('rideId')
            .whereRef('rideId', '=', 'latest.id')
            .where('flag', '=', 'far_completion'),
        ),
      ),
    )
    .orderBy('requestedAt', 'desc')
    .limit(RIDES_SHOWN)
    .execute();
  return {
    rides: rides.map((ride) => ({
      rideId: ride.id,
      vehicleType: ride.vehicleType,
      estimatedS: ride.plannedDurationS,
      actualS: ride.actualDurationS ?? 0,
      estFare: ride.estFare,
      finalFare: ride.finalFare ?? 0,
      atCap: ride.finalFare === ride.maxFare && ride.maxFare !== ride.estFare,
    })),
  };
};
