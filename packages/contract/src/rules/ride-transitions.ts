// What each step changes on a ride. The server and the fake both apply these, and add only their storage and roads.
import { limits, timing } from '../limits';
import type { DrawnTrip, TripSize } from '../models/fare';
import { type CancelReason, driverCancelReasons, type Ride, riderCancelReasons } from '../models/ride';
import { Refusal } from '../refusal';
import { fareCap, priceTrip, type Tariff } from './fare';
import { decodeLine, encodeLine, type LatLng, metresBetween } from './geo';
import { freshPinGuard, type PinGuard, statusAfter, tryPin } from './ride-states';

/** The fields that a stored ride and a client's ride have in common. */
export type RideProgress = PinGuard & Pick<Ride, 'status' | 'pin' | 'acceptedAt' | 'arrivedAt' | 'startedAt'>;

/** What a ride is priced by. */
export type FareTerms = Tariff & { surgeBp: number; estFare: number; maxFare: number | null };

export type NewSearch = PinGuard & { pin: string; searchEndsAt: number };

export function newSearch(now: number, pin: string): NewSearch {
  return { ...freshPinGuard, pin, searchEndsAt: now + timing.searchMs };
}

export function afterSearchExpires(ride: RideProgress): Pick<Ride, 'status' | 'searchEndsAt'> {
  return { status: statusAfter(ride.status, 'giveUp'), searchEndsAt: null };
}

export function afterAccept(
  ride: RideProgress,
  now: number,
  pickupDurationS: number,
): Pick<Ride, 'status' | 'searchEndsAt' | 'acceptedAt' | 'promisedPickupAt'> {
  return {
    status: statusAfter(ride.status, 'accept'),
    searchEndsAt: null,
    acceptedAt: now,
    promisedPickupAt: now + pickupDurationS * 1000,
  };
}

/** A tap that waited offline counts from when it was made, but never from before the previous step. */
const notBefore = (previousStepAt: number | null, tappedAt: number): number =>
  Math.max(tappedAt, previousStepAt ?? tappedAt);

export function afterArrive(
  ride: RideProgress,
  tappedAt: number,
): Pick<Ride, 'status'> & { arrivedAt: number } {
  return { status: statusAfter(ride.status, 'arrive'), arrivedAt: notBefore(ride.acceptedAt, tappedAt) };
}

/** A wrong PIN is both stored and refused. An entry during the lock changes nothing. */
export type StartResult =
  | { refusal: null; change: PinGuard & Pick<Ride, 'status'> & { startedAt: number } }
  | { refusal: 'wrong_pin' | 'pin_locked'; change: PinGuard | null };

export function afterStart(ride: RideProgress, pin: string, tappedAt: number, now: number): StartResult {
  const status = statusAfter(ride.status, 'start');
  // The lock goes by the present, or a claimed age would get around it.
  const { guard, refusal } = tryPin(ride, pin === ride.pin, now);
  if (!refusal)
    return { refusal, change: { ...guard, status, startedAt: notBefore(ride.arrivedAt, tappedAt) } };
  const wasLocked = guard.pinLockedUntil !== null && guard.pinLockedUntil === ride.pinLockedUntil;
  return { refusal, change: wasLocked ? null : guard };
}

/** The fare follows from `meteredFare`, once the trip has been measured up to `completedAt`. */
export function afterComplete(
  ride: RideProgress,
  tappedAt: number,
): Pick<Ride, 'status'> & { completedAt: number } {
  return { status: statusAfter(ride.status, 'complete'), completedAt: notBefore(ride.startedAt, tappedAt) };
}

export function meteredFare(terms: FareTerms, driven: TripSize): number {
  return priceTrip(terms, driven, terms.surgeBp, terms.maxFare).total;
}

const nearEnoughM = { pickup: limits.farFromPickupM, dropoff: limits.farFromDropoffM };

/** Whether the driver is far from the stop, which is refused unless they have confirmed it. */
export function confirmDistance(
  leg: 'pickup' | 'dropoff',
  { position, stop, confirmed }: { position: LatLng | null; stop: LatLng; confirmed: boolean },
): { isFar: boolean } {
  const isFar = !position || metresBetween(position, stop) > nearEnoughM[leg];
  if (isFar && !confirmed) throw new Refusal(`far_from_${leg}`);
  return { isFar };
}

/** A driver must give a reason, and each side has its own. */
export function assertCancelReason(by: 'rider' | 'driver', reason: CancelReason | null): void {
  const allowed: readonly CancelReason[] = by === 'rider' ? riderCancelReasons : driverCancelReasons;
  if (reason && !allowed.includes(reason)) throw Refusal.ofField('reason', 'invalid');
  if (!reason && by === 'driver') throw Refusal.ofField('reason', 'required');
}

export function afterCancel(
  ride: RideProgress,
  { by, reason, fee }: { by: NonNullable<Ride['cancelledBy']>; reason: CancelReason | null; fee: number },
  now: number,
): Pick<Ride, 'status' | 'searchEndsAt' | 'cancelledAt' | 'cancelledBy' | 'cancelReason' | 'cancelCharge'> {
  return {
    status: statusAfter(ride.status, 'cancel'),
    searchEndsAt: null,
    cancelledAt: now,
    cancelledBy: by,
    cancelReason: reason,
    cancelCharge: fee,
  };
}

/** The ride searches again. It gets another PIN, since the driver who left may know the old one. */
export function afterDriverLeaves(
  ride: RideProgress,
  now: number,
  drawPin: () => string,
): NewSearch & Pick<Ride, 'status' | 'acceptedAt' | 'promisedPickupAt' | 'arrivedAt' | 'startedAt'> {
  const status = statusAfter(ride.status, 'searchAgain');
  let pin = drawPin();
  while (pin === ride.pin) pin = drawPin();
  return {
    ...newSearch(now, pin),
    status,
    acceptedAt: null,
    promisedPickupAt: null,
    arrivedAt: null,
    startedAt: null,
  };
}

export type NewEstimate = Pick<FareTerms, 'estFare' | 'maxFare'>;

/** For the rest of a trip whose driver left it. The estimate is never higher than it was. */
export function estimateForRest(terms: FareTerms, rest: TripSize): NewEstimate {
  const estFare = priceTrip(terms, rest, terms.surgeBp, terms.estFare).total;
  return { estFare, maxFare: terms.maxFare === null ? null : fareCap(estFare, terms.fareStep) };
}

/** A new drop-off lifts the cap. */
export function estimateForNewDropoff(terms: FareTerms, wholeTrip: TripSize): NewEstimate {
  return { estFare: priceTrip(terms, wholeTrip, terms.surgeBp).total, maxFare: null };
}

/** What has been driven so far, and the route on from there. */
export function joinTrips(driven: DrawnTrip, ahead: DrawnTrip): DrawnTrip {
  return {
    distanceM: driven.distanceM + ahead.distanceM,
    durationS: driven.durationS + ahead.durationS,
    polyline: encodeLine([...decodeLine(driven.polyline), ...decodeLine(ahead.polyline)]),
  };
}
