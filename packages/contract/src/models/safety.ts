import { z } from 'zod';
import { limits } from '../limits';
import { idSchema, instantSchema, paragraphSchema, pointSchema, vehicleTypeSchema } from './basics';
import { driverLocationSchema, liveRouteSchema, rideDriverSchema, rideStatusSchema } from './ride';
import { stopSchema } from './place';

export const reportCategories = [
  'unsafe_driving',
  'harassment',
  'accident',
  'driver_mismatch',
  'fare',
  'lost_item',
  'other',
] as const;

export const reportFormSchema = z.object({
  category: z.enum(reportCategories, 'required'),
  text: paragraphSchema(limits.reportLength).min(1, 'required'),
});

const partySchema = z.object({ id: idSchema, name: z.string().nullable(), phone: z.string().nullable() });

export const safetyReportSchema = z.object({
  id: idSchema,
  rideId: idSchema.nullable(),
  reporterId: idSchema,
  reporterName: z.string().nullable(),
  reporterPhone: z.string().nullable(),
  /** The reporter's. */
  emergencyContact: z.string().nullable(),
  /** Null, as are the two sides, for a report about no ride. */
  reporterRole: z.enum(['rider', 'driver']).nullable(),
  rider: partySchema.nullable(),
  /** The driver and the plate of the moment when it was raised. */
  driver: partySchema.extend({ plate: z.string().nullable() }).nullable(),
  category: z.enum([...reportCategories, 'sos']),
  text: z.string(),
  position: pointSchema.nullable(),
  /** When the position was measured, which may be long before the report. */
  positionAt: instantSchema.nullable(),
  status: z.enum(['open', 'closed']),
  createdAt: instantSchema,
  /** When an open SOS was last sent again. */
  repeatedAt: instantSchema.nullable(),
  /** What the reporter reads in the app. */
  answer: z.string().nullable(),
  answeredAt: instantSchema.nullable(),
  /** Only in an event: the server could not store this SOS, so no list has it. */
  unsaved: z.literal(true).optional(),
});
export type SafetyReport = z.infer<typeof safetyReportSchema>;

export const reportAnswerSchema = safetyReportSchema
  .pick({ id: true, rideId: true, category: true, text: true })
  .extend({ answer: z.string(), answeredAt: instantSchema });
export type ReportAnswer = z.infer<typeof reportAnswerSchema>;

/** What anyone with the link sees. Positions, the route and the stops go when the ride ends. */
export const sharedTripSchema = z.object({
  serverTime: instantSchema,
  status: rideStatusSchema,
  vehicleType: vehicleTypeSchema,
  riderName: z.string(),
  driver: rideDriverSchema.omit({ photoId: true, colour: true, trips: true }).nullable(),
  pickup: stopSchema.nullable(),
  dropoff: stopSchema.nullable(),
  route: liveRouteSchema.omit({ rideId: true }).nullable(),
  location: driverLocationSchema.omit({ rideId: true }).nullable(),
});
export type SharedTrip = z.infer<typeof sharedTripSchema>;
