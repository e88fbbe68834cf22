import { randomUUID } from 'node:crypto';
import type { City } from '@ride/city';
import type { LiveLink } from '@ride/client';
import {
  decodeLine,
  type LatLng,
  MeasuredLine,
  type Offer,
  type PaymentChoice,
  type Ride,
  shifted,
  type Stop,
  timing,
} from '@ride/contract';
import { testCards } from '@ride/server';
import { samplePairs } from '../cities';
import { fixAt } from '../fix-at';
import type { Tour, TourUser } from './tour';

const USUAL_TRIP_M = 1500;
const PINGS_PER_TRIP = 5;
const USUAL_FIXES = 20;

const trips = new WeakMap<Tour, { pickup: Stop; dropoff: Stop }>();

export function centralStreet(city: City): LatLng {
  return decodeLine(city.route('car', city.info.centre, city.info.centre).polyline())[0];
}

/** From the centre, and as near to the tour's length as the city allows. */
export function tripOf(tour: Tour): { pickup: Stop; dropoff: Stop } {
  const known = trips.get(tour);
  if (known) return known;
  const from = centralStreet(tour.city);
  const miss = (to: LatLng): number =>
    Math.abs((tour.city.table('car', [from], to)[0]?.distanceM ?? Infinity) - USUAL_TRIP_M * tour.scale);
  const [to] = samplePairs(tour.city, 60)
    .flatMap((pair) => [pair.from, pair.to])
    .sort((a, b) => miss(a) - miss(b));
  const [pickup, dropoff] = [from, to].map((point) => ({ ...point, address: tour.city.reverse(point).name }));
  trips.set(tour, { pickup, dropoff });
  return { pickup, dropoff };
}

export async function addCard(tour: Tour, rider: TourUser): Promise<string> {
  const { setupId, url } = await rider.call('startCardSetup', { returnTo: 'web' });
  const body = new URLSearchParams({ number: testCards[0].number });
  await fetch(tour.url + new URL(url).pathname, { method: 'POST', body, redirect: 'manual' });
  return (await rider.call('finishCardSetup', { setupId })).addedCardId ?? '';
}

/** A new rider and a new driver, who waits at the pickup. */
export class RideScene {
  ride!: Ride;

  private constructor(
    private readonly tour: Tour,
    readonly rider: TourUser,
    readonly driver: TourUser,
    readonly driverLink: LiveLink,
  ) {}

  static async play<Result>(tour: Tour, act: (scene: RideScene) => Promise<Result>): Promise<Result> {
    const [rider, driver] = [await tour.user('rider'), await tour.user('approved')];
    const links = [await driver.connect(), await rider.connect()];
    try {
      await driver.call('goOnline', { fix: fixAt(tripOf(tour).pickup) });
      const result = await act(new RideScene(tour, rider, driver, links[0]));
      await driver.call('goOffline', {});
      return result;
    } finally {
      for (const link of links) link.close();
    }
  }

  get id(): { rideId: string } {
    return { rideId: this.ride.id };
  }

  tap(): { rideId: string; key: string } {
    return { ...this.id, key: randomUUID() };
  }

  /** Times either the call or the offer that follows from it. */
  async book(method: PaymentChoice['method'], timed: 'call' | 'offer' = 'offer'): Promise<Offer> {
    const { tour, rider, driver } = this;
    const payment = method === 'cash' ? { method } : { method, cardId: await addCard(tour, rider) };
    const { id: quoteId } = await rider.call('createQuote', tripOf(tour), 'trip length*');
    const booking = { quoteId, vehicleType: 'car', payment, key: randomUUID() } as const;
    if (timed === 'offer')
      return driver.hears('offer', async () => (this.ride = await rider.api.bookRide(booking)));
    this.ride = await rider.call('bookRide', booking, method);
    await tour.server.skip(0);
    const { offer } = await driver.api.getSnapshot();
    if (!offer) throw new Error('The driver at the pickup got no offer.');
    return offer;
  }

  async bookAndArrive(
    method: PaymentChoice['method'],
  ): Promise<{ rideId: string; key: string; pin: string }> {
    await this.driver.call('acceptOffer', { offerId: (await this.book(method, 'call')).id });
    await this.driver.call('markArrived', this.tap());
    return { ...this.tap(), pin: (await this.rider.call('getRide', this.id)).pin ?? '' };
  }

  /** The planned route with a few metres of noise, in five minutes times the tour's scale. */
  async drive(): Promise<void> {
    const { tour, driver, driverLink } = this;
    const line = MeasuredLine.fromPolyline(this.ride.planned.polyline);
    const count = USUAL_FIXES * tour.scale;
    for (let ping = 0; ping < PINGS_PER_TRIP; ping++) {
      const fixes = Array.from({ length: count }, (_, index) => {
        const step = ping * count + index + 1;
        const point = line.pointAt((line.lengthM * step) / (count * PINGS_PER_TRIP));
        const noisy = shifted(point, 6 * Math.sin(step / 3), 6 * Math.cos(step / 5));
        return fixAt(noisy, { accuracyM: 8, ageMs: (count - 1 - index) * timing.tripPingMs });
      });
      await tour.server.skip(count * timing.tripPingMs);
      if (ping % 2 === 0) await tour.time('event ping: fixes*', () => driverLink.ping({ fixes }));
      else await driver.call('sendPing', { fixes }, 'fixes*');
    }
    await tour.server.skip(timing.tripPingMs);
  }

  async complete(): Promise<void> {
    await this.drive();
    await this.driver.call('completeTrip', this.tap(), 'trip length*');
    await this.tour.server.skip(0);
    for (const side of [this.rider, this.driver]) {
      await side.call('rateRide', { ...this.id, stars: 5, comment: 'Friendly and on time.' });
    }
  }

  /** Leaves a fee, a flag in each queue and a safety report. */
  async cancelOnTheWay(): Promise<void> {
    await this.driver.call('startTrip', await this.bookAndArrive('cash'));
    await this.drive();
    await this.rider.call('cancelRide', { ...this.tap(), reason: 'driver_mismatch' }, 'trip length*');
  }
}
