import { z } from 'zod';
import { cursorSchema, emptySchema, idSchema, instantSchema, pageSchema } from '../models/basics';
import { applicationSchema, driverProfileSchema, fixSchema, pingSchema } from '../models/driver';
import { earningSchema, earningsSchema } from '../models/payment';
import { offerSchema, rideSchema } from '../models/ride';
import { route } from './define';

const offerId = z.object({ offerId: idSchema });

/** All that an app in the background needs to know, since it has no socket. */
const pingReplySchema = z.object({
  serverTime: instantSchema,
  online: z.boolean(),
  offer: offerSchema.nullable(),
  ride: rideSchema.nullable(),
});
export type PingReply = z.infer<typeof pingReplySchema>;

export const driverRoutes = {
  getDriverProfile: route(
    'user',
    'GET /driver',
    "The caller's application and its status",
    emptySchema,
    z.object({ profile: driverProfileSchema.nullable() }),
  ),
  applyToDrive: route(
    'user',
    'PUT /driver/application',
    'Apply, correct an application or change the vehicle',
    applicationSchema,
    driverProfileSchema,
  ),
  goOnline: route(
    'user',
    'POST /driver/online',
    'Start taking requests',
    z.object({ fix: fixSchema }),
    driverProfileSchema,
  ),
  goOffline: route(
    'user',
    'POST /driver/offline',
    'Stop taking requests. A ride under way goes on',
    emptySchema,
    driverProfileSchema,
  ),
  sendPing: route(
    'user',
    'POST /driver/pings',
    'Send positions without a socket',
    pingSchema,
    pingReplySchema,
  ),
  acceptOffer: route('user', 'POST /offers/:offerId/accept', 'Take a request', offerId, rideSchema),
  declineOffer: route('user', 'POST /offers/:offerId/decline', 'Pass on a request', offerId, emptySchema),
  getEarnings: route(
    'user',
    'GET /driver/earnings',
    "Today's totals, and those of the week that holds a date",
    z.object({ date: z.iso.date().optional() }),
    earningsSchema,
  ),
  listEarnings: route(
    'user',
    'GET /driver/earnings/rides',
    'Each paid ride with its payout',
    cursorSchema,
    pageSchema(earningSchema),
  ),
};
