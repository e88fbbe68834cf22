import type { RideApi } from '@ride/client';
import {
  type Fix,
  isActive,
  newerRide,
  type Offer,
  type Ride,
  type RouteInput,
  type RouteName,
  type RouteReply,
} from '@ride/contract';

type TapName = 'markArrived' | 'startTrip' | 'completeTrip' | 'cancelRide';

/** One person's app: what it knows of their ride and offer. A subclass says how it reaches the server. */
export abstract class Phone {
  /** The latest ride, which may have ended. */
  ride: Ride | null = null;
  offer: Offer | null = null;

  /** Resolves to undefined when the call was refused or got no answer. */
  abstract call<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
  ): Promise<RouteReply<Name> | undefined>;

  get activeRide(): Ride | null {
    return this.ride && isActive(this.ride.status) ? this.ride : null;
  }

  newKey(): string {
    return crypto.randomUUID();
  }

  /** Takes in a reply or an event. */
  update(ride: Ride | null | undefined, offer?: Offer | null): void {
    if (ride) this.ride = newerRide(this.ride, ride);
    if (offer) this.offer = offer;
  }

  /** Asks about the active ride. */
  async refresh(): Promise<void> {
    if (this.activeRide) this.update(await this.call('getRide', { rideId: this.activeRide.id }));
  }

  /** For a phone with no socket. It also finds a ride from before a restart, or whose booking's reply was lost. */
  async poll(): Promise<void> {
    if (this.activeRide) return this.refresh();
    const snapshot = await this.call('getSnapshot', {});
    this.update(snapshot?.ride, snapshot?.offer);
  }

  async tap<Name extends TapName>(
    name: Name,
    ride: Ride,
    more: Partial<RouteInput<Name>> = {},
  ): Promise<void> {
    const reply = await this.call(name, { rideId: ride.id, key: this.newKey(), ...more } as RouteInput<Name>);
    if (reply) this.update(reply as Ride);
    else await this.refresh();
  }

  async ping(fixes: Fix[]): Promise<{ online: boolean } | undefined> {
    const reply = await this.call('sendPing', { fixes });
    this.update(reply?.ride, reply?.offer);
    // The reply leaves out a ride that has ended.
    if (reply && !reply.ride) await this.refresh();
    return reply;
  }
}

/** A phone that makes each call once, through the client. */
export class ApiPhone extends Phone {
  constructor(
    private readonly api: RideApi,
    private readonly onError: (error: unknown) => void,
  ) {
    super();
  }

  async call<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
  ): Promise<RouteReply<Name> | undefined> {
    const send = this.api[name] as unknown as (input: RouteInput<Name>) => Promise<RouteReply<Name>>;
    return send(input).catch((error: unknown) => void this.onError(error));
  }
}
