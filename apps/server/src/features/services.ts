import type { Context } from '../context';
import { Access } from '../sign-in/access';
import { Dispatcher } from './dispatch/dispatcher';
import { FareBook } from './fares/fare-book';
import { LiveRides } from './rides/live-rides';
import { Fleet } from './tracking/fleet';
import { PingLog } from './tracking/ping-log';
import { Tracker } from './tracking/tracker';

/** The features' long-lived parts, reached as `ctx.<name>`. Tests and the demo may replace any. */
export interface Services {
  access: Access;
  fareBook: FareBook;
  liveRides: LiveRides;
  fleet: Fleet;
  pingLog: PingLog;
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
  tracker: (ctx) => new Tracker(ctx),
  dispatcher: (ctx) => new Dispatcher(ctx),
};
