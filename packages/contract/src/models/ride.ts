import { z } from 'zod';
import { modeSchema } from './account';
import { amountSchema, idSchema, instantSchema, pointSchema, vehicleTypeSchema } from './basics';
import { rideAccountSchema } from './bill';
import { vehicleColourSchema } from './driver';
import { drawnTripSchema, fareBreakdownSchema, ratesSchema, tripSizeSchema } from './fare';
import { cardFaceSchema, paymentMethodSchema, paymentSummarySchema } from './payment';
import { stopSchema } from './place';
import { optionLabelSchema } from './ride-option';

export const rideStatusSchema = z.enum([
  'requested',
  'matched',
  'driver_arrived',
  'in_progress',
  'completed',
  'cancelled',
  'no_driver',
]);
export type RideStatus = z.infer<typeof rideStatusSchema>;

export const riderCancelReasons = [
  'changed_plans',
  'waiting_too_long',
  'wrong_pickup',
  'driver_mismatch',
  'other',
] as const;
export const driverCancelReasons = [
  'rider_no_show',
  'rider_asked',
  'vehicle_problem',
  'unsafe',
  'cannot_reach',
  'other',
] as const;
export const cancelReasonSchema = z.enum([...new Set([...riderCancelReasons, ...driverCancelReasons])]);
export type CancelReason = z.infer<typeof cancelReasonSchema>;

/** Reasons for an operator to give a cancel fee back. */
export const refundFlags = [
  'cancelled_offline_in_time',
  'driver_late',
  'driver_mismatch',
  'driver_no_progress',
  'driver_silent',
  'driver_arrived_far',
  'service_down',
] as const;
export type RefundFlag = (typeof refundFlags)[number];

/** An earlier driver said that the rider didn't come, and whether the rider has since said that they want the ride. */
const noShowSchema = z.enum(['unanswered', 'still_wanted']).nullable();

const personSchema = z.object({ name: z.string(), ratingAvg: z.number().nullable() });

export const rideDriverSchema = personSchema.extend({
  photoId: idSchema.nullable(),
  make: z.string(),
  plate: z.string(),
  colour: vehicleColourSchema.nullable(),
  /** Completed before this one. Null on a ride from before 0.3.0. */
  trips: z.int().nullable(),
});

/**
 * A ride as one side sees it. A driver who cancelled sees it as `cancelled`, even while it is
 * searching again for its rider.
 */
export const rideSchema = z.object({
  id: idSchema,
  /** Rises with every change. Clients ignore anything older than what they hold. */
  version: z.int(),
  serverTime: instantSchema,
  viewer: modeSchema,
  status: rideStatusSchema,
  vehicleType: vehicleTypeSchema,
  optionId: idSchema,
  option: optionLabelSchema,
  pickup: stopSchema,
  dropoff: stopSchema,
  /** The route that the estimate rests on. */
  planned: drawnTripSchema,
  rider: personSchema,
  driver: rideDriverSchema.nullable(),
  /** The rider's, for the driver, who sees it from the match until the ride ends. */
  note: z.string().nullable(),
  /** Rises when a message is sent or seen, so that a client without a socket knows when to fetch them. */
  messageRevision: z.int(),

  currency: z.string(),
  rates: ratesSchema,
  surgeBp: z.int(),
  estimate: fareBreakdownSchema,
  /** Null once the rider has changed the drop-off, which lifts the cap. */
  maxFare: amountSchema.nullable(),
  finalFare: amountSchema.nullable(),
  /** What the trip cost over 1.2 times a new drop-off's estimate. It joins `finalFare` if an operator approves it. */
  heldFare: amountSchema,
  /** The cancel fee, or the distance that an operator billed, on a cancelled ride. */
  cancelCharge: amountSchema,
  /**
   * Owed from earlier rides and collected with this one. Cash to collect is `finalFare` plus this.
   * Once the ride is completed it is less any credit that was used, and so may be negative.
   */
  balanceDue: amountSchema,
  /** The cash that the driver took after completing offline. Any difference is the rider's debt or credit. */
  cashCollected: amountSchema.nullable(),
  paymentMethod: paymentMethodSchema,

  /** For the rider only, from the match until the start. */
  pin: z.string().nullable(),
  /** For the rider only. */
  card: cardFaceSchema.nullable(),
  /** Whether the viewer has a trip link open. */
  shared: z.boolean(),
  /** The viewer's trip link, which works for a day after the ride unless it is revoked. */
  shareUrl: z.string().nullable(),
  /** For the driver only: expected until the ride ends, then final. */
  payout: amountSchema.nullable(),
  pinAttemptsLeft: z.int(),
  pinLockedUntil: instantSchema.nullable(),

  /** A driver cancelled, and the ride went back to `requested`. */
  searchedAgain: z.boolean(),
  noShow: noShowSchema,
  searchEndsAt: instantSchema.nullable(),
  requestedAt: instantSchema,
  acceptedAt: instantSchema.nullable(),
  promisedPickupAt: instantSchema.nullable(),
  arrivedAt: instantSchema.nullable(),
  startedAt: instantSchema.nullable(),
  completedAt: instantSchema.nullable(),
  cancelledAt: instantSchema.nullable(),
  cancelledBy: z.enum(['rider', 'driver', 'operator']).nullable(),
  cancelReason: cancelReasonSchema.nullable(),
});
export type Ride = z.infer<typeof rideSchema>;

export const tripListItemSchema = rideSchema.pick({
  id: true,
  viewer: true,
  status: true,
  vehicleType: true,
  optionId: true,
  option: true,
  pickup: true,
  dropoff: true,
  currency: true,
  finalFare: true,
  cancelCharge: true,
  paymentMethod: true,
  requestedAt: true,
});
export type TripListItem = z.infer<typeof tripListItemSchema>;

/** `account` is for the rider only. */
export const tripSchema = tripListItemSchema.extend({ account: rideAccountSchema.nullable() });
export type Trip = z.infer<typeof tripSchema>;

export const offerSchema = z.object({
  id: idSchema,
  rideId: idSchema,
  serverTime: instantSchema,
  expiresAt: instantSchema,
  vehicleType: vehicleTypeSchema,
  optionId: idSchema,
  option: optionLabelSchema,
  pickup: stopSchema,
  dropoff: stopSchema,
  toPickup: drawnTripSchema,
  trip: drawnTripSchema,
  riderRatingAvg: z.number().nullable(),
  noShow: noShowSchema,
  currency: z.string(),
  fare: amountSchema,
  payout: amountSchema,
  surgeBp: z.int(),
  paymentMethod: paymentMethodSchema,
});
export type Offer = z.infer<typeof offerSchema>;

/** What `liveEtaS` works from, on the server and on the driver's phone. Only `schedule` changes with the route. */
const legTimingSchema = z.object({
  beganAt: instantSchema,
  /** These two add up to the leg's first estimate. */
  settingOffS: z.int(),
  drivingS: z.int(),
  /** The seconds left, at even steps of this route's length. */
  schedule: z.array(z.int()),
});
export type LegTiming = z.infer<typeof legTimingSchema>;

/** The road ahead of the driver. Sent when a leg begins, and again when the driver leaves it. */
export const liveRouteSchema = drawnTripSchema.extend({
  rideId: idSchema,
  leg: z.enum(['pickup', 'dropoff']),
  timing: legTimingSchema.optional(),
});
export type LiveRoute = z.infer<typeof liveRouteSchema>;

export const driverLocationSchema = pointSchema.extend({
  rideId: idSchema,
  heading: z.number(),
  /** When the fix was taken. */
  at: instantSchema,
  /** To the end of the current leg; null while there is no route. */
  etaS: z.int().nullable(),
  remainingM: z.int().nullable(),
});
export type DriverLocation = z.infer<typeof driverLocationSchema>;

export const ratingSchema = z.object({
  stars: z.int(),
  comment: z.string().nullable(),
  editableUntil: instantSchema,
});
export type Rating = z.infer<typeof ratingSchema>;

export const receiptSchema = z.object({
  ride: rideSchema,
  /** Null unless the ride was completed. */
  final: fareBreakdownSchema.nullable(),
  /** What was driven. `trusted` is false when the GPS was too poor and the routed distance was billed. */
  actual: tripSizeSchema.extend({ polyline: z.string(), trusted: z.boolean() }).nullable(),
  /** For the rider only. */
  payment: paymentSummarySchema.nullable(),
  /** For the rider only. */
  account: rideAccountSchema.nullable(),
  /** For the rider only: where the trip began, if its first driver left on the way. */
  firstPickup: stopSchema.nullable(),
  /** For the driver only. */
  commission: amountSchema.nullable(),
  /** For the driver of a completed cash ride: the cash that is booked. A later correction of the fare leaves it. */
  cashBooked: amountSchema.optional(),
  /** For the rider only: why the cancel fee is under review. Empty if it isn't. */
  feeReview: z.array(z.enum(refundFlags)),
  /** The rating that the viewer gave. */
  rating: ratingSchema.nullable(),
});
export type Receipt = z.infer<typeof receiptSchema>;
