import {
  encodeLine,
  metresBetween,
  Refusal,
  withinBounds,
  type DrawnTrip,
  type LatLng,
} from '@ride/contract';
import type { FakeRide, FakeState } from './fake-state';

const METRES_A_SECOND = 8;

/** The fake has no map: its roads are straight. */
export function straightRoad(from: LatLng, to: LatLng): DrawnTrip {
  const distanceM = Math.round(metresBetween(from, to));
  return { distanceM, durationS: Math.round(distanceM / METRES_A_SECOND), polyline: encodeLine([from, to]) };
}

/** From Start until now, straight from fix to fix. */
export function drivenSoFar(state: FakeState, { ride, track }: FakeRide): DrawnTrip & { end: LatLng } {
  const now = state.clock.now();
  const metres = track.slice(1).reduce((sum, point, index) => sum + metresBetween(track[index], point), 0);
  return {
    distanceM: Math.round(metres),
    durationS: Math.round((now - (ride.startedAt ?? now)) / 1000),
    polyline: encodeLine(track),
    end: track.at(-1) ?? ride.pickup,
  };
}

export function fakeTrip(state: FakeState, from: LatLng, to: LatLng): DrawnTrip {
  if (![from, to].every((end) => withinBounds(end, state.city.bounds))) throw new Refusal('outside_city');
  if (metresBetween(from, to) < 1) throw new Refusal('trip_too_short');
  return { ...straightRoad(from, to), ...state.tripSize };
}
