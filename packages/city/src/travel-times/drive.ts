import type { LiveRoute, VehicleType } from '@ride/contract';
import type { TrackPing } from '../city';
import type { Piece } from './road-cells';

/** A drive as it was recorded. */
export interface Drive {
  vehicle: VehicleType;
  leg: LiveRoute['leg'];
  /** Epoch milliseconds of the first ping. */
  startedAt: number;
  pings: readonly TrackPing[];
}

/** What learning needs of a drive. It shows where someone went and when, so it is as private as the pings. */
export interface DriveSample extends Omit<Drive, 'pings'> {
  durationS: number;
  /** The route between its ends, as a quote would have it. */
  route: Piece[];
  routeM: number;
  /** The roads that it really took. */
  track: [cell: number, defaultS: number, actualS: number][];
}

export type DriverSample = DriveSample & { driver: string };

/** Why a drive teaches nothing. */
export type Unusable = 'too_short' | 'outside_city' | 'poor_track' | 'detour' | 'implausible_time';
