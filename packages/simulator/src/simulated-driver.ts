import type { RideApi } from '@ride/client';
import { legOf, type Offer, type Ride, timing, type VehicleType } from '@ride/contract';
import { pointAround, quoteIfAny, type Town } from './town';
import { Vehicle } from './vehicle';

/** Faster than traffic, so that nobody waits long for a demo. */
const RIDE_SPEED_MPS = 25;
const CRUISE_SPEED_MPS = 8;
const CRUISE_RADIUS_M = 1500;
/** Long enough for the rider to read the plate and the PIN. */
const BOARDING_MS = 8000;
/** A process that was suspended must not leap ahead when it wakes. */
const LONGEST_TURN_MS = 2 * timing.tripPingMs;

/** Decides each turn from what the server says, so a restart or a lost reply needs no recovery. */
export class SimulatedDriver {
  private vehicle: Vehicle | null = null;
  private movedAt = 0;
  /** The ride and status whose road the vehicle is on. Null while cruising. */
  private leg: string | null = null;
  private offerSeen: string | null = null;

  constructor(
    private readonly api: RideApi,
    private readonly vehicleType: VehicleType,
    private readonly town: Town,
    private readonly leavesAlone: (rideId: string) => boolean,
  ) {}

  async takeTurn(): Promise<void> {
    const vehicle = (this.vehicle ??= await this.findVehicle());
    const now = this.town.now();
    const seconds = Math.min(now - this.movedAt, LONGEST_TURN_MS) / 1000;
    this.movedAt = now;
    vehicle.advance(seconds * (this.leg ? RIDE_SPEED_MPS : CRUISE_SPEED_MPS));

    const { online, offer, ride } = await this.api.sendPing({ fixes: [vehicle.fix()] });
    if (ride) return this.serve(vehicle, ride);
    if (offer) return this.consider(vehicle, offer);
    await this.cruise(vehicle);
    if (!online) await this.api.goOnline({ fix: vehicle.fix() });
  }

  /** Where a ride under way was last seen, or else somewhere near the centre. */
  private async findVehicle(): Promise<Vehicle> {
    const { ride, location } = await this.api.getSnapshot();
    const { lat, lng } = location ?? ride?.pickup ?? pointAround(this.town, this.town.centre, 200, 1000);
    const vehicle = new Vehicle({ lat, lng });
    if (!ride) await this.cruise(vehicle);
    return vehicle;
  }

  private async cruise(vehicle: Vehicle): Promise<void> {
    if (this.leg) vehicle.park();
    this.leg = null;
    if (vehicle.hasRoadAhead) return;
    const target = pointAround(this.town, this.town.centre, 0, CRUISE_RADIUS_M);
    const address = 'Cruising';
    const quote = await quoteIfAny(this.api, { ...vehicle.position, address }, { ...target, address });
    const option = quote?.options.find(({ vehicleType }) => vehicleType === this.vehicleType);
    if (option) vehicle.follow(option.polyline);
  }

  private async consider(vehicle: Vehicle, offer: Offer): Promise<void> {
    if (this.leavesAlone(offer.rideId)) {
      await this.api.declineOffer({ offerId: offer.id });
    } else if (this.offerSeen === offer.id) {
      await this.serve(vehicle, await this.api.acceptOffer({ offerId: offer.id }));
    } else {
      this.offerSeen = offer.id;
      vehicle.park();
    }
  }

  private async serve(vehicle: Vehicle, ride: Ride): Promise<void> {
    const tap = { rideId: ride.id, key: crypto.randomUUID() };
    if (ride.status === 'driver_arrived') {
      if (ride.serverTime - (ride.arrivedAt ?? 0) < BOARDING_MS) return;
      const pin = await this.town.hearPin(ride.id);
      if (pin) await this.serve(vehicle, await this.api.startTrip({ ...tap, pin }));
      return;
    }

    // The drop-off is part of the leg, since the rider may change it on the way.
    const leg = [ride.id, ride.status, ride.dropoff.lat, ride.dropoff.lng].join();
    if (this.leg !== leg) {
      vehicle.park();
      const { route } = await this.api.getSnapshot();
      if (route?.leg !== legOf(ride.status)) return;
      vehicle.follow(route.polyline);
      this.leg = leg;
      return;
    }
    if (vehicle.hasRoadAhead) return;

    // The road may end well short of a stop that is in a park or a pedestrian zone.
    const atStop = { ...tap, confirmed: true };
    if (ride.status === 'matched') {
      await this.api.markArrived(atStop);
    } else {
      await this.api.completeTrip(atStop);
      await this.api.rateRide({ rideId: ride.id, stars: 5 });
    }
  }
}
