import type { Feature } from '../feature';
import { listNearby } from './nearby';
import { erasePings, keepPurging } from './ping-storage';
import { receivePing, sendPing } from './pings';
import { goOffline, goOnline } from './presence';
import { RollCall } from './roll-call';

export const trackingFeature: Feature = {
  routes: { goOnline, goOffline, sendPing, listNearby },
  events: { ping: receivePing },

  /** A live socket makes a driver reachable. */
  connected(ctx, user) {
    const driver = ctx.fleet.get(user.id);
    if (driver && ctx.fleet.refresh(driver)) ctx.dispatcher.findWorkFor(user.id);
  },

  async start(ctx) {
    ctx.tracker.start();
    ctx.sightingLog.start();
    await new RollCall(ctx).start();
    keepPurging(ctx);
  },

  stop: (ctx) => ctx.sightingLog.stop(),
  eraseTraces: erasePings,
};
