import { z } from 'zod';
import { amountSchema, idSchema, instantSchema, pointSchema } from './basics';

export const daySchema = z.iso.date('invalid');

/** What waits for an operator. Counts stop at 100. */
export const overviewSchema = z.object({
  pendingDrivers: z.int(),
  openReports: z.int(),
  openSos: z.int(),
  flaggedRides: z.int(),
  feesToRefund: z.int(),
  lowRatings: z.int(),
  /** Of approved drivers: run out, or about to. */
  expiringLicences: z.int(),
  faresConfirmed: z.boolean(),
});

/** A ride counts once it has ended, on the day of its request. Money counts on the day of its ledger entry. */
export const totalsSchema = z.object({
  rides: z.int(),
  completed: z.int(),
  /** No driver was found, or the rider gave up after waiting for one. */
  unserved: z.int(),
  /** The mean, from the request to the driver's arrival. */
  pickupWaitS: z.int().nullable(),
  /** With cancel fees, and before refunds and waivers. */
  fares: amountSchema,
  commission: amountSchema,
});
export type Totals = z.infer<typeof totalsSchema>;

/** Where there are too many to tell apart, neighbours make one dot, with no `id`. */
export const mapDotSchema = pointSchema.extend({ count: z.int(), id: idSchema.nullable() });
export type MapDot = z.infer<typeof mapDotSchema>;

const dots = z.array(mapDotSchema);

export const todaySchema = z.object({
  /** The city's date now. */
  today: daySchema,
  from: daySchema,
  to: daySchema,
  total: totalsSchema,
  /** Those on which anything happened, in order. */
  days: z.array(totalsSchema.extend({ day: daySchema })),
  driversOnline: z.int(),
  map: z.object({
    /** Drivers who can take a request. The others' ids are those of rides. */
    free: dots,
    underWay: dots,
    searching: dots,
    /** The latest pickups of these days that nobody served. */
    unserved: dots,
  }),
  waiting: overviewSchema,
});
export type Today = z.infer<typeof todaySchema>;

/** Ratings of this many stars or fewer wait for an operator. */
export const LOW_RATING_STARS = 2;

export const ratingRecordSchema = z.object({
  rideId: idSchema,
  by: z.enum(['rider', 'driver']),
  authorId: idSchema,
  authorName: z.string().nullable(),
  stars: z.int(),
  comment: z.string().nullable(),
  at: instantSchema,
});
export type RatingRecord = z.infer<typeof ratingRecordSchema>;
