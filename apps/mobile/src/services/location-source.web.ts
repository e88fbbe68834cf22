import type { LocationPermission, LocationSource } from './location-source';

// Not expo-location: its web watcher files fixes under the browser's watch id, so a restarted watch goes silent.

const permissionByState = { granted: 'granted', denied: 'denied', prompt: 'unasked' } as const;

function requestBrowserPermission(): Promise<LocationPermission> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      { maximumAge: 5000, timeout: 5000 },
    ),
  );
}

export const locationSource: LocationSource = {
  repeatsWhenStill: true,
  async permission(prompt) {
    const permission = permissionByState[(await navigator.permissions.query({ name: 'geolocation' })).state];
    return permission === 'unasked' && prompt ? requestBrowserPermission() : permission;
  },
  watch(onReading, onFailure) {
    const id = navigator.geolocation.watchPosition(onReading, onFailure, {
      enableHighAccuracy: true,
      maximumAge: 5000,
    });
    return () => navigator.geolocation.clearWatch(id);
  },
};
