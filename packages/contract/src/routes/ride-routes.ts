import { z } from 'zod';
import { snapshotSchema } from '../events';
import { limits } from '../limits';
import {
  amountSchema,
  cursorSchema,
  emptySchema,
  idempotencyKeySchema,
  idSchema,
  pageSchema,
  paragraphSchema,
  pointSchema,
  queryPointSchema,
  vehicleTypeSchema,
} from '../models/basics';
import { nearbyVehicleSchema } from '../models/driver';
import { dropoffQuoteSchema, quoteIdSchema, quoteSchema } from '../models/fare';
import { noteSchema } from '../models/message';
import { paymentChoiceSchema } from '../models/payment';
import { stopSchema } from '../models/place';
import { cancelReasonSchema, ratingSchema, receiptSchema, rideSchema, tripSchema } from '../models/ride';
import { reportFormSchema, sharedTripSchema } from '../models/safety';
import { route } from './define';

const rideId = z.object({ rideId: idSchema });

/** How long ago, in milliseconds. A day is longer than any ride. */
const ageSchema = z
  .number()
  .min(0)
  .overwrite((age) => Math.min(Math.round(age), 86_400_000))
  .default(0);

/** `tapAgeMs` is the age of the first tap, also when it was discarded or refused and is now repeated. */
const tap = rideId.extend({ key: idempotencyKeySchema, tapAgeMs: ageSchema });
/** `sentAt` is when this request left, by the server's clock as the sender knows it. */
const step = tap.extend({ sentAt: z.number().optional() });
/** `confirmed` is the driver's answer to being far from the stop. */
const tapAtStop = step.extend({ confirmed: z.boolean().default(false) });

export const ratingFormSchema = z.object({
  stars: z.int('required').min(1, 'required').max(5),
  comment: paragraphSchema(limits.commentLength).nullish(),
});

export const rideRoutes = {
  getSnapshot: route(
    'user',
    'GET /snapshot',
    'The active ride, pending offer and driver state',
    emptySchema,
    snapshotSchema,
  ),
  listNearby: route(
    'user',
    'GET /nearby',
    'A few idle vehicles, coarsely placed',
    queryPointSchema,
    z.object({
      vehicles: z.array(nearbyVehicleSchema),
      /** For each vehicle type that is on offer; null when nobody is in reach. */
      pickupEtas: z.array(z.object({ vehicleType: vehicleTypeSchema, etaS: z.int().nullable() })),
    }),
  ),
  createQuote: route(
    'user',
    'POST /quotes',
    'Price a trip in every ride option',
    z.object({ pickup: stopSchema, dropoff: stopSchema }),
    quoteSchema,
  ),
  bookRide: route(
    'user',
    'POST /rides',
    'Book at a quoted price. Name an option, or a vehicle type for its standard one',
    z.object({
      quoteId: quoteIdSchema,
      optionId: idSchema.optional(),
      vehicleType: vehicleTypeSchema.optional(),
      payment: paymentChoiceSchema,
      note: noteSchema.nullish(),
      key: idempotencyKeySchema,
    }),
    rideSchema,
  ),
  listTrips: route(
    'user',
    'GET /rides',
    'Rides taken and driven, newest first',
    cursorSchema,
    pageSchema(tripSchema),
  ),
  getRide: route('user', 'GET /rides/:rideId', 'One ride', rideId, rideSchema),
  getReceipt: route(
    'user',
    'GET /rides/:rideId/receipt',
    'The fare, path, payment and rating of a ride',
    rideId,
    receiptSchema,
  ),
  quoteDropoff: route(
    'user',
    'POST /rides/:rideId/dropoff-quotes',
    'Price a new drop-off',
    rideId.extend({ dropoff: stopSchema }),
    dropoffQuoteSchema,
  ),
  changeDropoff: route(
    'user',
    'PUT /rides/:rideId/dropoff',
    'Go to the quoted drop-off, which lifts the cap',
    rideId.extend({ quoteId: quoteIdSchema }),
    rideSchema,
  ),
  markArrived: route(
    'user',
    'POST /rides/:rideId/arrive',
    'The driver is at the pickup',
    tapAtStop,
    rideSchema,
  ),
  startTrip: route(
    'user',
    'POST /rides/:rideId/start',
    "Start the trip with the rider's PIN",
    step.extend({ pin: z.string('pin_invalid').regex(/^\d{4}$/, 'pin_invalid') }),
    rideSchema,
  ),
  completeTrip: route(
    'user',
    'POST /rides/:rideId/complete',
    'End the trip and work out the fare',
    tapAtStop,
    rideSchema,
  ),
  recordCash: route(
    'user',
    'PUT /rides/:rideId/cash',
    'The cash that the driver took, after completing offline',
    rideId.extend({ amount: amountSchema.min(0) }),
    rideSchema,
  ),
  cancelRide: route(
    'user',
    'POST /rides/:rideId/cancel',
    'Cancel. A driver must give a reason',
    step.extend({ reason: cancelReasonSchema.optional() }),
    rideSchema,
  ),
  rateRide: route(
    'user',
    'PUT /rides/:rideId/rating',
    'Rate the other side, or change the rating',
    rideId.extend(ratingFormSchema.shape),
    ratingSchema,
  ),
};

export const safetyRoutes = {
  shareTrip: route(
    'user',
    'POST /rides/:rideId/share',
    "The caller's public link to an active ride",
    rideId,
    z.object({ url: z.string() }),
  ),
  stopSharing: route('user', 'DELETE /rides/:rideId/share', "Revoke the caller's link", rideId, emptySchema),
  getSharedTrip: route(
    'public',
    'GET /shared-trips/:token',
    'A shared trip',
    z.object({ token: idSchema }),
    sharedTripSchema,
  ),
  getCallRoute: route(
    'user',
    'POST /rides/:rideId/call',
    'A masked number that reaches the other side',
    rideId,
    z.object({ number: z.string() }),
  ),
  raiseSos: route(
    'user',
    'POST /rides/:rideId/sos',
    'Raise an urgent report',
    tap.extend({ position: pointSchema.nullable(), positionAgeMs: ageSchema }),
    z.object({ reportId: idSchema, tripUrl: z.string().nullable() }),
  ),
  sendReport: route(
    'user',
    'POST /reports',
    'Report a safety issue',
    reportFormSchema.extend({ key: idempotencyKeySchema, rideId: idSchema.optional() }),
    z.object({ reportId: idSchema }),
  ),
};
