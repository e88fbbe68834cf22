import { isActive, isRefusal, type PaymentChoice, type Ride } from '@ride/contract';
import { randomUUID } from 'expo-crypto';

import { applyRide } from '@/stores/live';
import { useTripDraft } from '@/stores/trip-draft';
import { isFinalRefusal } from '@/utils/final-refusal';

import { api } from './api';
import { resync } from './live-sync';

export interface BookingOrder {
  quoteId: string;
  optionId: string;
  payment: PaymentChoice;
}

/** The key is kept on the device until the server has answered, so a lost reply never books twice. */
export async function placeBooking(order: BookingOrder): Promise<Ride> {
  const unanswered = useTripDraft.getState().bookingKey;
  const key = unanswered ?? randomUUID();
  useTripDraft.setState({ bookingKey: key });
  const ride = await api
    .bookRide({ ...order, key, note: useTripDraft.getState().note })
    .catch(async (error: unknown) => {
      // The unanswered booking went through, with other details.
      if (isRefusal(error, 'key_reused')) return (await api.getSnapshot()).ride;
      if (isFinalRefusal(error)) useTripDraft.setState({ bookingKey: null });
      // The app is behind: a ride was booked on another device.
      if (isRefusal(error, 'ride_active')) void resync();
      throw error;
    });
  useTripDraft.setState({ bookingKey: null });
  // The old key's ride has come and gone, so this tap asks for a new one.
  if (!ride || (unanswered && !isActive(ride.status))) return placeBooking(order);
  useTripDraft.setState({ note: '' });
  applyRide(ride);
  return ride;
}
