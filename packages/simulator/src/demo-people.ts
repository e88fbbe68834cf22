import { type LatLng, type Ride, type Stop, stopAt, type VehicleType } from '@ride/contract';
import type { Phone } from './phone';
import { RoadMovement } from './road-movement';
import { SimulatedDriver } from './simulated-driver';
import { SimulatedRider, type TripPlan } from './simulated-rider';
import { pointAround, type Town, type WaitingDriver } from './town';

/** Faster than traffic, so that nobody waits long for a demo. */
const RIDE_SPEED_MPS = 25;
/** Long enough for the rider to read the plate and the PIN. */
const BOARDING_MS = 8000;
const TRIP_CROW_FLIES_M = [500, 900] as const;
const LONGEST_TRIP_M = 2000;
const TRIES_PER_TURN = 4;

async function giveFiveStars(ride: Ride, phone: Phone): Promise<void> {
  if (ride.status === 'completed') await phone.call('rateRide', { rideId: ride.id, stars: 5 });
}

export function demoDriver(
  phone: Phone,
  town: Town,
  vehicleType: VehicleType,
  leavesAlone: (rideId: string) => boolean,
): SimulatedDriver {
  let offerSeen: string | null = null;
  return new SimulatedDriver(phone, town, new RoadMovement(town, vehicleType, RIDE_SPEED_MPS), {
    answer({ id, rideId }) {
      if (leavesAlone(rideId)) return 'decline';
      const hasThoughtItOver = offerSeen === id;
      offerSeen = id;
      return hasThoughtItOver ? 'accept' : 'wait';
    },
    waits: ({ status, arrivedAt }) =>
      status === 'driver_arrived' && town.now() - (arrivedAt ?? 0) < BOARDING_MS,
    afterTrip: giveFiveStars,
  });
}

export function demoRider(phone: Phone): SimulatedRider {
  return new SimulatedRider(phone, { afterRide: giveFiveStars });
}

async function nameStop(phone: Phone, { lat, lng }: LatLng): Promise<Stop | undefined> {
  const named = await phone.call('namePoint', { lat, lng });
  return named && stopAt({ ...named.place, lat, lng });
}

/** Books a short trip that starts beside a person who waits for a request. */
export async function bookBeside(rider: SimulatedRider, town: Town, driver: WaitingDriver): Promise<void> {
  const choose: TripPlan['choose'] = (options) =>
    options.find(
      ({ optionId, distanceM }) => driver.optionIds.includes(optionId) && distanceM <= LONGEST_TRIP_M,
    );
  const pickup = await nameStop(rider.phone, pointAround(town, driver, 40, 90));
  for (let tries = 0; pickup && tries < TRIES_PER_TURN; tries++) {
    const dropoff = await nameStop(rider.phone, pointAround(town, pickup, ...TRIP_CROW_FLIES_M));
    if (dropoff && (await rider.book({ pickup, dropoff, choose }))) return;
  }
}
