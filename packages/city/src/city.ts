import type { CityInfo, FoundPlace, LatLng, OperatorPlace, VehicleType } from '@ride/contract';
import type { Drive, DriverSample, DriveSample, Unusable } from './travel-times/drive';
import type { SpeedModel } from './travel-times/speed-model';

export interface RouteCost {
  /** Whole metres. */
  distanceM: number;
  /** Whole seconds that the drive is expected to take, setting off and stopping included. */
  durationS: number;
}

/** Where a rider wants to get in or out. An address that names a street nearby puts the stop on that street. */
export type Waypoint = LatLng & { address?: string };

export interface Traffic {
  /** When the drive sets off, in epoch milliseconds. Now by default. */
  at?: number;
  /** By default, those in the city's folder. */
  speeds?: SpeedModel;
  /** How many times as long as usual every drive takes at that moment. */
  slowdown?: number;
}

export interface RouteOptions extends Traffic {
  /** A trip by default. */
  leg?: Drive['leg'];
  /** These mark an end that is no stop but a vehicle's position, which may be on any road. */
  fromVehicle?: boolean;
  toVehicle?: boolean;
}

export interface Closure {
  /** The stretch of street, which is closed in both directions. */
  polyline: string;
  /** Epoch milliseconds; null until it is reopened. */
  endsAt: number | null;
}

export interface StreetStretch {
  polyline: string;
  lengthM: number;
  /** In the order that the stretch meets them. */
  names: string[];
}

export interface Route extends RouteCost {
  /** Where the vehicle sets off and where it stops. */
  start: LatLng;
  end: LatLng;
  /** Whole seconds on empty roads, as other routers give them. */
  freeFlowS: number;
  /** Whether `durationS` allows for heavier traffic than usual. */
  busyHour: boolean;
  /** The seconds left to a vehicle under way, at even steps of the route's length. */
  schedule(): number[];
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
  /** The drive between two stops. Throws a `Refusal`: `outside_city`, `far_from_road` or `no_route`. */
  route(vehicle: VehicleType, from: Waypoint, to: Waypoint, options?: RouteOptions): Route;
  /** The drive from each vehicle's position to one stop; null where there is none. */
  table(
    vehicle: VehicleType,
    sources: readonly LatLng[],
    to: Waypoint,
    traffic?: Traffic,
  ): (RouteCost | null)[];
  /** Where the vehicle that gets closest would stop; null if that is too far to walk. */
  nearestStop(point: Waypoint, options?: { at?: number }): LatLng | null;
  /** Replaces the closures that routes and stops avoid. */
  setClosures(closures: readonly Closure[]): void;
  /** Whole blocks of street, from the first point past the others. Throws `far_from_road` or `no_route`. */
  stretchThrough(points: readonly LatLng[]): StreetStretch;
  /** Throws a `Refusal` (`no_route`) when no ping is usable. */
  measure(vehicle: VehicleType, pings: readonly TrackPing[]): MeasuredTrack;
  /** The same in short steps, between which the city may be used for anything else. */
  measureInSteps(vehicle: VehicleType, pings: readonly TrackPing[]): Generator<void, MeasuredTrack>;
}

/** Long work comes in short steps, between which the city may be used for anything else. */
export interface SpeedLearning {
  /** What `city learn` has left in the city's folder. */
  speeds: SpeedModel;
  sampleDrive(drive: Drive): Generator<void, DriveSample | Unusable>;
  /** The speeds after one more batch of drives. */
  learnSpeeds(prior: SpeedModel, batch: readonly DriverSample[]): Generator<void, SpeedModel>;
  /** How many times as long as these speeds expect the latest drives took. */
  slowdownOf(speeds: SpeedModel, recent: readonly DriverSample[]): Generator<void, number>;
}

export interface Gazetteer {
  /**
   * Takes a name, an address, a crossing or a pasted position.
   * Pass the same array of `operatorPlaces` until they change, since its index is kept.
   */
  search(
    query: string,
    options?: { near?: LatLng; limit?: number; operatorPlaces?: readonly OperatorPlace[] },
  ): FoundPlace[];
  /** Names any point. The result keeps the point's own coordinates. */
  reverse(point: LatLng, operatorPlaces?: readonly OperatorPlace[]): FoundPlace;
}

export interface Tiles {
  /** A gzipped vector tile, or null where the map is empty. */
  tile(z: number, x: number, y: number): Uint8Array | null;
}

export interface City extends Roads, SpeedLearning, Gazetteer, Tiles {
  info: CityInfo;
  /** What the operator should be told when the city is opened, such as what only a fresh import can add. */
  notices: readonly string[];
}
