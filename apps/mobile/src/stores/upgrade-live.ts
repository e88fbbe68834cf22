import { type DriverProfile, type Ride, standardOptions } from '@ride/contract';

interface StoredLive {
  ride?: Ride | null;
  driverProfile?: DriverProfile | null;
}

function upgradeRide(ride: Ride): Ride {
  const { optionId, names, drawing } = standardOptions[ride.vehicleType];
  const added: Partial<Ride> = {
    optionId,
    option: { names, drawing },
    note: null,
    messageRevision: 0,
    shareUrl: null,
    cashCollected: null,
    heldFare: 0,
    noShow: null,
  };
  const addedToDriver: Partial<Ride['driver']> = { colour: null, trips: null };
  return { ...added, ...ride, driver: ride.driver && { ...addedToDriver, ...ride.driver } };
}

function upgradeProfile(profile: DriverProfile): DriverProfile {
  const added: Partial<DriverProfile> = {
    colour: null,
    licenceExpiresOn: null,
    allowedOptionIds: [profile.vehicleType],
    takenOptionIds: [profile.vehicleType],
  };
  return { ...added, ...profile };
}

/** Gives what an earlier release kept on the phone the fields that came since, until the server is reached. */
export function upgradeLive({ ride, driverProfile, ...rest }: StoredLive): StoredLive {
  return {
    ...rest,
    ride: ride ? upgradeRide(ride) : null,
    driverProfile: driverProfile ? upgradeProfile(driverProfile) : null,
  };
}
