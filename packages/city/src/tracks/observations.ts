import { metresBetween, pointBetween, type LatLng } from '@ride/contract';
import type { TrackPing } from '../city';
import { noiseOf } from './clean-track';

/** One place where the vehicle was, from one ping or from many that are too close to tell apart. */
export interface Observation extends LatLng {
  noiseM: number;
  arrivedAt: number;
  leftAt: number;
}

const LEAST_RADIUS_M = 15;
const RADIUS_PER_NOISE = 1.5;
/** A vehicle that stays this long is standing, and its fixes wander further than those of one passing. */
const STANDING_S = 20;

const observationOf = (ping: TrackPing): Observation => ({
  lat: ping.lat,
  lng: ping.lng,
  noiseM: noiseOf(ping),
  arrivedAt: ping.t,
  leftAt: ping.t,
});

const isStanding = ({ arrivedAt, leftAt }: Observation): boolean => leftAt - arrivedAt >= STANDING_S;

/** Averages pings that lie within their noise of each other, so that jitter at a stop adds no distance. */
export function observationsOf(pings: readonly TrackPing[]): Observation[] {
  const observations: Observation[] = [];
  let merged = 0;
  pings.forEach((ping, i) => {
    const last = observations.at(-1);
    const radiusM =
      Math.max(LEAST_RADIUS_M, RADIUS_PER_NOISE * noiseOf(ping)) * (last && isStanding(last) ? 2 : 1);
    // Averaging a moving end would shorten the trip.
    const keepsEnd = last && (i === 1 || (i === pings.length - 1 && !isStanding(last)));
    if (last && !keepsEnd && metresBetween(last, ping) <= radiusM) {
      Object.assign(last, pointBetween(last, ping, 1 / ++merged), { leftAt: ping.t });
    } else {
      observations.push(observationOf(ping));
      merged = 1;
    }
  });
  return observations;
}
