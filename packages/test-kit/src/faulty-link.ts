import { type LiveLink, type LiveListeners, Unreachable } from '@ride/client';
import { timing } from '@ride/contract';

/**
 * `cut`: calls fail at once and sockets close. `hanging`: nothing gets through, and nothing says so.
 * `losing-replies`: requests take effect, but nothing comes back.
 */
export type LinkState = 'up' | 'cut' | 'hanging' | 'losing-replies';

/** How long a socket stays open with nothing coming back, and how soon it tries again. */
const HEARTBEAT_MS = 20_000;
const RECONNECT_MS = 2000;

/** The network between a phone and the server. It waits on the global timers, so fake ones move it. */
export class FaultyLink {
  private current: LinkState = 'up';
  private readonly repliesToLose = new Set<string>();
  private readonly sockets = new Set<() => void>();

  get state() {
    return this.current;
  }

  set(state: LinkState) {
    this.current = state;
    for (const follow of this.sockets) follow();
  }

  /** The next call of this route takes effect, and times out. */
  loseNextReply(route: string) {
    this.repliesToLose.add(route);
  }

  async carry<Reply>(route: string, call: () => Promise<Reply>): Promise<Reply> {
    if (this.current === 'cut') throw new Unreachable();
    if (this.current === 'up' && !this.repliesToLose.delete(route)) return call();
    if (this.current !== 'hanging') await call().catch(() => undefined);
    await new Promise((resolve) => setTimeout(resolve, timing.requestTimeoutMs));
    throw new Unreachable();
  }

  /** A socket over this link. Events that were held up arrive late, unless the heartbeat closes it first. */
  openSocket(
    open: (listeners: LiveListeners) => Pick<LiveLink, 'ping' | 'close'>,
    listeners: LiveListeners,
  ): LiveLink {
    const { connection, ...events } = listeners;
    let socket: ReturnType<typeof open> | undefined;
    let heldUp: (() => void)[] = [];
    let heartbeat: ReturnType<typeof setTimeout> | undefined;

    const relayed = Object.entries(events).map(([name, listener]) => [
      name,
      (payload: never) => (this.current === 'up' ? listener(payload) : heldUp.push(() => listener(payload))),
    ]);
    const connect = () => {
      if (socket || this.current !== 'up' || !this.sockets.has(follow)) return;
      socket = open(Object.fromEntries(relayed));
      connection?.(true);
    };
    const drop = () => {
      clearTimeout(heartbeat);
      socket?.close();
      [socket, heartbeat, heldUp] = [undefined, undefined, []];
    };
    const lose = () => {
      drop();
      connection?.(false);
    };
    const follow = () => {
      if (!socket) return;
      if (this.current === 'cut') return lose();
      if (this.current !== 'up') return void (heartbeat ??= setTimeout(lose, HEARTBEAT_MS));
      clearTimeout(heartbeat);
      heartbeat = undefined;
      for (const deliver of heldUp.splice(0)) deliver();
    };

    this.sockets.add(follow);
    const retry = setInterval(connect, RECONNECT_MS);
    void Promise.resolve().then(connect);
    return {
      get connected() {
        return socket !== undefined;
      },
      ping: async (ping) => {
        const open = socket;
        if (!open) throw new Unreachable();
        return this.carry('ping', () => open.ping(ping));
      },
      reconnect: connect,
      close: () => {
        this.sockets.delete(follow);
        clearInterval(retry);
        drop();
      },
    };
  }
}
