import { isSameName, profileSchemaFor, Refusal } from '@ride/contract';
import { changeDriver } from './fake-driving';
import { found, type FakeHandlers, type FakeState, type FakeUser } from './fake-state';

function hideRidesTo(state: FakeState, user: FakeUser, address: string | undefined): void {
  for (const { ride } of state.ridesOf(user.account.id))
    if (ride.dropoff.address === address) user.hiddenRides.push(ride.id);
}

export const fakeAccount: FakeHandlers<
  | 'getAccount'
  | 'saveProfile'
  | 'setMode'
  | 'deleteAccount'
  | 'listPlaces'
  | 'addPlace'
  | 'renamePlace'
  | 'deletePlace'
  | 'removeRecentPlace'
> = {
  getAccount: (_state, _, { account }) => account,
  saveProfile(state, typed, user) {
    const { account, driver } = user;
    const profile = profileSchemaFor(state.city.country).safeParse(typed);
    if (!profile.success) throw Refusal.ofIssues(profile.error.issues);
    if (driver && driver.status !== 'rejected' && !isSameName(account.name ?? '', profile.data.name)) {
      if (driver.status === 'suspended') throw new Refusal('driver_suspended');
      if (state.activeRideOf(account.id)?.driverId === account.id) throw new Refusal('ride_active');
      changeDriver(state, user, { status: 'pending', online: false, offlineReason: null });
    }
    return Object.assign(account, profile.data);
  },
  setMode(state, { mode }, user) {
    if (mode === 'rider' && user.driver?.online)
      changeDriver(state, user, { online: false, offlineReason: null });
    return Object.assign(user.account, { activeMode: mode });
  },
  deleteAccount(state, _, { account }) {
    if (state.activeRideOf(account.id)) throw new Refusal('ride_active');
    state.users.delete(account.id);
    return {};
  },

  listPlaces(state, _, { account, places, hiddenRides }) {
    const taken = state
      .ridesOf(account.id)
      .filter(
        ({ riderId, final, ride }) => riderId === account.id && final && !hiddenRides.includes(ride.id),
      );
    return {
      saved: places,
      recent: [...new Map(taken.map(({ ride }) => [ride.dropoff.address, ride.dropoff])).values()],
    };
  },
  addPlace(state, place, { places }) {
    const saved = { ...place, id: state.newId('place') };
    places.push(saved);
    return saved;
  },
  renamePlace: (_state, { placeId, label }, { places }) =>
    Object.assign(found(places.find(({ id }) => id === placeId)), { label }),
  removeRecentPlace(state, { address }, user) {
    hideRidesTo(state, user, address);
    return {};
  },
  deletePlace(state, { placeId }, user) {
    hideRidesTo(state, user, user.places.find(({ id }) => id === placeId)?.address);
    user.places = user.places.filter(({ id }) => id !== placeId);
    return {};
  },
};
