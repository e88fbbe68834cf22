import type { Feature } from '../../core/feature';
import { bookRide } from './book-ride';
import { cancelRide } from './cancel-ride';
import { changeDropoff, quoteDropoff } from './change-dropoff';
import { completeTrip } from './complete-trip';
import type { RidesDeps } from './deps';
import { acceptOffer, declineOffer } from './dispatch/answer-offer';
import { eraseRides, refuseDuringRide } from './erase';
import { listTrips } from './history';
import { keepRide } from './no-show';
import { watchForOutages } from './outages';
import { startPurgingNotes } from './purge-notes';
import { rateRide } from './ratings';
import { getReceipt } from './receipt';
import { recordCash } from './record-cash';
import { findRide, sideOf } from './ride-rows';
import { viewRide } from './ride-view';
import { takeSnapshot } from './snapshot';
import { markArrived, startTrip } from './start-trip';
import { listUnservedAreas } from './unserved-areas';

export const ridesFeature: Feature<RidesDeps> = {
  routes: {
    getSnapshot: (ctx, _input, user) => takeSnapshot(ctx, user.id),
    async getRide(ctx, { rideId }, user) {
      const ride = await findRide(ctx.db, rideId);
      return viewRide(ctx, ride, sideOf(ride, user.id));
    },
    bookRide,
    listTrips,
    getReceipt,
    quoteDropoff,
    changeDropoff,
    markArrived,
    startTrip,
    completeTrip,
    recordCash,
    cancelRide,
    keepRide,
    rateRide,
    acceptOffer,
    declineOffer,
    listUnservedAreas,
  },

  async connected(ctx, user, emit) {
    emit('snapshot', await takeSnapshot(ctx, user.id));
  },

  async start(ctx) {
    await watchForOutages(ctx);
    await ctx.dispatcher.start();
    startPurgingNotes(ctx);
  },
  erase: refuseDuringRide,
  eraseTraces: eraseRides,
};
