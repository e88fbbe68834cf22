import { z } from 'zod';
import { limits } from '../limits';
import { amountSchema, instantSchema, vehicleTypeSchema } from './basics';
import { stopSchema } from './place';
import { rideOptionSchema } from './ride-option';

const rateSchema = z
  .int()
  .min(0)
  .max(limits.amount / 10);

export const ratesSchema = z.object({
  base: rateSchema,
  perKm: rateSchema,
  perMin: rateSchema,
  minimum: rateSchema,
  cancelFee: rateSchema,
});
export type Rates = z.infer<typeof ratesSchema>;

export const fareTableSchema = ratesSchema.extend({
  vehicleType: vehicleTypeSchema,
  currency: z.string(),
  surgeCap: z.number().min(1).max(5),
  commissionBp: z.int().min(0).max(10_000),
});
export type FareTable = z.infer<typeof fareTableSchema>;

/** The other lines add up to `total`. `capReduction` is zero or negative, and `rounding` has either sign. */
export const fareBreakdownSchema = z.object({
  base: amountSchema,
  distance: amountSchema,
  time: amountSchema,
  minimumTopUp: amountSchema,
  surge: amountSchema,
  capReduction: amountSchema,
  rounding: amountSchema,
  /** On a receipt: an operator's correction, or a part that waits for their approval. */
  adjustment: amountSchema.optional(),
  total: amountSchema,
});
export type FareBreakdown = z.infer<typeof fareBreakdownSchema>;

export const tripSizeSchema = z.object({ distanceM: z.int(), durationS: z.int() });
export type TripSize = z.infer<typeof tripSizeSchema>;

export const drawnTripSchema = tripSizeSchema.extend({ polyline: z.string() });
export type DrawnTrip = z.infer<typeof drawnTripSchema>;

const quotedOptionSchema = drawnTripSchema.extend({
  ...rideOptionSchema.shape,
  /** The nearest idle driver's drive to the pickup; null when nobody is in reach. */
  pickupEtaS: z.int().nullable(),
  /** `durationS` allows for heavier traffic than usual. */
  busyHour: z.boolean(),
  fare: fareBreakdownSchema,
  maxFare: amountSchema,
  rates: ratesSchema,
  /** 10,000 is no surge. The counts are its reason. */
  surgeBp: z.int(),
  openRequests: z.int(),
  idleDrivers: z.int(),
});
export type QuotedOption = z.infer<typeof quotedOptionSchema>;

export const quoteIdSchema = z.string().min(1).max(8000);

export const quoteSchema = z.object({
  id: quoteIdSchema,
  serverTime: instantSchema,
  expiresAt: instantSchema,
  pickup: stopSchema,
  dropoff: stopSchema,
  currency: z.string(),
  /** Owed from earlier rides, and collected with this one, outside its fare and cap. */
  balanceDue: amountSchema,
  /** Bikes, then cars, and the standard option first among its type. */
  options: z.array(quotedOptionSchema),
  /** Vehicles that have no road for this trip. Their options are left out. */
  unroutable: z.array(vehicleTypeSchema),
});
export type Quote = z.infer<typeof quoteSchema>;

/** The estimate for the whole trip if it went to a new drop-off. */
export const dropoffQuoteSchema = drawnTripSchema.extend({
  id: quoteIdSchema,
  expiresAt: instantSchema,
  dropoff: stopSchema,
  fare: fareBreakdownSchema,
  /** The ride goes there already, so confirming would change nothing. */
  isCurrent: z.boolean(),
});
export type DropoffQuote = z.infer<typeof dropoffQuoteSchema>;
