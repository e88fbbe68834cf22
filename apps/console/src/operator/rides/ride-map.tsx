import { type LatLng, type RideRecord, timing } from '@ride/contract';
import type { UseQueryOptions } from '@tanstack/react-query';
import { formatDistanceStrict } from 'date-fns';
import type { ReactElement } from 'react';
import { RouteMap } from '../../common/route-map';
import { useCityFormats } from '../city-formats';
import { operatorApi, operatorQuery } from '../server-data';

const RIDE_POLL_MS = 5000;

export function rideRecordQuery(rideId: string): UseQueryOptions<RideRecord> {
  return {
    ...operatorQuery('ride', rideId),
    queryFn: () => operatorApi.getRideRecord({ rideId }),
    refetchInterval: RIDE_POLL_MS,
  };
}

function VehicleAge({ record: { ride, vehicle } }: { record: RideRecord }): ReactElement {
  const { clockTime } = useCityFormats();
  if (!vehicle) return <p className="quiet">No vehicle is on this ride now.</p>;
  const at = Math.min(vehicle.at, ride.serverTime);
  const isOld = ride.serverTime - at > timing.reachableMs;
  return (
    <p className={isOld ? 'op-old' : 'quiet'}>
      {ride.driver?.plate} was last seen at {clockTime(at)}, {formatDistanceStrict(at, ride.serverTime)} ago.
    </p>
  );
}

/** The route, the vehicle with the way that it really took, and where an SOS was raised. */
export function RideMap({ record, sos }: { record: RideRecord; sos?: LatLng | null }): ReactElement {
  const { ride, actual, vehicle } = record;
  return (
    <div className="op-stack">
      <RouteMap
        polyline={actual?.polyline || ride.planned.polyline}
        pickup={ride.pickup}
        dropoff={ride.dropoff}
        position={vehicle}
        trail={vehicle?.trail}
        sos={sos}
      />
      {(vehicle || sos) && <VehicleAge record={record} />}
    </div>
  );
}
