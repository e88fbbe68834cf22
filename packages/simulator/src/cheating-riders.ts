import { type Ride, timing } from '@ride/contract';
import type { CheatsTown } from './cheating-drivers';
import type { RiderBehaviour, TripPlan } from './simulated-rider';

type Cheat = Partial<RiderBehaviour>;

const MARGIN_MS = 5000;

const matchedForMs = (town: CheatsTown, { acceptedAt }: Ride): number =>
  town.now() - (acceptedAt ?? town.now());

/** The riding half of a self-booker: books in cash beside their own vehicle, and cancels once it costs the fee. */
export function selfBookingRider(town: CheatsTown, trip: () => TripPlan | null, ownPlate: string): Cheat {
  return {
    nextTrip: () => (town.isCheating() ? trip() : null),
    cancels: (ride) =>
      !town.isCheating() ||
      (ride.driver !== null && ride.driver.plate !== ownPlate) ||
      matchedForMs(town, ride) > timing.freeCancelMs + MARGIN_MS,
  };
}

/** Rides for as long as the service lets them, and leaves once it wants its money. `leave` may sign them up again. */
export function debtor(town: CheatsTown, trip: () => TripPlan | null, leave: () => void): Cheat {
  return {
    nextTrip: () => (town.isCheating() ? trip() : null),
    async afterRide(_ride, phone) {
      const wallet = await phone.call('getWallet', {});
      if (wallet?.balanceDue && town.random() < 0.2) leave();
    },
  };
}

/** One of many accounts that book together, to raise the surge and tie up drivers, and cancel while it is free. */
export function flooder(town: CheatsTown, tripOfWave: () => TripPlan | null): Cheat {
  return {
    nextTrip: () => (town.isCheating() ? tripOfWave() : null),
    cancels: (ride) => !town.isCheating() || matchedForMs(town, ride) >= timing.freeCancelMs - MARGIN_MS,
  };
}
