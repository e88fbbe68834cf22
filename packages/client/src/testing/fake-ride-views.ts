import { hasDriver, isActive, legOf, splitFare, type Offer, type Ride, type Snapshot } from '@ride/contract';
import { straightRoad } from './fake-roads';
import { found, type FakeRide, type FakeState, type FakeUser } from './fake-state';

export function fareShares({ ride, commissionBp }: FakeRide): { commission: number; payout: number } {
  return splitFare(
    ride.finalFare ?? (ride.status === 'cancelled' ? ride.cancelCharge : ride.estimate.total),
    commissionBp,
  );
}

export function viewOf(state: FakeState, held: FakeRide, userId: string): Ride {
  const shareUrl = held.sharedBy.get(userId) ?? null;
  const shared = shareUrl !== null && isActive(held.ride.status);
  const ride = { ...held.ride, serverTime: state.clock.now(), shared, shareUrl };
  if (userId === held.riderId) {
    return { ...ride, pin: ride.status === 'matched' || ride.status === 'driver_arrived' ? ride.pin : null };
  }
  if (userId !== held.driverId) return found(held.formerViews.get(userId));
  return {
    ...ride,
    viewer: 'driver',
    pin: null,
    card: null,
    note: hasDriver(ride.status) ? ride.note : null,
    payout: fareShares(held).payout,
  };
}

/** Changes a ride and tells both sides. */
export function changeRide(state: FakeState, held: FakeRide, change: Partial<Ride>): void {
  held.ride = { ...held.ride, ...change, version: held.ride.version + 1 };
  for (const userId of sidesOf(held)) state.emit(userId, 'ride.status', viewOf(state, held, userId));
  const staysOnLeg = change.status === 'driver_arrived';
  if ((change.status && !staysOnLeg) || change.dropoff) planLeg(state, held);
}

function sidesOf({ riderId, driverId }: FakeRide): string[] {
  return driverId ? [riderId, driverId] : [riderId];
}

function planLeg(state: FakeState, held: FakeRide): void {
  const { ride, driverId } = held;
  const from = driverId && hasDriver(ride.status) ? state.user(driverId).position : null;
  held.route = held.location = null;
  if (!from) return;
  const leg = legOf(ride.status);
  held.route = { rideId: ride.id, leg, ...straightRoad(from, ride[leg]) };
  for (const userId of sidesOf(held)) state.emit(userId, 'ride.route', held.route);
  relayPosition(state, held);
}

export function relayPosition(state: FakeState, held: FakeRide): void {
  const position = held.driverId && state.user(held.driverId).position;
  if (!position || !held.route) return;
  const rest = straightRoad(position, held.ride[held.route.leg]);
  held.location = { rideId: held.ride.id, ...position, etaS: rest.durationS, remainingM: rest.distanceM };
  state.emit(held.riderId, 'driver.location', held.location);
}

export function snapshotOf(state: FakeState, { account, driver }: FakeUser): Snapshot {
  const serverTime = state.clock.now();
  const held = state.activeRideOf(account.id);
  const card: Offer | undefined = state.offerTo(account.id)?.offer?.card;
  return {
    serverTime,
    ride: held ? viewOf(state, held, account.id) : null,
    route: held?.route ?? null,
    location: held?.location ?? null,
    offer: card ? { ...card, serverTime } : null,
    driverProfile: driver,
  };
}
