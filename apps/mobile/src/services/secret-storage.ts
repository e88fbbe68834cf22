import * as SecureStore from 'expo-secure-store';

import type { DeviceStorage } from './device-storage';

// A driver's pings go out while the phone is locked in its holder.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secretStorage: DeviceStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
