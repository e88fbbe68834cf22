import { z } from 'zod';
import {
  cursorSchema,
  emptySchema,
  idSchema,
  instantSchema,
  pageSchema,
  pointSchema,
} from '../models/basics';
import { statementRowSchema } from '../models/bill';
import {
  applicationSchema,
  driverProfileSchema,
  fixSchema,
  pingSchema,
  vehicleColourSchema,
} from '../models/driver';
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
  /** In place of the ride, when it is still the one that the ping named as `known`. */
  rideUnchanged: z.literal(true).optional(),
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
  setVehicleColour: route(
    'user',
    'PUT /driver/colour',
    "Give the vehicle's colour, which needs no new approval",
    z.object({ colour: vehicleColourSchema }),
    driverProfileSchema,
  ),
  listUnservedAreas: route(
    'user',
    'GET /driver/unserved-areas',
    "Squares of 1 km in which riders lately found no vehicle of an approved driver's type",
    emptySchema,
    z.object({ areas: z.array(pointSchema.extend({ riders: z.int() })) }),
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
    pingSchema.extend({ known: z.object({ rideId: idSchema, version: z.int() }).optional() }),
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
  listStatement: route(
    'user',
    'GET /driver/statement',
    "Every change to the driver's balance, newest first",
    cursorSchema,
    pageSchema(statementRowSchema),
  ),
};
