import type { RideApi } from '@ride/client';
import { isActive } from '@ride/contract';
import { nameStop, pointAround, quoteIfAny, type Town, type WaitingDriver } from './town';

const TRIP_CROW_FLIES_M = [500, 900] as const;
const LONGEST_TRIP_M = 2000;
const TRIES_PER_TURN = 4;

export class SimulatedRider {
  rideId: string | null = null;
  /** The person beside whom this rider last booked. */
  bookedFor: string | null = null;
  private hasLookedBack = false;

  constructor(
    private readonly api: RideApi,
    private readonly town: Town,
  ) {}

  get isFree(): boolean {
    return this.hasLookedBack && this.rideId === null;
  }

  /** Follows the ride, also one from before a restart, and rates it at its end. */
  async takeTurn(): Promise<void> {
    if (!this.hasLookedBack) {
      this.rideId = (await this.api.getSnapshot()).ride?.id ?? null;
      this.hasLookedBack = true;
    }
    if (this.rideId === null) return;
    const { id: rideId, status } = await this.api.getRide({ rideId: this.rideId });
    if (isActive(status)) return;
    this.rideId = this.bookedFor = null;
    if (status === 'completed') await this.api.rateRide({ rideId, stars: 5 });
  }

  async giveUpSearch(): Promise<void> {
    const { rideId } = this;
    if (rideId === null || (await this.api.getRide({ rideId })).status !== 'requested') return;
    await this.api.cancelRide({ rideId, key: crypto.randomUUID() });
    this.rideId = this.bookedFor = null;
  }

  async bookBeside(driver: WaitingDriver): Promise<void> {
    const { api, town } = this;
    const { vehicleType } = driver;
    const pickup = await nameStop(api, pointAround(town, driver, 40, 90));
    for (let tries = 0; tries < TRIES_PER_TURN; tries++) {
      const dropoff = await nameStop(api, pointAround(town, pickup, ...TRIP_CROW_FLIES_M));
      const quote = await quoteIfAny(api, pickup, dropoff);
      const option = quote?.options.find((each) => each.vehicleType === vehicleType);
      if (!quote || !option || option.distanceM > LONGEST_TRIP_M) continue;

      // If the reply is lost, the next turn asks the server whether there is a ride.
      this.hasLookedBack = false;
      this.bookedFor = driver.id;
      const key = crypto.randomUUID();
      const ride = await api.bookRide({ quoteId: quote.id, vehicleType, payment: { method: 'cash' }, key });
      this.rideId = ride.id;
      this.hasLookedBack = true;
      return;
    }
  }
}
