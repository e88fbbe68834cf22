import type { RideApi } from '@ride/client';
import { timing, type VehicleType } from '@ride/contract';
import { bookBeside, demoDriver, demoRider } from './demo-people';
import { ApiPhone, type Phone } from './phone';
import type { SimulatedDriver } from './simulated-driver';
import type { SimulatedRider } from './simulated-rider';
import type { Town } from './town';

export const TURN_MS = timing.tripPingMs;

/** How long a person waits for a request: briefly at first, then long enough to read a receipt. */
const FIRST_REQUEST_MS = 3000;
const NEXT_REQUEST_MS = 12_000;

export interface SimulationOptions {
  town: Town;
  /** Each is signed in as an approved driver. */
  drivers: { api: RideApi; vehicleType: VehicleType }[];
  riders: RideApi[];
  /** A call was refused or failed. Its person tries again on their next turn. */
  onError(error: unknown): void;
}

/** The demo's drivers and riders. It has no timer: call `takeTurn` every `TURN_MS`, one call at a time. */
export class Simulation {
  private readonly drivers: SimulatedDriver[];
  private readonly riders: SimulatedRider[];
  private requestsDue = new Map<string, number>();
  /** The ride that was last booked beside each person. */
  private readonly bookedFor = new Map<string, string | undefined>();

  constructor(private readonly options: SimulationOptions) {
    const { town, onError } = options;
    const isSimulated = (rideId: string): boolean => this.phoneWith(rideId) !== undefined;
    this.riders = options.riders.map((api) => demoRider(new ApiPhone(api, onError)));
    this.drivers = options.drivers.map(({ api, vehicleType }) =>
      demoDriver(new ApiPhone(api, onError), town, vehicleType, isSimulated),
    );
  }

  async takeTurn(): Promise<void> {
    // Riders go first, so that drivers know which requests to leave alone.
    await Promise.all(this.riders.map(({ phone }) => phone.poll()));
    await Promise.all(
      [...this.riders, ...this.drivers].map((person) => person.takeTurn().catch(this.options.onError)),
    );
    await this.sendRequests();
  }

  private phoneWith(rideId: string | undefined): Phone | undefined {
    return this.riders
      .map(({ phone }) => phone)
      .find(({ activeRide }) => activeRide && activeRide.id === rideId);
  }

  private async sendRequests(): Promise<void> {
    const { town } = this.options;
    const now = town.now();
    const dueBefore = this.requestsDue;
    this.requestsDue = new Map();
    for (const person of town.waitingDrivers()) {
      const waitMs = this.bookedFor.has(person.id) ? NEXT_REQUEST_MS : FIRST_REQUEST_MS;
      const dueAt = dueBefore.get(person.id) ?? now + waitMs;
      this.requestsDue.set(person.id, dueAt);
      if (now < dueAt) continue;
      // A request that they let go would otherwise search for two minutes, and keep them waiting.
      const passedOver = this.phoneWith(this.bookedFor.get(person.id));
      if (passedOver?.ride?.status === 'requested') await passedOver.tap('cancelRide', passedOver.ride);
      const free = this.riders.filter(({ phone }) => !phone.activeRide);
      if (free.length === 0) continue;
      this.requestsDue.delete(person.id);
      const rider = free[Math.floor(town.random() * free.length)];
      await bookBeside(rider, town, person);
      this.bookedFor.set(person.id, rider.phone.activeRide?.id);
    }
  }
}
