import type { Feature } from '../../core/feature';
import { bookRide } from './book-ride';
import { cancelRide } from './cancel-ride';
import { changeDropoff, quoteDropoff } from './change-dropoff';
import { completeTrip } from './complete-trip';
import type { RidesDeps } from './deps';
import { acceptOffer, declineOffer } from './dispatch/answer-offer';
import { eraseRides, refuseDuringRide } from './erase';
import { listTrips } from './history';
import { rateRide } from './ratings';
import { getReceipt } from './receipt';
import { recordCash } from './record-cash';
import { findRide, sideOf } from './ride-rows';
import { viewRide } from './ride-view';
import { takeSnapshot } from './snapshot';
import { markArrived, startTrip } from './start-trip';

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
    rateRide,
    acceptOffer,
    declineOffer,
  },

  async connected(ctx, user, emit) {
    emit('snapshot', await takeSnapshot(ctx, user.id));
  },

  start: (ctx) => ctx.dispatcher.start(),
  erase: refuseDuringRide,
  eraseTraces: eraseRides,
};
