import { z } from 'zod';
import { accountSchema } from './account';
import { amountSchema, idSchema, instantSchema, pointSchema, vehicleTypeSchema } from './basics';
import { driverProfileSchema, driverStatusSchema } from './driver';
import { fareTableSchema } from './fare';
import { rideMessageSchema } from './message';
import { receiptSchema, refundFlags, tripSchema } from './ride';
import { rideOptionSchema } from './ride-option';
import { ratingRecordSchema } from './today';
import { safetyReportSchema } from './safety';

export const driverRecordSchema = driverProfileSchema.extend({
  userId: idSchema,
  name: z.string().nullable(),
  email: z.string(),
  phone: z.string().nullable(),
  /** The name that they were last approved under, while a new one waits for review. */
  formerName: z.string().nullable(),
  /** Other drivers with the same plate. */
  plateClashes: z.array(
    z.object({ userId: idSchema, name: z.string().nullable(), status: driverStatusSchema }),
  ),
  /** The licence number is that of a suspended driver, who may have deleted their account. */
  licenceWasSuspended: z.boolean(),
  blocked: z.boolean(),
  ratingAvg: z.number().nullable(),
  trips: z.int(),
  /** Positive: the operator owes the driver. */
  balance: amountSchema,
});
export type DriverRecord = z.infer<typeof driverRecordSchema>;

export const userRecordSchema = accountSchema.extend({
  emailConfirmed: z.boolean(),
  blocked: z.boolean(),
  /** Riding or driving on a trip that has started. */
  onTrip: z.boolean(),
});
export type UserRecord = z.infer<typeof userRecordSchema>;

/** `confirmed` is false until an operator has saved the table. */
export const fareTableRecordSchema = fareTableSchema.extend({ confirmed: z.boolean() });
export type FareTableRecord = z.infer<typeof fareTableRecordSchema>;

export const rideOptionRecordSchema = rideOptionSchema.extend({
  enabled: z.boolean(),
  fares: fareTableRecordSchema,
});
export type RideOptionRecord = z.infer<typeof rideOptionRecordSchema>;

/** Reasons to look at a ride. */
const reviewFlags = [
  'poor_track',
  'over_new_estimate',
  'silent_driver',
  'cancelled_after_start',
  'rider_no_show',
  'far_arrival',
  'far_completion',
  'doubtful_start',
  'cash_differs',
  'cash_unpaid',
  'long_detour',
  'meter_left_on',
  'shared_phone',
  'rider_cancels_often',
  'driver_cancels_often',
  'returning_user',
  'low_rating',
  'refund_declined',
] as const;
export const rideFlagSchema = z.enum([...reviewFlags, ...refundFlags]);
export type RideFlag = z.infer<typeof rideFlagSchema>;

export const rideRowSchema = tripSchema.omit({ viewer: true }).extend({
  riderName: z.string().nullable(),
  driverName: z.string().nullable(),
  ratings: z.array(ratingRecordSchema),
  /** Those that no operator has cleared. */
  flags: z.array(rideFlagSchema),
});
export type RideRow = z.infer<typeof rideRowSchema>;

/** The receipt with both sides' money, and no PIN. */
export const rideRecordSchema = receiptSchema.omit({ rating: true, feeReview: true }).extend({
  riderId: idSchema,
  driverId: idSchema.nullable(),
  flags: z.array(rideFlagSchema),
  refundable: amountSchema,
  /** What the distance of a trip cancelled after its start would add; null when there is none to bill. */
  billable: amountSchema.nullable(),
  /** The most that an operator may correct the fare to; null unless the ride was completed and flagged. */
  correctableUpTo: amountSchema.nullable(),
  riderBalanceDue: amountSchema,
  /** Each refund, waiver and payment that an operator recorded, oldest first. */
  adjustments: z.array(
    z.object({
      at: instantSchema,
      kind: z.enum(['refund', 'waiver', 'payment']),
      amount: amountSchema,
      state: z.enum(['pending', 'succeeded', 'failed']),
      reason: z.string().nullable(),
      operatorName: z.string().nullable(),
    }),
  ),
  /** While the ride has a driver: the latest position, when it was taken, and the way there as an encoded line. */
  vehicle: pointSchema.extend({ at: instantSchema, trail: z.string() }).nullable(),
  reports: z.array(safetyReportSchema),
  timeline: z.array(z.object({ at: instantSchema, event: z.string(), detail: z.string().nullable() })),
  /** With every driver that the ride has had, oldest first. */
  messages: z.array(rideMessageSchema.extend({ driverName: z.string().nullable() })),
  offers: z.array(
    z.object({
      driverId: idSchema,
      driverName: z.string().nullable(),
      sentAt: instantSchema,
      response: z.enum(['pending', 'accepted', 'declined', 'expired']),
    }),
  ),
  payments: z.array(
    z.object({
      at: instantSchema,
      kind: z.enum(['authorise', 'capture', 'charge', 'void', 'refund']),
      amount: amountSchema,
      state: z.enum(['pending', 'succeeded', 'failed']),
    }),
  ),
});
export type RideRecord = z.infer<typeof rideRecordSchema>;

/** Positive: the operator owes the driver. */
export const driverBalanceSchema = z.object({
  userId: idSchema,
  name: z.string().nullable(),
  plate: z.string().nullable(),
  balance: amountSchema,
});
export type DriverBalance = z.infer<typeof driverBalanceSchema>;

export const settlementSchema = z.object({
  id: z.int(),
  at: instantSchema,
  direction: z.enum(['paid', 'received']),
  amount: amountSchema,
});
export type Settlement = z.infer<typeof settlementSchema>;

/** What an operator sets in a fare table. */
export const fareFiguresSchema = fareTableSchema.omit({ vehicleType: true, currency: true });
export type FareFigures = z.infer<typeof fareFiguresSchema>;

export const operatorActionSchema = z.object({
  id: idSchema,
  at: instantSchema,
  operatorId: idSchema,
  /** Empty once the operator's account is deleted. */
  operatorEmail: z.string(),
  operatorName: z.string().nullable(),
  action: z.string(),
  targetId: z.string().nullable(),
  /** The user concerned: the target, a ride's rider, or a report's author. */
  person: z.object({ id: idSchema, name: z.string().nullable(), email: z.string().nullable() }).nullable(),
  rideId: idSchema.nullable(),
  reportId: idSchema.nullable(),
  /** What the gateway has not yet given back of a refund, or has declined to. */
  unpaid: z.object({ pending: amountSchema, declined: amountSchema }).nullable(),
  /** As stored. `money`, `fares` and `note` are its parts. */
  detail: z.string().nullable(),
  money: z.object({ amount: amountSchema, currency: z.string() }).nullable(),
  fares: fareFiguresSchema.nullable(),
  note: z.string().nullable(),
});
export type OperatorAction = z.infer<typeof operatorActionSchema>;

/** What a completed ride was estimated at, and what came of it. */
export const rideOutcomeSchema = z.object({
  rideId: idSchema,
  vehicleType: vehicleTypeSchema,
  estimatedS: z.int(),
  actualS: z.int(),
  estFare: amountSchema,
  finalFare: amountSchema,
  atCap: z.boolean(),
});
export type EstimatedRide = z.infer<typeof rideOutcomeSchema>;

/** Another account that seems to be the same person's, and that is blocked, suspended or in debt. */
export const linkedAccountSchema = z.object({
  userId: idSchema,
  matchedBy: z.array(z.enum(['licence', 'email', 'phone'])),
  deleted: z.boolean(),
  blocked: z.boolean(),
  suspended: z.boolean(),
  /** As a rider and as a driver together. */
  owes: amountSchema,
});
export type LinkedAccount = z.infer<typeof linkedAccountSchema>;

/** What a driver may owe before cash requests stop. Null is no limit, which only free fares lead to. */
export const debtLimitSchema = z.object({ amount: amountSchema.nullable(), isDefault: z.boolean() });
export type DebtLimit = z.infer<typeof debtLimitSchema>;
