import {
  isRefusal,
  Refusal,
  rideSchema,
  routes,
  type Ride,
  type Account,
  type DriverProfile,
  type LatLng,
  type RouteName,
  type ServerEventName,
  type ServerEventPayload,
} from '@ride/contract';
import { bindRoutes, Unreachable, type RideApi } from '../api';
import type { ConnectionOptions } from '../connection';
import type { HttpOptions } from '../http-api';
import type { LiveListeners } from '../live-link';
import { fakeAccount } from './fake-account';
import { fakeBooking } from './fake-booking';
import { fakeCity } from './fake-city';
import { changeDriver, fakeDriving } from './fake-driving';
import { fakeHistory } from './fake-history';
import { fakeMessages } from './fake-messages';
import { snapshotOf } from './fake-ride-views';
import { fakeSafety } from './fake-safety';
import { FakeState, type FakeClock, type FakeUser } from './fake-state';
import { fakeTripSteps } from './fake-trip';
import { fakeWallet } from './fake-wallet';
import { overTheWire, ScriptedSocket } from './scripted-socket';

type Handler = (state: FakeState, input: never, user: FakeUser) => unknown;
type Interceptor = (serve: () => unknown) => unknown;

/** Every route that the app calls. The operator's routes, the demo's and the public trip page are the real server's alone. */
const handlers: Partial<Record<RouteName, Handler>> = {
  ...fakeCity,
  ...fakeAccount,
  ...fakeWallet,
  ...fakeBooking,
  ...fakeTripSteps,
  ...fakeHistory,
  ...fakeDriving,
  ...fakeMessages,
  ...fakeSafety,
  signOut(state, _, user) {
    if (user.driver?.online) fakeDriving.goOffline(state, {}, user);
    return {};
  },
};

const systemClock: FakeClock = { now: () => Date.now(), after: (ms, run) => setTimeout(run, ms) };

export interface FakePerson {
  id: string;
  accessToken: string;
  user: FakeUser;
  /** Calls as this person, untouched by the network's state and by interceptors. */
  api: RideApi;
}

/** The API in memory, for the app's tests. `createApi` and `openLiveLink` stand in for the real ones. */
export class FakeServer {
  readonly state: FakeState;
  readonly sockets: ScriptedSocket[] = [];
  /** What the app has asked for, in order. */
  readonly calls: { name: RouteName | 'uploadPhoto' | 'ping'; input: unknown }[] = [];
  /** Access token to user id. Delete one to expire it. */
  readonly tokens = new Map<string, string>();
  private network: 'up' | 'down' = 'up';
  private readonly interceptors = new Map<string, Interceptor[]>();
  private readonly replies = new Map<string, unknown>();

  constructor(clock: FakeClock = systemClock) {
    this.state = new FakeState(clock, (userId, name, payload) => this.emit(userId, name, payload));
  }

  addUser(account: Partial<Account> = {}): FakePerson {
    const id = this.state.newId('user');
    const user: FakeUser = {
      ...{
        places: [],
        hiddenRides: [],
        cards: [],
        balanceDue: 0,
        driver: null,
        position: null,
        lastPingAt: 0,
      },
      account: {
        id,
        email: `${id}@example.org`,
        name: 'Mara Keller',
        phone: '+493012345678',
        emergencyContact: null,
        roles: ['rider'],
        activeMode: 'rider',
        ratingAvg: null,
        createdAt: this.state.clock.now(),
        ...account,
      },
    };
    const accessToken = `token-${id}`;
    this.state.users.set(id, user);
    this.tokens.set(accessToken, id);
    const api = this.withFiles(
      bindRoutes(async (name, input) => this.serve(name, input, id)),
      async (_, serve) => serve(),
    );
    return { id, accessToken, user, api };
  }

  /** An approved car driver unless told otherwise. With `onlineAt` they are online there, and never time out. */
  addDriver(
    options: Partial<DriverProfile> & { account?: Partial<Account>; onlineAt?: LatLng } = {},
  ): FakePerson {
    const { account, onlineAt, ...profile } = options;
    const person = this.addUser({
      name: 'Jonas Weber',
      phone: '+4915112345678',
      roles: ['rider', 'driver'],
      activeMode: 'driver',
      ...account,
    });
    const now = this.state.clock.now();
    person.user.position = onlineAt ? { lat: onlineAt.lat, lng: onlineAt.lng, heading: 0, at: now } : null;
    const allowedOptionIds = profile.allowedOptionIds ?? [profile.vehicleType ?? 'car'];
    person.user.driver = {
      allowedOptionIds,
      takenOptionIds: allowedOptionIds,
      status: 'approved',
      vehicleType: 'car',
      make: 'Toyota Corolla',
      plate: 'NB JW 42',
      colour: 'silver',
      licenceNo: 'B072RRE2I55',
      licenceExpiresOn: null,
      photos: { licence: 'photo-a', registration: 'photo-b', selfie: 'photo-c' },
      rejectReason: null,
      online: onlineAt !== undefined,
      offlineReason: null,
      appliedAt: now,
    };
    this.changeDriver(person.id, profile);
    return person;
  }

  /** What an operator would do: approve, reject or suspend. */
  changeDriver(userId: string, change: Partial<DriverProfile>): void {
    changeDriver(this.state, this.state.user(userId), change);
  }

  emit<Name extends ServerEventName>(userId: string, name: Name, payload: ServerEventPayload<Name>): void {
    for (const socket of this.sockets) if (socket.userId === userId) socket.emit(name, payload);
  }

  /** `down` fails calls at once and drops sockets, which come back with `up`. */
  setNetwork(network: 'up' | 'down'): void {
    this.network = network;
    for (const socket of this.sockets) {
      if (network === 'up') socket.reconnect();
      else socket.drop();
    }
  }

  /** Takes over the app's next call to a route: throw, delay, replace the reply, or serve it and lose the reply. */
  interceptNext(name: RouteName | 'uploadPhoto', interceptor: Interceptor): void {
    this.interceptors.set(name, [...(this.interceptors.get(name) ?? []), interceptor]);
  }

  createApi = (options: HttpOptions): RideApi => {
    const send = async (
      name: RouteName | 'uploadPhoto',
      input: unknown,
      serve: (userId: string) => unknown,
    ): Promise<unknown> => {
      this.calls.push({ name, input });
      try {
        if (this.network !== 'up') throw new Unreachable();
        const userId =
          name !== 'uploadPhoto' && routes[name].access === 'public' ? '' : await this.signIn(options);
        const intercept = this.interceptors.get(name)?.shift() ?? ((run) => run());
        const reply = await intercept(() => serve(userId));
        options.onReachable?.(true);
        return reply;
      } catch (error) {
        options.onReachable?.(!(error instanceof Unreachable));
        throw error;
      }
    };
    const calls = bindRoutes((name, input) => send(name, input, (userId) => this.serve(name, input, userId)));
    return this.withFiles(calls, (input, serve) => send('uploadPhoto', input, serve));
  };

  openLiveLink = (options: ConnectionOptions, listeners: LiveListeners): ScriptedSocket => {
    const socket = new ScriptedSocket(
      {
        signIn: async () => (this.network === 'up' ? this.signIn(options).catch(() => null) : null),
        snapshot: (userId) => snapshotOf(this.state, this.state.user(userId)),
        ping: (userId, ping) => {
          this.calls.push({ name: 'ping', input: ping });
          return { online: (this.serve('sendPing', ping, userId) as { online: boolean }).online };
        },
      },
      listeners,
    );
    this.sockets.push(socket);
    return socket;
  };

  private withFiles(
    calls: ReturnType<typeof bindRoutes>,
    send: (input: unknown, serve: () => unknown) => Promise<unknown>,
  ): RideApi {
    return {
      ...calls,
      uploadPhoto: (kind, file) =>
        send({ kind, file }, () => ({ id: this.state.newId('photo') })) as Promise<{ id: string }>,
      photoUrl: (photoId) => `https://rides.example/v1/photos/${photoId}`,
    };
  }

  private async signIn({ credentials, onSignedOut }: ConnectionOptions): Promise<string> {
    const token = (await credentials?.accessToken()) ?? null;
    const fresh = (): Promise<string | null> | undefined =>
      credentials?.refresh(token).catch(() => Promise.reject(new Unreachable()));
    const userId = this.tokens.get(token ?? '') ?? this.tokens.get((await fresh()) ?? '');
    if (userId && this.state.users.has(userId)) return userId;
    onSignedOut?.();
    throw new Refusal('signed_out');
  }

  private serve(name: RouteName, input: Record<string, unknown>, userId: string): unknown {
    const handler = handlers[name];
    if (!handler) throw new Refusal(routes[name].access === 'operator' ? 'forbidden' : 'not_found');
    const parsed = routes[name].input.safeParse(overTheWire(input));
    if (!parsed.success) throw Refusal.ofIssues(parsed.error.issues);

    const key = input.key ? `${userId} ${name} ${String(input.key)}` : null;
    const earlier = key && this.replies.get(key);
    if (isRefusal(earlier)) throw earlier;
    // A repeated booking or tap answers with the ride as it is now.
    if (earlier && routes[name].reply === rideSchema)
      return this.serve('getRide', { rideId: (earlier as Ride).id }, userId);
    if (earlier) return overTheWire(earlier);
    try {
      const reply = overTheWire(
        handler(this.state, parsed.data as never, this.state.users.get(userId) as FakeUser),
      );
      if (key) this.replies.set(key, reply);
      return overTheWire(reply);
    } catch (error) {
      // A wrong PIN has an effect, so it too must count only once.
      if (key && isRefusal(error, 'wrong_pin', 'pin_locked')) this.replies.set(key, error);
      throw error;
    }
  }
}
