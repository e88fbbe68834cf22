import type { Ping, ServerEventName, ServerEventPayload, Snapshot } from '@ride/contract';
import { Unreachable } from '../api';
import type { LiveLink, LiveListeners } from '../live-link';

export interface SocketPeer {
  /** Resolves to the user's id, or null when the server can't be reached or refuses. */
  signIn(): Promise<string | null>;
  snapshot(userId: string): Snapshot;
  ping(userId: string, ping: Ping): { online: boolean };
}

/** A `LiveLink` with no network: it emits what the fake server, or a test, tells it to. */
export class ScriptedSocket implements LiveLink {
  userId: string | null = null;
  connected = false;
  closed = false;
  /** Frames vanish, while the socket still looks open. */
  swallowing = false;

  constructor(
    private readonly peer: SocketPeer,
    private readonly listeners: LiveListeners,
  ) {
    this.reconnect();
  }

  emit<Name extends ServerEventName>(name: Name, payload: ServerEventPayload<Name>): void {
    if (!this.connected || this.swallowing) return;
    const listener = this.listeners[name] as ((payload: ServerEventPayload<Name>) => void) | undefined;
    const copy = overTheWire(payload);
    void Promise.resolve().then(() => !this.closed && listener?.(copy));
  }

  drop(): void {
    this.swallowing = false;
    if (!this.connected) return;
    this.connected = false;
    this.listeners.connection?.(false);
  }

  async ping(ping: Ping): Promise<{ online: boolean }> {
    if (!this.connected || this.swallowing || !this.userId) throw new Unreachable();
    return this.peer.ping(this.userId, ping);
  }

  reconnect(): void {
    void this.peer.signIn().then((userId) => {
      if (this.closed || this.connected) return;
      this.connected = userId !== null;
      this.listeners.connection?.(this.connected);
      if (userId === null) return;
      this.userId = userId;
      this.emit('snapshot', this.peer.snapshot(userId));
    });
  }

  close(): void {
    this.closed = true;
    this.connected = false;
  }
}

export function overTheWire<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}
