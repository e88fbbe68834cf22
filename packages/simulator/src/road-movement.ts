import { type Fix, legOf, type Ride, timing, type VehicleType } from '@ride/contract';
import type { Phone } from './phone';
import type { Movement } from './simulated-driver';
import { pointAround, type Town } from './town';
import { Vehicle } from './vehicle';

const CRUISE_SPEED_MPS = 8;
const CRUISE_RADIUS_M = 1500;
/** A process that was suspended must not leap ahead when it wakes. */
const LONGEST_TURN_MS = 2 * timing.tripPingMs;

/** The drop-off is part of a leg, since the rider may change it on the way. */
const legKey = (ride: Ride): string =>
  [ride.id, legOf(ride.status), ride.dropoff.lat, ride.dropoff.lng].join();

/** Follows the server's routes, and without a ride cruises around the centre or parks. */
export class RoadMovement implements Movement {
  private vehicle: Vehicle | null = null;
  private movedAt: number | null = null;
  /** The leg whose road the vehicle is on. Null while cruising. */
  private leg: string | null = null;

  constructor(
    private readonly town: Pick<Town, 'centre' | 'now' | 'random'>,
    private readonly vehicleType: VehicleType,
    private readonly rideSpeedMps: number,
    private readonly whenIdle: 'cruise' | 'park' = 'cruise',
  ) {}

  get odometerM(): number {
    return this.vehicle?.odometerM ?? 0;
  }

  async move(phone: Phone): Promise<Fix> {
    const vehicle = (this.vehicle ??= await this.findVehicle(phone));
    if (phone.activeRide) await this.joinLeg(vehicle, phone, phone.activeRide);
    else if (phone.offer || this.whenIdle === 'park') vehicle.park();
    else await this.cruise(vehicle, phone);

    const now = this.town.now();
    const seconds = Math.min(now - (this.movedAt ?? now), LONGEST_TURN_MS) / 1000;
    this.movedAt = now;
    vehicle.advance(seconds * (this.leg ? this.rideSpeedMps : CRUISE_SPEED_MPS));
    return vehicle.fix();
  }

  isAtStop(ride: Ride): boolean {
    return this.leg === legKey(ride) && !this.vehicle?.hasRoadAhead;
  }

  /** Where a ride under way was last seen, or else somewhere near the centre. */
  private async findVehicle(phone: Phone): Promise<Vehicle> {
    const { ride, location } = (await phone.call('getSnapshot', {})) ?? {};
    phone.update(ride);
    const { lat, lng } = location ?? ride?.pickup ?? pointAround(this.town, this.town.centre, 200, 1000);
    return new Vehicle({ lat, lng });
  }

  private async joinLeg(vehicle: Vehicle, phone: Phone, ride: Ride): Promise<void> {
    if (this.leg === legKey(ride)) return;
    vehicle.park();
    const { route } = (await phone.call('getSnapshot', {})) ?? {};
    if (route?.leg !== legOf(ride.status)) return;
    vehicle.follow(route.polyline);
    this.leg = legKey(ride);
  }

  private async cruise(vehicle: Vehicle, phone: Phone): Promise<void> {
    if (this.leg) vehicle.park();
    this.leg = null;
    if (vehicle.hasRoadAhead) return;
    const target = pointAround(this.town, this.town.centre, 0, CRUISE_RADIUS_M);
    const [pickup, dropoff] = [vehicle.position, target].map((point) => ({ ...point, address: 'Cruising' }));
    // There is no quote for a point in the lake. The next turn tries another.
    const quote = await phone.call('createQuote', { pickup, dropoff });
    const option = quote?.options.find(({ vehicleType }) => vehicleType === this.vehicleType);
    if (option) vehicle.follow(option.polyline);
  }
}
