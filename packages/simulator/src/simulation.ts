import type { RideApi } from '@ride/client';
import { timing, type VehicleType } from '@ride/contract';
import { SimulatedDriver } from './simulated-driver';
import { SimulatedRider } from './simulated-rider';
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
  /** One person's turn failed. They try again on the next. */
  onError(error: unknown): void;
}

/** Simulated drivers and riders. It has no timer: call `takeTurn` every `TURN_MS`, one call at a time. */
export class Simulation {
  private readonly drivers: SimulatedDriver[];
  private readonly riders: SimulatedRider[];
  private requestsDue = new Map<string, number>();
  private readonly served = new Set<string>();

  constructor(private readonly options: SimulationOptions) {
    const { town } = options;
    const isSimulated = (rideId: string): boolean => this.riders.some((rider) => rider.rideId === rideId);
    this.riders = options.riders.map((api) => new SimulatedRider(api, town));
    this.drivers = options.drivers.map(
      ({ api, vehicleType }) => new SimulatedDriver(api, vehicleType, town, isSimulated),
    );
  }

  async takeTurn(): Promise<void> {
    // Riders go first, so that drivers know which requests to leave alone.
    for (const people of [this.riders, this.drivers])
      await Promise.all(people.map((person) => person.takeTurn().catch(this.options.onError)));
    await this.sendRequests();
  }

  private async sendRequests(): Promise<void> {
    const { town, onError } = this.options;
    const now = town.now();
    const dueBefore = this.requestsDue;
    this.requestsDue = new Map();
    for (const person of town.waitingDrivers()) {
      const waitMs = this.served.has(person.id) ? NEXT_REQUEST_MS : FIRST_REQUEST_MS;
      const dueAt = dueBefore.get(person.id) ?? now + waitMs;
      this.requestsDue.set(person.id, dueAt);
      if (now < dueAt) continue;
      // A request that they let go would otherwise search for two minutes, and keep them waiting.
      const passedOver = this.riders.find((rider) => !rider.isFree && rider.bookedFor === person.id);
      await passedOver?.giveUpSearch().catch(onError);
      const free = this.riders.filter((rider) => rider.isFree);
      if (free.length === 0) continue;
      this.served.add(person.id);
      this.requestsDue.delete(person.id);
      await free[Math.floor(town.random() * free.length)].bookBeside(person).catch(onError);
    }
  }
}
