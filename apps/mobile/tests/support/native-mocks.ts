import { AppState } from 'react-native';

import * as mockPhone from './phone';

jest.mock('@ride/client', () => ({
  ...jest.requireActual('@ride/client'),
  createApi: (options) =>
    new Proxy(
      {},
      {
        get:
          (_, name) =>
          (...input) =>
            mockPhone.phone.server.createApi(options)[name](...input),
      },
    ),
  openLiveLink: (options, listeners) => mockPhone.phone.server.openLiveLink(options, listeners),
}));

jest.mock('zustand', () => {
  const actual = jest.requireActual('zustand');
  const create = (initial) => {
    const store = actual.create(initial);
    mockPhone.stores.add(store);
    return store;
  };
  return { ...actual, create: (initial) => (initial ? create(initial) : create) };
});

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => mockPhone.phone.storage.get(key) ?? null,
  setItem: async (key, value) => void mockPhone.phone.storage.set(key, value),
  removeItem: async (key) => void mockPhone.phone.storage.delete(key),
}));

jest.mock('expo-secure-store', () => {
  const keychain = () => {
    if (mockPhone.phone.keychainLocked) throw new Error('User interaction is not allowed.');
    return mockPhone.phone.keychain;
  };
  return {
    AFTER_FIRST_UNLOCK: 'after-first-unlock',
    getItemAsync: async (key) => keychain().get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void keychain().set(key, value)),
    deleteItemAsync: async (key) => void keychain().delete(key),
  };
});

jest.mock('expo-location', () => {
  const permission = async () => {
    const status = mockPhone.phone.locationAccess;
    return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
  };
  return {
    Accuracy: { Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 },
    ActivityType: { Other: 1, AutomotiveNavigation: 2 },
    PermissionStatus: { GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' },
    getForegroundPermissionsAsync: jest.fn(permission),
    requestForegroundPermissionsAsync: jest.fn(permission),
    hasStartedLocationUpdatesAsync: jest.fn(async () => mockPhone.phone.locationTask !== null),
    startLocationUpdatesAsync: jest.fn(async (_task, options) => {
      if (mockPhone.phone.locationAccess !== 'granted') throw new Error('Not authorized');
      mockPhone.phone.locationTask = options;
    }),
    stopLocationUpdatesAsync: jest.fn(async () => void (mockPhone.phone.locationTask = null)),
    watchPositionAsync: jest.fn(async (_options, listener) => {
      if (mockPhone.phone.position) listener(mockPhone.reading(mockPhone.phone.position));
      return mockPhone.listen('position', listener);
    }),
  };
});

jest.mock('@react-native-community/netinfo', () => ({
  configure: () => undefined,
  addEventListener: (listener) => mockPhone.listen('network', listener).remove,
}));

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockPhone.phone.launchUrl,
  addEventListener: (_, listener) => mockPhone.listen('link', listener),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => undefined),
}));

jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

jest.mock('expo-notifications', () => {
  const permission = async () => {
    const granted = mockPhone.phone.notificationsAllowed;
    return { granted, status: granted ? 'granted' : 'denied' };
  };
  return {
    AndroidImportance: { MAX: 7 },
    SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => null),
    deleteNotificationChannelAsync: jest.fn(async () => undefined),
    getPermissionsAsync: permission,
    requestPermissionsAsync: permission,
    scheduleNotificationAsync: jest.fn(async ({ identifier, content, trigger }) => {
      const { scheduled, notifications } = mockPhone.phone;
      if (trigger.seconds) scheduled.set(identifier, { content, at: Date.now() + trigger.seconds * 1000 });
      else notifications.push(content);
      return identifier;
    }),
    cancelScheduledNotificationAsync: async (identifier) => void mockPhone.phone.scheduled.delete(identifier),
    dismissNotificationAsync: jest.fn(async () => undefined),
    addNotificationResponseReceivedListener: (listener) => mockPhone.listen('notificationTap', listener),
  };
});

jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => undefined,
  createAudioPlayer: () => ({
    play: () => void (mockPhone.phone.ringing = true),
    pause: () => void (mockPhone.phone.ringing = false),
    release: () => undefined,
  }),
}));

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: function (_folder, name) {
    const { files, uploads } = mockPhone.phone;
    return {
      write: (text) => void files.set(name, text),
      delete: () => void files.delete(name),
      upload: (url, { headers, signal }) =>
        new Promise<void>((resolve) => {
          const finish = () => (uploads.delete(upload), resolve());
          const upload = { url, headers, body: files.get(name)!, finish };
          uploads.add(upload);
          signal.addEventListener('abort', finish);
          if (signal.aborted) finish();
        }),
    };
  },
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
  impactAsync: jest.fn(async () => undefined),
}));

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn(async () => ({ type: 'dismiss' })) }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-localization', () => ({
  useLocales: () => mockPhone.phone.language,
  getLocales() {
    const [languageCode, regionCode = null] = mockPhone.phone.language.split('-');
    return [{ languageCode, regionCode }];
  },
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-image', () => ({ Image: 'Image' }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: async () => true, hide: () => undefined }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: async () => undefined }));
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  captureException: jest.fn(),
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  mockPhone.resetPhone();
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => mockPhone.listen('appState', listener);
  global.fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
});
