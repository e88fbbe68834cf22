import type { DeviceStorage } from './device-storage';

/** Kept per tab, so that one browser can be rider and driver at once. */
export const deviceStorage: DeviceStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};
