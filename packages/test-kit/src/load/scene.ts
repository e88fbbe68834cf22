import type { LatLng, Ping, RefusalCode, RouteInput, RouteName, RouteReply, Stop } from '@ride/contract';
import type { CrowdPhone } from './crowd-phone';

/** A request that a server said yes to. `ms` runs from the first try to the answer. */
export type Acknowledged = { userId: string; ms: number } & (
  | { [Name in RouteName]: { name: Name; input: RouteInput<Name>; reply: RouteReply<Name> } }[RouteName]
  | { name: 'tripPing'; input: Ping & { rideId: string }; reply: object }
);

export interface Tally {
  /** Every call but a GET, and every ping during a trip. */
  acknowledged: Acknowledged[];
  /** How often each was refused, `unavailable` included. */
  refusals: Partial<Record<`${RouteName | 'ping'} ${RefusalCode}`, number>>;
  /** Tries that got no answer. */
  unanswered: number;
  /** Rides that their riders saw completed. */
  completedRides: number;
}

/** What the members of a crowd share. */
export interface Scene extends Tally {
  urls: string[];
  /** No new rides are booked. */
  closing: boolean;
  patient: boolean;
  /** Aborted when everyone must leave at once. */
  over: AbortSignal;
  /** Whether to do something besides the plain ride, which happens one time in `oneIn`. */
  sometimes(oneIn: number): boolean;
  trip(): { pickup: Stop; dropoff: Stop };
  somewhere(): LatLng;
  /** The rider of each active ride, whom its driver asks for the PIN. */
  riderOf: Map<string, CrowdPhone>;
  /** Completed rides that the operator is yet to refund a little of. */
  toRefund: string[];
}
