import type { Caller } from '../runtime/caller';
import type { Peer } from '../runtime/realtime';

/** What HTTP and sockets need in order to know who is calling. The sign-in feature provides it. */
export interface Authenticator {
  /** Rises with every change of anyone's access. */
  readonly version: number;
  byToken(token: string): Promise<Caller>;
  byCookie(cookie: string): Promise<Caller>;
  /** Closes those of the sockets whose sign-in has ended. */
  closeIfEnded(peers: readonly Peer[]): Promise<void>;
}
