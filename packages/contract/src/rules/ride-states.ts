import { limits, timing } from '../limits';
import type { DriverStatus } from '../models/driver';
import type { LiveRoute, Ride, RideStatus } from '../models/ride';
import { Refusal } from '../refusal';

export const activeStatuses = ['requested', 'matched', 'driver_arrived', 'in_progress'] as const;
const withDriver = ['matched', 'driver_arrived', 'in_progress'] as const;

const steps = {
  accept: { from: ['requested'], to: 'matched' },
  giveUp: { from: ['requested'], to: 'no_driver' },
  arrive: { from: ['matched'], to: 'driver_arrived' },
  start: { from: ['driver_arrived'], to: 'in_progress' },
  complete: { from: ['in_progress'], to: 'completed' },
  searchAgain: { from: withDriver, to: 'requested' },
  cancel: { from: activeStatuses, to: 'cancelled' },
} as const satisfies Record<string, { from: readonly RideStatus[]; to: RideStatus }>;

export type RideStep = keyof typeof steps;

function isAmong(statuses: readonly RideStatus[], status: RideStatus): boolean {
  return statuses.includes(status);
}

export function isActive(status: RideStatus): boolean {
  return isAmong(activeStatuses, status);
}

export function hasDriver(status: RideStatus): boolean {
  return isAmong(withDriver, status);
}

/** The stop that a ride's driver is heading for, or waiting at. */
export function legOf(status: RideStatus): LiveRoute['leg'] {
  return status === 'in_progress' ? 'dropoff' : 'pickup';
}

export function isLegalChange(from: RideStatus, to: RideStatus): boolean {
  return Object.values(steps).some((step) => step.to === to && isAmong(step.from, from));
}

/** The status after a step. Throws a `Refusal` when the step doesn't fit. */
export function statusAfter(status: RideStatus, step: RideStep): RideStatus {
  if (isAmong(steps[step].from, status)) return steps[step].to;
  throw new Refusal(isActive(status) ? 'wrong_ride_state' : 'ride_ended');
}

/** A ride goes back to searching once; a second driver's cancel ends it. */
export function stepForDriverCancel(searchedAgain: boolean): RideStep {
  return searchedAgain ? 'cancel' : 'searchAgain';
}

/** What a rider pays for cancelling at `now`. */
export function cancelCost(acceptedAt: number | null, cancelFee: number, now: number): number {
  return acceptedAt !== null && now - acceptedAt > timing.freeCancelMs ? cancelFee : 0;
}

/** From when a driver may say that the rider didn't come. Null unless they are waiting at the pickup. */
export function noShowFrom({ status, arrivedAt }: Pick<Ride, 'status' | 'arrivedAt'>): number | null {
  return status === 'driver_arrived' && arrivedAt !== null ? arrivedAt + timing.noShowWaitMs : null;
}

/** An offer must be able to run its full time before the search ends. */
export function mayOffer(offersMade: number, searchEndsAt: number, now: number): boolean {
  return offersMade < limits.offersPerSearch && now + timing.offerMs <= searchEndsAt;
}

export interface PinGuard {
  pinAttemptsLeft: number;
  pinLockedUntil: number | null;
}

export const freshPinGuard: PinGuard = { pinAttemptsLeft: limits.pinAttempts, pinLockedUntil: null };

/** The guard to store after an entry, and the refusal if it failed. While locked, the right PIN fails too. */
export function tryPin(
  guard: PinGuard,
  isRight: boolean,
  now: number,
): { guard: PinGuard; refusal: 'wrong_pin' | 'pin_locked' | null } {
  const { pinAttemptsLeft, pinLockedUntil } = guard;
  if (pinLockedUntil !== null && now < pinLockedUntil) {
    return { guard: { pinAttemptsLeft, pinLockedUntil }, refusal: 'pin_locked' };
  }
  if (isRight) return { guard: freshPinGuard, refusal: null };
  if (pinAttemptsLeft > 1) {
    return { guard: { pinAttemptsLeft: pinAttemptsLeft - 1, pinLockedUntil: null }, refusal: 'wrong_pin' };
  }
  return { guard: { ...freshPinGuard, pinLockedUntil: now + timing.pinLockMs }, refusal: 'pin_locked' };
}

const whyNotOnline = {
  pending: 'awaiting_verification',
  rejected: 'application_rejected',
  suspended: 'driver_suspended',
} as const;

export function assertMayGoOnline(status: DriverStatus | undefined): void {
  if (status !== 'approved') throw new Refusal(status ? whyNotOnline[status] : 'not_a_driver');
}

/** Which of two copies a client keeps, since replies and events can overtake each other. */
export function newerRide(held: Ride | null, incoming: Ride): Ride {
  if (!held) return incoming;
  if (held.id === incoming.id) return incoming.version >= held.version ? incoming : held;
  if (isActive(held.status) && !isActive(incoming.status)) return held;
  return incoming.serverTime >= held.serverTime ? incoming : held;
}
