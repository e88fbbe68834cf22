import type { PaymentChoice, Ride, Stop, VehicleType } from '@ride/contract';
import { create } from 'zustand';

import { toStop } from '@/utils/addresses';

export type TripEnd = 'pickup' | 'dropoff';

export interface TripDraft {
  /** Null stands for wherever the rider is. */
  pickup: Stop | null;
  dropoff: Stop | null;
  vehicleType: VehicleType;
  /** Null, or one that is no longer offered, means the first option of that vehicle type. */
  optionId: string | null;
  /** The rider's last pick. While it is null the wallet's default applies, and a new default clears it. */
  payment: PaymentChoice | null;
  /** For the driver of the next booking. */
  note: string;
  /** The key of a booking whose answer never came. */
  bookingKey: string | null;
}

export const useTripDraft = create<TripDraft>(() => ({
  pickup: null,
  dropoff: null,
  vehicleType: 'bike',
  optionId: null,
  payment: null,
  note: '',
  bookingKey: null,
}));

export function setTripEnd(end: TripEnd, stop: Stop | null): void {
  useTripDraft.setState({ [end]: stop && toStop(stop) });
}

/** Copies an earlier ride's stops and vehicle into the draft. */
export function draftFromRide({ pickup, dropoff, vehicleType, optionId }: Ride): void {
  useTripDraft.setState({ pickup, dropoff, vehicleType, optionId });
}
