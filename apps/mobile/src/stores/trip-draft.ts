import type { PaymentChoice, Ride, Stop, VehicleType } from '@ride/contract';
import { create } from 'zustand';

import { bareStop } from '@/utils/addresses';

export type TripEnd = 'pickup' | 'dropoff';

export interface TripDraft {
  /** Null stands for wherever the rider is. */
  pickup: Stop | null;
  dropoff: Stop | null;
  vehicleType: VehicleType;
  /** Null until the rider picks one; the wallet's default then applies. */
  payment: PaymentChoice | null;
  /** The key of a booking whose answer never came. */
  bookingKey: string | null;
}

export const useTripDraft = create<TripDraft>(() => ({
  pickup: null,
  dropoff: null,
  vehicleType: 'bike',
  payment: null,
  bookingKey: null,
}));

export function setTripEnd(end: TripEnd, stop: Stop | null): void {
  useTripDraft.setState({ [end]: stop && bareStop(stop) });
}

/** Enters an earlier ride's trip again. */
export function redraft({ pickup, dropoff, vehicleType }: Ride): void {
  useTripDraft.setState({ pickup, dropoff, vehicleType });
}
