import * as Location from 'expo-location';

export type LocationPermission = 'unasked' | 'granted' | 'denied';

export interface Reading {
  coords: {
    latitude: number;
    longitude: number;
    heading: number | null;
    accuracy: number | null;
    speed: number | null;
  };
  timestamp: number;
}

export interface LocationSource {
  /** While its user stands still it is silent, and answers a new watch with its last fix and that fix's time. */
  repeatsWhenStill: boolean;
  permission(prompt: boolean): Promise<LocationPermission>;
  /** Returns a function that stops watching. */
  watch(onReading: (reading: Reading) => void, onFailure: () => void): () => void;
}

const options = { accuracy: Location.Accuracy.High, timeInterval: 1000, distanceInterval: 0 };

/** Android offers to switch location services on at each start of a watch. After a refusal, don't ask again. */
let mayShowUserSettingsDialog = true;

export const locationSource: LocationSource = {
  repeatsWhenStill: false,
  async permission(prompt) {
    const { granted, status, android, ios } = await (prompt
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    // An approximate position is kilometres off, which is no good for a pickup or a fare.
    if (granted) return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'denied' : 'granted';
    return status === Location.PermissionStatus.UNDETERMINED ? 'unasked' : 'denied';
  },
  watch(onReading, onFailure) {
    const start = (): Promise<Location.LocationSubscription> =>
      Location.watchPositionAsync({ ...options, mayShowUserSettingsDialog }, onReading, onFailure);
    const subscription = start()
      .catch(() => {
        // Refusing the dialog rejects the watch, although GPS alone may still work.
        mayShowUserSettingsDialog = false;
        onFailure();
        return start();
      })
      .catch(onFailure);
    return () => void subscription.then((started) => started?.remove());
  },
};
