import type { Feature } from '../../core/feature';
import type { TrackingDeps } from './deps';
import { erasePings, startPurgingPings } from './ping-storage';

/** Where drivers are and which rides are under way, in memory, and the stored track of each ride. */
export const trackingFeature: Feature<TrackingDeps> = {
  async start(ctx) {
    await ctx.liveRides.start();
    ctx.tracker.start();
    ctx.positionLog.start();
    await ctx.fleetSync.start();
    startPurgingPings(ctx);
  },

  stop: (ctx) => ctx.positionLog.stop(),
  eraseTraces: erasePings,
};
