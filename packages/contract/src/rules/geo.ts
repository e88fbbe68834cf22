import * as codec from '@googlemaps/polyline-codec';

// Bundlers load this package's named exports; Node loads its UMD build, which has only a default one.
const { decode, encode }: typeof codec = Reflect.get(codec, 'default') ?? codec;

export interface LatLng {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** Straight-line distance on a flat local projection: within 0.1% across a city. */
export function metresBetween(a: LatLng, b: LatLng): number {
  const east = (b.lng - a.lng) * Math.cos(((a.lat + b.lat) / 2) * RADIANS);
  const north = b.lat - a.lat;
  return Math.sqrt(east * east + north * north) * METRES_PER_DEGREE;
}

/** Degrees clockwise from north, from 0 up to 360. */
export function bearing(from: LatLng, to: LatLng): number {
  const east = (to.lng - from.lng) * Math.cos(from.lat * RADIANS);
  return (Math.atan2(east, to.lat - from.lat) / RADIANS + 360) % 360;
}

/** The shorter way round from one heading to another, from -180 up to 180. */
export function turnBetween(fromDegrees: number, toDegrees: number): number {
  return ((((toDegrees - fromDegrees) % 360) + 540) % 360) - 180;
}

export function withinBounds(
  { lat, lng }: LatLng,
  [west, south, east, north]: readonly [number, number, number, number],
): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

export function shifted(point: LatLng, northM: number, eastM: number): LatLng {
  return {
    lat: point.lat + northM / METRES_PER_DEGREE,
    lng: point.lng + eastM / (METRES_PER_DEGREE * Math.cos(point.lat * RADIANS)),
  };
}

export function pointBetween(a: LatLng, b: LatLng, share: number): LatLng {
  return { lat: a.lat + (b.lat - a.lat) * share, lng: a.lng + (b.lng - a.lng) * share };
}

/** Lines travel as encoded polylines with five decimals. */
export function encodeLine(points: readonly LatLng[]): string {
  return encode(points.map(({ lat, lng }) => [lat, lng]));
}

export function decodeLine(polyline: string): LatLng[] {
  return decode(polyline).map(([lat, lng]) => ({ lat, lng }));
}

/** `at` is when it was measured, on the server's clock. */
export type TimedPoint = LatLng & { at: number };

/** A person may have left the vehicle, so their own position wins unless it is this much older. */
const OWN_PREFERRED_MS = 5000;

/** Where an SOS says that a person is: the fresher of their own position and that of the vehicle they are in. */
export function sosPosition(own: TimedPoint | null, vehicle: TimedPoint | null): TimedPoint | null {
  const best = own && (!vehicle || vehicle.at - own.at <= OWN_PREFERRED_MS) ? own : vehicle;
  return best && { lat: best.lat, lng: best.lng, at: best.at };
}
