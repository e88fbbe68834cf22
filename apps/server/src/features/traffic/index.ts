import type { Feature } from '../../core/feature';
import type { TrafficDeps } from './deps';
import { eraseSamples } from './drive-samples';
import { takeLearningTurn, TURN_MS } from './learning';
import { listRideOutcomes } from './outcomes';
import { prepareSpeeds } from './stored-speeds';

/** Learns from finished drives how long drives take. It starts before any feature that routes. */
export const trafficFeature: Feature<TrafficDeps> = {
  routes: { listRideOutcomes },

  async start(ctx) {
    await prepareSpeeds(ctx);
    await ctx.traffic.start();
    ctx.metrics.gauge(
      'ride_traffic_slowdown',
      'Drive times as a multiple of the usual',
      () => ctx.traffic.value.slowdown,
    );
    // The demo's vehicles drive faster than real ones.
    if (!ctx.isDemo) ctx.clock.every(TURN_MS, () => takeLearningTurn(ctx));
  },

  eraseTraces: eraseSamples,
};
