import { FakeServer, fakePlaces } from '@ride/client/testing';

type Listener = (value: never) => void;

function freshPhone() {
  // The server's clock runs on the monotonic one, so `jest.setSystemTime` moves only the phone's.
  const epoch = Date.now() - performance.now();
  return {
    server: new FakeServer({
      now: () => Math.round(epoch + performance.now()),
      after: (ms, run) => setTimeout(run, ms),
    }),
    // Most tests are of a driver who has been online before.
    storage: new Map<string, string>([['location-disclosure', 'accepted']]),
    keychain: new Map<string, string>(),
    keychainLocked: false,
    language: 'en',
    locationAccess: 'granted' as 'granted' | 'denied' | 'undetermined',
    /** Null for a source that starts and then sends nothing. */
    position: fakePlaces.station as { lat: number; lng: number; heading?: number } | null,
    notificationsAllowed: true,
    /** The options that the location task runs with, which outlive the app. */
    locationTask: null as { timeInterval: number } | null,
    /** Every notification raised, and those that the system holds for later, by identifier. */
    notifications: [] as { title: string; body?: string }[],
    scheduled: new Map<string, { content: { title: string; body?: string }; at: number }>(),
    /** The app's files by name, and the uploads that the system is carrying for it. */
    files: new Map<string, string>(),
    uploads: new Set<{ url: string; body: string; headers: Record<string, string>; finish(): void }>(),
    ringing: false,
    launchUrl: null as string | null,
    listeners: {
      position: new Set<Listener>(),
      network: new Set<Listener>(),
      link: new Set<Listener>(),
      notificationTap: new Set<Listener>(),
      appState: new Set<Listener>(),
    },
  };
}

/** The state of the pretended phone, and the server that it talks to. Both are new for each test. */
export const phone = freshPhone();

export function resetPhone() {
  Object.assign(phone, freshPhone());
}

export function listen(kind: keyof typeof phone.listeners, listener: Listener) {
  const listeners = phone.listeners[kind];
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

export function emit(kind: keyof typeof phone.listeners, value: unknown) {
  for (const listener of [...phone.listeners[kind]]) listener(value as never);
}

export function reading({ lat, lng, heading = 0 }: NonNullable<typeof phone.position>) {
  return { coords: { latitude: lat, longitude: lng, heading, accuracy: 5, speed: 0 }, timestamp: Date.now() };
}

/** Every zustand store, so that a restart can empty them as the end of a process would. */
export const stores = new Set<{
  setState(state: unknown, replace: true): void;
  getInitialState(): unknown;
}>();
