import { setTimeout as sleep } from 'node:timers/promises';
import { createApi, type LiveLink, openLiveLink, type RideApi, Unreachable } from '@ride/client';
import {
  type Fix,
  isRefusal,
  type Offer,
  type Ride,
  type RouteInput,
  type RouteName,
  type RouteReply,
  routes,
} from '@ride/contract';
import { Phone } from '@ride/simulator';
import { connectionAs } from '../connection';
import type { SeededUser } from './population';
import type { Acknowledged, Scene } from './scene';

const RETRY_MS = 100;
const LONGEST_WAIT_MS = 1000;

/** A phone with a socket, whose calls are tried until a server answers, and recorded when it says yes. */
export class CrowdPhone extends Phone {
  private readonly apis: RideApi[];
  private link?: LiveLink;
  private readonly waiting = new Set<() => void>();

  /** `server` is the place in the scene's URLs of the one that it uses, until that one fails. */
  constructor(
    private readonly scene: Scene,
    private readonly user: SeededUser,
    private server: number,
  ) {
    super();
    this.apis = scene.urls.map((baseUrl) => createApi(connectionAs(baseUrl, this.user.token)));
    this.connect();
  }

  private connect(): void {
    const baseUrl = this.scene.urls[this.server % this.scene.urls.length];
    this.link?.close();
    this.link = openLiveLink(connectionAs(baseUrl, this.user.token), {
      snapshot: ({ ride, offer }) => this.update(ride, offer),
      offer: (offer) => this.update(null, offer),
      'ride.status': (ride) => this.update(ride),
    });
  }

  override update(ride: Ride | null | undefined, offer?: Offer | null): void {
    super.update(ride, offer);
    if (ride?.viewer === 'rider' && this.activeRide) this.scene.riderOf.set(this.activeRide.id, this);
    for (const wake of this.waiting) wake();
  }

  /** Resolves on news. After a second without any, it asks about its ride. */
  async waitForNews(): Promise<void> {
    const hasNews = await new Promise<boolean>((resolve) => {
      const wake = (isNews = true): void => {
        clearTimeout(timer);
        this.waiting.delete(wake);
        resolve(isNews);
      };
      const timer = setTimeout(wake, LONGEST_WAIT_MS, false);
      this.waiting.add(wake);
    });
    this.scene.over.throwIfAborted();
    if (!hasNews) await this.refresh();
  }

  /** Undefined if it was refused for good. A server that is away gets the very same request again. */
  private async retry<Reply>(
    name: RouteName | 'ping',
    send: () => Promise<Reply>,
  ): Promise<Reply | undefined> {
    for (let tries = 0; ; tries++) {
      this.scene.over.throwIfAborted();
      try {
        const reply = await send();
        if (tries > 0 && !this.link?.connected) this.connect();
        return reply;
      } catch (error) {
        if (isRefusal(error)) {
          const key = `${name} ${error.code}` as const;
          this.scene.refusals[key] = (this.scene.refusals[key] ?? 0) + 1;
          if (error.code !== 'unavailable') return undefined;
        } else if (error instanceof Unreachable) this.scene.unanswered++;
        else throw error;
      }
      this.server++;
      await sleep(RETRY_MS);
    }
  }

  private get api(): RideApi {
    return this.apis[this.server % this.apis.length];
  }

  private record(call: { name: string; input: object; reply: object }, startedAt: number): void {
    const ms = performance.now() - startedAt;
    this.scene.acknowledged.push({ ...call, userId: this.user.id, ms } as Acknowledged);
  }

  async call<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
  ): Promise<RouteReply<Name> | undefined> {
    const startedAt = performance.now();
    type Send = (input: RouteInput<Name>) => Promise<RouteReply<Name>>;
    const reply = await this.retry(name, () => (this.api[name] as unknown as Send)(input));
    if (reply && routes[name].method !== 'GET') this.record({ name, input, reply }, startedAt);
    return reply;
  }

  /** Over the socket, or as the app does without one. */
  override async ping(fixes: Fix[]): Promise<{ online: boolean } | undefined> {
    const startedAt = performance.now();
    const { activeRide } = this;
    const ping = { fixes };
    const reply = await this.retry('ping', async () => {
      if (this.link?.connected) return this.link.ping(ping);
      const { online, ride, offer } = await this.api.sendPing(ping);
      this.update(ride, offer);
      return { online };
    });
    if (reply && activeRide?.status === 'in_progress') {
      this.record({ name: 'tripPing', input: { ...ping, rideId: activeRide.id }, reply }, startedAt);
    }
    return reply;
  }

  close(): void {
    this.link?.close();
    this.update(null);
  }
}
