import type { Feature } from '../../core/feature';
import { addUpPending } from './day-totals';
import type { TotalsDeps } from './deps';

const ADD_UP_MS = 30_000;

/** Rides and money by the day, kept as they happen, so that reading them takes no longer as history grows. */
export const totalsFeature: Feature<TotalsDeps> = {
  start(ctx) {
    ctx.clock.spawn(() => addUpPending(ctx));
    ctx.clock.every(ADD_UP_MS, () => addUpPending(ctx));
  },
};
