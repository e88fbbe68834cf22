import type { Feature } from '../../core/feature';
import type { TrackingDeps } from './deps';
import { erasePings, startPurgingPings } from './ping-storage';

/** Or a clock that was set back during a restart would make every new fix seem older than the stored ones. */
function resumeClock({ clock, fleet, liveRides }: TrackingDeps): void {
  for (const { id, at } of fleet.all()) {
    const ride = liveRides.of(id);
    clock.resumeFrom(Math.max(at, ride?.acceptedAt ?? 0, ride?.startedAt ?? 0));
  }
}

/** Where drivers are and which rides are under way, in memory, and the stored track of each ride. */
export const trackingFeature: Feature<TrackingDeps> = {
  async start(ctx) {
    await ctx.liveRides.start();
    ctx.tracker.start();
    ctx.positionLog.start();
    await ctx.fleetSync.start();
    resumeClock(ctx);
    startPurgingPings(ctx);
  },

  stop: (ctx) => ctx.positionLog.stop(),
  eraseTraces: erasePings,
};
