import { EventEmitter, once } from 'node:events';
import type { City } from '@ride/city';
import { type ConnectionOptions, createApi, type LiveLink, openLiveLink, type RideApi } from '@ride/client';
import {
  type RouteInput,
  type RouteName,
  type RouteReply,
  type ServerEventName,
  type ServerEventPayload,
  serverEventSchemas,
  timing,
} from '@ride/contract';
import { connectionAs } from '../connection';
import type { Account } from '../instrumented/instrumented-server';
import type { ServerControls } from '../instrumented/fork-server';

/**
 * Told of each step. A label is a route's name, `METHOD /path` or `event <name>`, then perhaps `: <variant>`.
 * A variant that ends in `*` has an input that grows with the tour's scale.
 */
export type Timer = <Result>(label: string, step: () => Promise<Result>) => Promise<Result>;

export const untimed: Timer = (_label, step) => step();

/** A walk through one server's interfaces, by the real client. */
export class Tour {
  time = untimed;

  constructor(
    readonly server: ServerControls,
    readonly url: string,
    readonly city: City,
    /** 1 for the usual inputs, 10 for ten times their size. */
    readonly scale = 1,
  ) {}

  async user(role: Parameters<ServerControls['addAccount']>[0]): Promise<TourUser> {
    const user = new TourUser(this, await this.server.addAccount(role));
    // The first call with a token looks it up. The usual one does not.
    await user.api.getAccount();
    return user;
  }

  /** A timed request that must not be refused. */
  fetch(label: string, path: string, request: RequestInit = {}): Promise<{ headers: Headers; body: Buffer }> {
    return this.time(label, async () => {
      const response = await fetch(this.url + path, { redirect: 'manual', ...request });
      const body = Buffer.from(await response.arrayBuffer());
      if (response.status >= 400) throw new Error(`${label} answered ${response.status}: ${body}`);
      return { headers: response.headers, body };
    });
  }
}

export class TourUser {
  /** For the calls that only set a scene. */
  readonly api: RideApi;
  readonly headers: { authorization: string };
  private readonly connection: ConnectionOptions;
  private readonly events = new EventEmitter();

  constructor(
    private readonly tour: Tour,
    readonly account: Account,
  ) {
    this.connection = connectionAs(tour.url, account.token);
    this.api = createApi(this.connection);
    this.headers = { authorization: `Bearer ${account.token}` };
  }

  /** A timed call. */
  call<Name extends RouteName>(name: Name, input: RouteInput<Name>, variant = ''): Promise<RouteReply<Name>> {
    const send = this.api[name] as unknown as (input: RouteInput<Name>) => Promise<RouteReply<Name>>;
    return this.tour.time(variant ? `${name}: ${variant}` : name, () => send(input));
  }

  async connect(): Promise<LiveLink> {
    const listeners = Object.keys(serverEventSchemas).map((name) => [
      name,
      (payload: unknown) => this.events.emit(name, payload),
    ]);
    let link!: LiveLink;
    await this.hears(
      'snapshot',
      async () => (link = openLiveLink(this.connection, Object.fromEntries(listeners))),
    );
    return link;
  }

  /** Times an event from the start of what causes it. */
  async hears<Name extends ServerEventName>(
    name: Name,
    cause: () => Promise<unknown>,
  ): Promise<ServerEventPayload<Name>> {
    let causing: Promise<unknown> | undefined;
    const [payload] = await this.tour.time(`event ${name}`, () => {
      const heard = once(this.events, name, { signal: AbortSignal.timeout(timing.offerMs) });
      causing = cause();
      return Promise.race([heard, causing.then(() => heard)]);
    });
    await causing;
    return payload as ServerEventPayload<Name>;
  }
}
