import type { ServerEventName, ServerEventPayload } from '@ride/contract';
import type { Caller } from './caller';

export type Emit = <Name extends ServerEventName>(event: Name, payload: ServerEventPayload<Name>) => void;

/** One open socket, or a simulation's stand-in for one. */
export interface Peer {
  user: Caller;
  emit: Emit;
  close(): void;
}

/** Who is connected, and the way to reach them. Peers are the sockets of this server. */
export class Realtime {
  /** The sockets of other servers, where there can be any. */
  remote: Pick<Realtime, 'toUser' | 'toOperators' | 'isConnected'> | null = null;
  private readonly byUser = new Map<string, Peer[]>();
  private readonly operators = new Set<Peer>();

  toUser<Name extends ServerEventName>(userId: string, event: Name, payload: ServerEventPayload<Name>): void {
    for (const peer of this.peersOf(userId)) peer.emit(event, payload);
    this.remote?.toUser(userId, event, payload);
  }

  toOperators<Name extends ServerEventName>(event: Name, payload: ServerEventPayload<Name>): void {
    for (const peer of this.operators) peer.emit(event, payload);
    this.remote?.toOperators(event, payload);
  }

  isConnected(userId: string): boolean {
    return this.byUser.has(userId) || this.remote?.isConnected(userId) === true;
  }

  get connectedUsers(): number {
    return this.byUser.size;
  }

  /** Oldest first. */
  peersOf(userId: string): readonly Peer[] {
    return this.byUser.get(userId) ?? [];
  }

  allPeers(): Peer[] {
    return [...this.byUser.values()].flat();
  }

  operatorPeers(): Peer[] {
    return [...this.operators];
  }

  add(peer: Peer): void {
    this.byUser.set(peer.user.id, [...this.peersOf(peer.user.id), peer]);
    if (peer.user.isOperator) this.operators.add(peer);
  }

  remove(peer: Peer): void {
    const others = this.peersOf(peer.user.id).filter((other) => other !== peer);
    if (others.length > 0) this.byUser.set(peer.user.id, others);
    else this.byUser.delete(peer.user.id);
    this.operators.delete(peer);
  }
}
