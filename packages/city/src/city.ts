import type { CityInfo, FoundPlace, LatLng, VehicleType } from '@ride/contract';

export interface RouteCost {
  /** Whole metres. */
  distanceM: number;
  /** Whole seconds, with the city's traffic factor applied. */
  durationS: number;
}

export interface Route extends RouteCost {
  /** The encoded line to draw. Worked out on demand, since many callers need only the cost. */
  polyline(): string;
}

export interface TrackPing extends LatLng {
  /** Seconds, from any origin. */
  t: number;
  accuracyM: number;
}

export interface MeasuredTrack {
  distanceM: number;
  polyline: string;
  /** When false, the distance and line are those of the route between the track's ends. */
  trusted: boolean;
}

export interface Roads {
  /** Whether a point lies in the service area. */
  contains(point: LatLng): boolean;
  /** Throws a `Refusal`: `outside_city` or `no_route`. */
  route(vehicle: VehicleType, from: LatLng, to: LatLng): Route;
  /** The drive from each source to one target; null where there is none. */
  table(vehicle: VehicleType, sources: readonly LatLng[], to: LatLng): (RouteCost | null)[];
  /** Throws a `Refusal` (`no_route`) when no ping is usable. */
  measure(vehicle: VehicleType, pings: readonly TrackPing[]): MeasuredTrack;
  /** The same in short steps, between which the city may be used for anything else. */
  measureInSteps(vehicle: VehicleType, pings: readonly TrackPing[]): Generator<void, MeasuredTrack>;
}

export interface Gazetteer {
  search(query: string, options?: { near?: LatLng; limit?: number }): FoundPlace[];
  /** Names any point. The result keeps the point's own coordinates. */
  reverse(point: LatLng): FoundPlace;
}

export interface Tiles {
  /** A gzipped vector tile, or null where the map is empty. */
  tile(z: number, x: number, y: number): Uint8Array | null;
}

export interface City extends Roads, Gazetteer, Tiles {
  info: CityInfo;
  /** What the operator should be told when the city is opened, such as what only a fresh import can add. */
  notices: readonly string[];
}
