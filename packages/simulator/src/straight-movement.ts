import { type Fix, type LatLng, legOf, metresBetween, pointBetween, type Ride } from '@ride/contract';
import type { Phone } from './phone';
import type { Movement } from './simulated-driver';
import { GPS_ACCURACY_M } from './vehicle';

/** Goes straight from stop to stop, with no call for a route, and stands still without a ride. */
export class StraightMovement implements Movement {
  constructor(
    private position: LatLng,
    private readonly metresPerTurn: (ride: Ride) => number,
  ) {}

  async move({ activeRide: ride }: Phone): Promise<Fix> {
    if (ride) {
      const stop = ride[legOf(ride.status)];
      const share = this.metresPerTurn(ride) / metresBetween(this.position, stop);
      this.position = share < 1 ? pointBetween(this.position, stop, share) : stop;
    }
    const { lat, lng } = this.position;
    return { lat, lng, heading: null, accuracyM: GPS_ACCURACY_M, ageMs: 0 };
  }

  isAtStop(ride: Ride): boolean {
    return metresBetween(this.position, ride[legOf(ride.status)]) === 0;
  }
}
