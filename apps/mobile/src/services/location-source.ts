import * as Location from 'expo-location';

export type LocationAccess = 'unasked' | 'granted' | 'denied';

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
  access(prompt: boolean): Promise<LocationAccess>;
  /** Returns a function that stops watching. */
  watch(onReading: (reading: Reading) => void, onFailure: () => void): () => void;
}

export const locationSource: LocationSource = {
  async access(prompt) {
    const { granted, status } = await (prompt
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (granted) return 'granted';
    return status === Location.PermissionStatus.UNDETERMINED ? 'unasked' : 'denied';
  },
  watch(onReading, onFailure) {
    const options = { accuracy: Location.Accuracy.High, timeInterval: 1000, distanceInterval: 0 };
    const subscription = Location.watchPositionAsync(options, onReading, onFailure).catch(onFailure);
    return () => void subscription.then((started) => started?.remove());
  },
};
