import { type DrawnTrip, encodeLine, isRefusal, type LatLng, metresBetween, timing } from '@ride/contract';
import type { Db } from '../../database/open-database';
import type { RideRow } from '../../database/tables/rides';
import { inSteps } from '../../runtime/in-steps';
import { routeIfAny } from '../../shared/routing';
import { isTooInaccurate, ROUGH_FIX_M } from '../tracking/fleet';
import { readLatestFixes, readTrack, type StoredFix } from '../tracking/ping-storage';
import type { RidesDeps } from './deps';
import { dropoffOf, pickupOf } from './ride-rows';

/** A position this old still says where the driver is. */
const RECENT_MS = 30_000;
/** A fix's time is worked out on arrival, so it may seem a little later than the tap that followed it. */
export const TRANSIT_MS = 1000;
const START_ACCURACY_M = 10;
const STANDING_WITHIN_M = 75;
const REACHED_WITHIN_M = 20;
const GAP_MS = 3 * timing.tripPingMs;
/** Three hours as the app sends them. */
const MOST_FIXES = 4500;

export type Position = LatLng & { at: number };

export interface DrivenTrip extends DrawnTrip {
  trusted: boolean;
  end: Position;
  /** How long before the trip ended the vehicle had reached that place. */
  stoodS: number;
  /** Some pings are missing, and the way between the others is a guess. */
  hasGaps: boolean;
}

export function isRecent(position: Position, at: number): boolean {
  return at - position.at <= RECENT_MS && position.at <= at + TRANSIT_MS;
}

/** Where the ride's driver was last seen, up to a moment. Another server may have stored a later fix. */
export async function positionAt(
  ctx: RidesDeps,
  db: Db,
  ride: RideRow,
  at: number,
): Promise<Position | null> {
  const driver = ride.driverId && ctx.fleet.get(ride.driverId);
  const latest = driver ? { lat: driver.lat, lng: driver.lng, at: driver.at } : null;
  const until = at + TRANSIT_MS;
  const known = latest && latest.at <= until ? latest : null;
  const since = Math.max(ride.acceptedAt ?? at, known ? known.at + 1 : 0);
  const fixes = await readLatestFixes(db, ride, since, until);
  const isUsable = (fix: StoredFix): boolean =>
    ctx.city.contains(fix) && !(known && isTooInaccurate(fix, fix.at, known));
  return fixes.find(isUsable) ?? latest;
}

function nearestTo(stop: LatLng, fixes: StoredFix[]): StoredFix {
  return fixes.reduce((best, fix) => (metresBetween(fix, stop) < metresBetween(best, stop) ? fix : best));
}

/** A faked track has false fixes at its ends too, so each end is the fix there that best fits the booking. */
function routeBetweenEnds(ctx: RidesDeps, ride: RideRow, track: StoredFix[]): DrawnTrip & { end: Position } {
  const [first, last] = [track[0], track[track.length - 1]];
  const early = track.filter((fix) => fix.at - first.at <= RECENT_MS / 3);
  const late = track.filter((fix) => last.at - fix.at <= RECENT_MS / 3);
  const [start, end] = [nearestTo(pickupOf(ride), early), nearestTo(dropoffOf(ride), late)];
  const route = routeIfAny(ctx.city, ride.vehicleType, start, end, { toVehicle: true });
  return { ...(route ?? { distanceM: 0, durationS: 0, polyline: encodeLine([start]) }), end };
}

async function matchToRoads(
  ctx: RidesDeps,
  ride: RideRow,
  track: StoredFix[],
): Promise<Omit<DrivenTrip, 'durationS' | 'stoodS' | 'hasGaps'>> {
  try {
    const pings = track.map(({ at, lat, lng, accuracyM }) => ({ t: at / 1000, lat, lng, accuracyM }));
    const measured = await inSteps(ctx.clock, ctx.city.measureInSteps(ride.vehicleType, pings));
    if (measured.trusted) return { ...measured, end: track[track.length - 1] };
  } catch (error) {
    if (!isRefusal(error, 'no_route')) throw error;
  }
  return { ...routeBetweenEnds(ctx, ride, track), trusted: false };
}

export function startOf(ride: RideRow): LatLng {
  return { lat: ride.startLat ?? ride.pickupLat, lng: ride.startLng ?? ride.pickupLng };
}

/** Evenly, and keeping the last. */
function atMost(count: number, fixes: StoredFix[]): StoredFix[] {
  const stride = Math.ceil(fixes.length / count);
  return fixes.filter((_, index) => (fixes.length - 1 - index) % stride === 0);
}

/** The start of the last stay at `end`, or an earlier visit: leaving and coming back keeps the meter on too. */
function reachedAt(end: LatLng, track: StoredFix[]): number | undefined {
  const stayFrom =
    track.findLastIndex((fix) => metresBetween(fix, end) > STANDING_WITHIN_M + fix.accuracyM) + 1;
  return track.find((fix, index) => index >= stayFrom || metresBetween(fix, end) <= REACHED_WITHIN_M)?.at;
}

/** What was driven from Start until `endAt`. It takes many turns, so no lock may be held: see `measureAhead`. */
export async function measureTrip(ctx: RidesDeps, db: Db, ride: RideRow, endAt: number): Promise<DrivenTrip> {
  const startedAt = ride.startedAt ?? endAt;
  const fixes = atMost(MOST_FIXES, await readTrack(db, ride, startedAt, endAt + TRANSIT_MS));
  const start = { ...startOf(ride), at: startedAt, accuracyM: START_ACCURACY_M };
  const all = [start, ...fixes.filter((fix) => ctx.city.contains(fix))];
  // Vague fixes at the end say no more than silence does.
  const track = all.slice(0, all.findLastIndex((fix) => fix.accuracyM <= ROUGH_FIX_M) + 1);
  const { distanceM, polyline, trusted, end } = await matchToRoads(ctx, ride, track);
  const durationS = Math.round((endAt - startedAt) / 1000);
  const stoodS = Math.max(0, Math.round((endAt - (reachedAt(end, track) ?? endAt)) / 1000));
  const hasGaps = track.some((fix, index) => (track[index + 1]?.at ?? endAt) - fix.at > GAP_MS);
  return { distanceM: Math.round(distanceM), durationS, polyline, trusted, end, stoodS, hasGaps };
}

export function actualColumns(
  trip: DrivenTrip,
): Pick<RideRow, 'actualDistanceM' | 'actualDurationS' | 'actualPolyline' | 'actualTrusted'> {
  return {
    actualDistanceM: trip.distanceM,
    actualDurationS: trip.durationS,
    actualPolyline: trip.polyline,
    actualTrusted: trip.trusted,
  };
}
