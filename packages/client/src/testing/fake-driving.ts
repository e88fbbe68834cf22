import {
  afterAccept,
  assertMayGoOnline,
  licenceState,
  Refusal,
  timing,
  unservedAreas,
  type DriverProfile,
  type Fix,
} from '@ride/contract';
import { makeOffers, withdrawOffer } from './fake-dispatch';
import { changeRide, relayPosition, snapshotOf, viewOf } from './fake-ride-views';
import { found, type FakeHandlers, type FakeState, type FakeUser } from './fake-state';

export function changeDriver(
  state: FakeState,
  user: FakeUser,
  change: Partial<DriverProfile>,
): DriverProfile {
  user.driver = { ...found(user.driver), ...change };
  state.emit(user.account.id, 'driver.profile', user.driver);
  const offered = state.offerTo(user.account.id);
  if (offered && !user.driver.online) withdrawOffer(state, offered, 'expired');
  makeOffers(state);
  return user.driver;
}

function hear(state: FakeState, user: FakeUser, fixes: Fix[]): void {
  const now = state.clock.now();
  user.lastPingAt = now;
  state.clock.after(timing.autoOfflineMs, () => {
    if (user.lastPingAt === now && user.driver?.online)
      changeDriver(state, user, { online: false, offlineReason: 'silence' });
  });
  const fix = fixes.at(-1);
  if (!fix) return;
  user.position = {
    lat: fix.lat,
    lng: fix.lng,
    heading: fix.heading ?? user.position?.heading ?? 0,
    at: now - fix.ageMs,
  };
  const held = state.activeRideOf(user.account.id);
  if (held?.driverId !== user.account.id) return;
  if (held.ride.status === 'in_progress') held.track.push(...fixes);
  relayPosition(state, held);
}

export const fakeDriving: FakeHandlers<
  | 'getDriverProfile'
  | 'setVehicleColour'
  | 'listUnservedAreas'
  | 'applyToDrive'
  | 'takeOptions'
  | 'goOnline'
  | 'goOffline'
  | 'sendPing'
  | 'acceptOffer'
  | 'declineOffer'
> = {
  getDriverProfile: (_state, _, { driver }) => ({ profile: driver }),

  takeOptions(state, { optionIds }, user) {
    const { allowedOptionIds } = found(user.driver);
    if (optionIds.some((id) => !allowedOptionIds.includes(id))) throw Refusal.ofField('optionIds', 'invalid');
    return changeDriver(state, user, {
      takenOptionIds: allowedOptionIds.filter((id) => optionIds.includes(id)),
    });
  },

  applyToDrive(state, application, user) {
    if (!user.account.name) throw new Refusal('profile_incomplete');
    if (user.driver?.status === 'suspended') throw new Refusal('driver_suspended');
    if (state.activeRideOf(user.account.id)) throw new Refusal('ride_active');
    user.driver = {
      ...application,
      colour: application.colour ?? null,
      allowedOptionIds: [application.vehicleType],
      takenOptionIds: [application.vehicleType],
      licenceExpiresOn: user.driver?.licenceExpiresOn ?? null,
      status: 'pending',
      rejectReason: null,
      online: false,
      offlineReason: null,
      appliedAt: state.clock.now(),
    };
    return changeDriver(state, user, {});
  },

  setVehicleColour(state, { colour }, user) {
    if (!user.driver) throw new Refusal('not_a_driver');
    return changeDriver(state, user, { colour });
  },

  listUnservedAreas(state, _, { driver }) {
    assertMayGoOnline(driver?.status);
    const unserved = [...state.rides.values()].filter(
      ({ ride }) =>
        ride.status === 'no_driver' &&
        ride.vehicleType === driver?.vehicleType &&
        ride.requestedAt > state.clock.now() - timing.unservedMs,
    );
    return { areas: unservedAreas(unserved.map(({ riderId, ride }) => ({ ...ride.pickup, riderId }))) };
  },

  goOnline(state, { fix }, user) {
    assertMayGoOnline(user.driver?.status);
    const today = new Date(state.clock.now()).toISOString().slice(0, 10);
    if (licenceState(user.driver?.licenceExpiresOn ?? null, today) === 'expired')
      throw new Refusal('licence_expired');
    hear(state, user, [fix]);
    return changeDriver(state, user, { online: true, offlineReason: null });
  },

  goOffline(state, _, user) {
    if (!user.driver) throw new Refusal('not_a_driver');
    return changeDriver(state, user, { online: false, offlineReason: null });
  },

  sendPing(state, { fixes, known }, user) {
    hear(state, user, fixes);
    makeOffers(state);
    const { serverTime, offer, ride } = snapshotOf(state, user);
    const reply = { serverTime, offer, ride, online: user.driver?.online ?? false };
    const isUnchanged = ride && ride.id === known?.rideId && ride.version === known.version;
    return isUnchanged ? { ...reply, ride: null, rideUnchanged: true } : reply;
  },

  acceptOffer(state, { offerId }, { account, driver }) {
    const held = state.offerTo(account.id);
    if (held?.offer?.card.id !== offerId) throw new Refusal('offer_gone');
    const change = afterAccept(held.ride, state.clock.now(), held.offer.card.toPickup.durationS);
    const { make, plate, colour, photos } = found(driver);
    const trips = state
      .ridesOf(account.id)
      .filter(({ driverId, ride }) => driverId === account.id && ride.status === 'completed').length;
    withdrawOffer(state, held, 'answered');
    held.driverId = account.id;
    changeRide(state, held, {
      ...change,
      driver: {
        name: account.name ?? '',
        ratingAvg: account.ratingAvg,
        photoId: photos.selfie,
        make,
        plate,
        colour,
        trips,
      },
    });
    return viewOf(state, held, account.id);
  },

  declineOffer(state, { offerId }, { account }) {
    const held = state.offerTo(account.id);
    if (held?.offer?.card.id === offerId) withdrawOffer(state, held, 'answered');
    makeOffers(state);
    return {};
  },
};
