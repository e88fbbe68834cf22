import type { DrawnTrip } from '@ride/contract';
import type { RideRow } from '../../database/tables/rides';

export type PlannedColumns = Pick<RideRow, 'plannedDistanceM' | 'plannedDurationS' | 'plannedPolyline'>;

export function plannedOf(ride: PlannedColumns): DrawnTrip {
  return {
    distanceM: ride.plannedDistanceM,
    durationS: ride.plannedDurationS,
    polyline: ride.plannedPolyline,
  };
}

export function plannedColumns({ distanceM, durationS, polyline }: DrawnTrip): PlannedColumns {
  return { plannedDistanceM: distanceM, plannedDurationS: durationS, plannedPolyline: polyline };
}
