import type { Feature } from '../../core/feature';
import type { PresenceDeps } from './deps';
import { goOffline, goOnline, setMode } from './online';
import { receivePing, sendPing } from './pings';
import { PresenceMonitor } from './presence-monitor';

/** Drivers going online and offline, and their pings. */
export const presenceFeature: Feature<PresenceDeps> = {
  routes: { goOnline, goOffline, setMode, sendPing },
  events: { ping: receivePing },

  /** A live socket makes a driver reachable. */
  connected(ctx, user) {
    const driver = ctx.fleet.get(user.id);
    if (driver && ctx.fleet.refresh(driver)) ctx.dispatcher.findWorkFor(user.id);
  },

  start: (ctx) => new PresenceMonitor(ctx).start(),
};
