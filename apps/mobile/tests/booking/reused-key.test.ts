import { fakePlaces } from '@ride/client/testing';
import { Refusal, stopAt } from '@ride/contract';

import { placeBooking } from '@/services/booking';
import { useTripDraft } from '@/stores/trip-draft';

import { launchApp, meanwhile, phone } from '../support/app';

test('a booking whose unanswered key belongs to another trip is sent again under a new one', async () => {
  const { server } = phone;
  const rider = server.addUser();
  await launchApp(rider);
  const trip = { pickup: stopAt(fakePlaces.station), dropoff: stopAt(fakePlaces.mall) };
  const { id: quoteId } = await rider.api.createQuote(trip);
  server.interceptNext('bookRide', () => Promise.reject(new Refusal('key_reused')));

  await meanwhile(async () => {
    useTripDraft.setState({ bookingKey: 'an-unanswered-key' });
    await placeBooking({ quoteId, optionId: 'car', payment: { method: 'cash' } });
  });
  expect((await rider.api.listTrips({})).items).toHaveLength(1);
  expect(useTripDraft.getState().bookingKey).toBeNull();
});
