import { isActive, type Ride } from '@ride/contract';
import { create } from 'zustand';

import type { LiveState } from './live';

export interface DutyHealth {
  /** The location source has sent nothing, even after a restart. */
  gpsSilent: boolean;
}

export const useDutyHealth = create<DutyHealth>(() => ({ gpsSilent: false }));

/** The active ride, if the user is its driver. */
export function drivenRide({ ride }: LiveState): Ride | null {
  return ride?.viewer === 'driver' && isActive(ride.status) ? ride : null;
}

/** Going offline never ends a ride, and its rider still needs the position. */
export function isOnDuty(live: LiveState): boolean {
  return live.driverProfile?.online === true || drivenRide(live) !== null;
}
