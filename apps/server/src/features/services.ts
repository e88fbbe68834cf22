import type { Context } from '../context';
import { Access } from '../sign-in/access';
import { Dispatcher } from './dispatch/dispatcher';
import { FareBook } from './fares/fare-book';
import { LiveRides } from './rides/live-rides';
import { Fleet } from './tracking/fleet';
import { PingLog } from './tracking/ping-log';
import { SightingLog } from './tracking/sighting-log';
import { Tracker } from './tracking/tracker';
import { createPayments } from './payments/create-payments';
import type { PaymentGateway } from './payments/gateway';
import { GatewayCalls } from './payments/gateway-calls';
import type { RidePayments } from './payments/ride-payments';
import { createSafety, type RideSafety } from './safety/create-safety';

/** The features' long-lived parts, reached as `ctx.<name>`. Tests and the demo may replace any. */
export interface Services {
  access: Access;
  /** Null means cash only. The module that the operator names is loaded when payments start. */
  gateway: PaymentGateway | null;
  gatewayCalls: GatewayCalls;
  payments: RidePayments;
  safety: RideSafety;
  fareBook: FareBook;
  liveRides: LiveRides;
  fleet: Fleet;
  pingLog: PingLog;
  sightingLog: SightingLog;
  tracker: Tracker;
  dispatcher: Dispatcher;
}

/** Made in this order, so a constructor may keep `ctx` but use only the services above its own. */
export const serviceMakers: { [Name in keyof Services]: (ctx: Context) => Services[Name] } = {
  access: (ctx) => new Access(ctx),
  fareBook: (ctx) => new FareBook(ctx),
  liveRides: (ctx) => new LiveRides(ctx),
  fleet: (ctx) => new Fleet(ctx),
  pingLog: (ctx) => new PingLog(ctx),
  sightingLog: (ctx) => new SightingLog(ctx),
  tracker: (ctx) => new Tracker(ctx),
  dispatcher: (ctx) => new Dispatcher(ctx),
  gateway: () => null,
  gatewayCalls: (ctx) => new GatewayCalls(ctx),
  payments: createPayments,
  safety: createSafety,
};
