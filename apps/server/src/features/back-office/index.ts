import type { RideRecord } from '@ride/contract';
import type { Context } from '../../context';
import type { Caller } from '../../sign-in/access';
import type { Feature } from '../feature';
import { listBalances, recordSettlement } from './balances';
import { serveLedgerCsv } from './ledger-csv';
import { readOverview } from './overview';
import { billDistance, clearAllFlags, endRide, refundRide, waiveBalance } from './ride-actions';
import { listRides } from './ride-list';
import { readRideRecord } from './ride-record';

function thenShowRide<Input extends { rideId: string }>(
  act: (ctx: Context, input: Input, operatorId: string) => Promise<void>,
): (ctx: Context, input: Input, user: Caller) => Promise<RideRecord> {
  return async (ctx, input, user) => {
    await act(ctx, input, user.id);
    return readRideRecord(ctx, input.rideId);
  };
}

/** The operator's routes that span rides, payments and safety. */
export const backOfficeFeature: Feature = {
  routes: {
    getOverview: (ctx) => readOverview(ctx),
    listRides,
    getRideRecord: (ctx, { rideId }) => readRideRecord(ctx, rideId),
    refundRide: thenShowRide(refundRide),
    waiveBalance: thenShowRide(waiveBalance),
    billDistance: thenShowRide(billDistance),
    endRide: thenShowRide(endRide),
    clearFlags: thenShowRide(clearAllFlags),
    listBalances: (ctx, { cursor }) => listBalances(ctx.db, cursor),
    recordSettlement: (ctx, input, user) => recordSettlement(ctx, input, user.id),
  },

  http: serveLedgerCsv,
};
