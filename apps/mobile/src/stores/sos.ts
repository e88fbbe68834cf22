import { type Refusal, sosPosition, type TimedPoint } from '@ride/contract';
import { create } from 'zustand';

import { useLive } from './live';
import { usePosition } from './position';

export interface SosState {
  /** The ride whose SOS sheet is open. */
  openFor: string | null;
  /** The ride of the last SOS that the server confirmed. */
  deliveredFor: string | null;
  refusal: Refusal | null;
}

export const useSos = create<SosState>(() => ({ openFor: null, deliveredFor: null, refusal: null }));

export function openSos(rideId: string): void {
  useSos.setState({ openFor: rideId, refusal: null });
}

export function closeSos(): void {
  useSos.setState({ openFor: null });
}

/** The newest of the phone's own position, the vehicle's while the user is in it, and `earlier`. */
export function freshestPosition(rideId: string, earlier: TimedPoint | null): TimedPoint | null {
  const { ride, location } = useLive.getState();
  const isInVehicle = ride?.id === rideId && ride.status === 'in_progress';
  const own = sosPosition(usePosition.getState().fix, earlier);
  return sosPosition(own, isInVehicle ? location : null);
}
