import type { DeviceStorage } from './device-storage';

/** A real service marks its page. In the demo and in development each tab is a person of its own. */
export const tabsShareSession = document.querySelector('meta[name="session"][content="shared"]') !== null;

const storage = tabsShareSession ? localStorage : sessionStorage;

// A tab that was open on release 0.2.0 holds its sign-in, and any unsent taps, by itself.
if (tabsShareSession && sessionStorage.getItem('tokens')) {
  localStorage.removeItem('session');
  for (const [key, value] of Object.entries(sessionStorage)) localStorage.setItem(key, value);
  sessionStorage.clear();
}

export const deviceStorage: DeviceStorage = {
  getItem: async (key) => storage.getItem(key),
  setItem: async (key, value) => storage.setItem(key, value),
  removeItem: async (key) => storage.removeItem(key),
};
