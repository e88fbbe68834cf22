import type { RideRecord } from '@ride/contract';
import type { Feature } from '../../core/feature';
import type { Caller } from '../../runtime/caller';
import { listBalances, readBalanceTotals } from './balances';
import { correctFare } from './correct-fare';
import type { BackOfficeDeps } from './deps';
import { eraseNotes } from './erase-notes';
import { serveLedger } from './ledger-routes';
import { readOverview } from './overview';
import { listUserRatings, ratingsOfRides } from './ratings';
import {
  billDistance,
  clearAllFlags,
  endRide,
  recordBalancePaid,
  refundRide,
  waiveBalance,
} from './ride-actions';
import { listRides } from './ride-list';
import { readRideRecord } from './ride-record';
import { serviceHandlers } from './service-handlers';
import { settlementHandlers } from './settlements';
import { readToday } from './today';
import { userHandlers } from './user-handlers';

function thenShowRide<Input extends { rideId: string }>(
  act: (ctx: BackOfficeDeps, input: Input, operatorId: string) => Promise<void>,
): (ctx: BackOfficeDeps, input: Input, user: Caller) => Promise<RideRecord> {
  return async (ctx, input, user) => {
    await act(ctx, input, user.id);
    return readRideRecord(ctx, input.rideId);
  };
}

/** The operator's routes that span several features. */
export const backOfficeFeature: Feature<BackOfficeDeps> = {
  routes: {
    ...serviceHandlers,
    ...settlementHandlers,
    ...userHandlers,
    getOverview: (ctx) => readOverview(ctx),
    getToday: readToday,
    listRides,
    listRideRatings: async (ctx, { rideId }) => ({ ratings: await ratingsOfRides(ctx.db, [rideId]) }),
    listUserRatings: (ctx, input) => listUserRatings(ctx.db, input),
    getRideRecord: (ctx, { rideId }) => readRideRecord(ctx, rideId),
    refundRide: thenShowRide(refundRide),
    waiveBalance: thenShowRide(waiveBalance),
    recordBalancePaid: thenShowRide(recordBalancePaid),
    correctFare: thenShowRide(correctFare),
    billDistance: thenShowRide(billDistance),
    endRide: thenShowRide(endRide),
    clearFlags: thenShowRide(clearAllFlags),
    listBalances,
    getBalanceTotals: (ctx) => readBalanceTotals(ctx.db),
  },

  http: serveLedger,
  eraseTraces: eraseNotes,
};
