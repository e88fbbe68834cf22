import { encodeLine, metresBetween, Refusal, type DrawnTrip, type LatLng } from '@ride/contract';
import type { FakeState } from './fake-state';

const METRES_A_SECOND = 8;

export function inFakeCity({ city }: FakeState, { lat, lng }: LatLng): boolean {
  const [west, south, east, north] = city.bounds;
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

/** The fake has no map: its roads are straight. */
export function straightRoad(from: LatLng, to: LatLng): DrawnTrip {
  const distanceM = Math.round(metresBetween(from, to));
  return { distanceM, durationS: Math.round(distanceM / METRES_A_SECOND), polyline: encodeLine([from, to]) };
}

export function fakeTrip(state: FakeState, from: LatLng, to: LatLng): DrawnTrip {
  if (!inFakeCity(state, from) || !inFakeCity(state, to)) throw new Refusal('outside_city');
  if (metresBetween(from, to) < 1) throw new Refusal('trip_too_short');
  return { ...straightRoad(from, to), ...state.tripSize };
}
