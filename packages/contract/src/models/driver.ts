import { z } from 'zod';
import { limits } from '../limits';
import { idSchema, instantSchema, lineSchema, pointSchema, vehicleTypeSchema } from './basics';

export const driverStatusSchema = z.enum(['pending', 'approved', 'rejected', 'suspended']);
export type DriverStatus = z.infer<typeof driverStatusSchema>;

export const photoKinds = ['licence', 'registration', 'selfie'] as const;
export const photoKindSchema = z.enum(photoKinds);
export type PhotoKind = z.infer<typeof photoKindSchema>;

const photoIdSchema = z.string('required').min(1, 'required').pipe(idSchema);

/** A list, so that each rider reads it in their own language. */
export const vehicleColours = [
  'white',
  'silver',
  'grey',
  'black',
  'blue',
  'green',
  'yellow',
  'orange',
  'red',
  'brown',
] as const;
export const vehicleColourSchema = z.enum(vehicleColours, 'required');
export type VehicleColour = z.infer<typeof vehicleColourSchema>;

export const applicationSchema = z.object({
  vehicleType: z.enum(vehicleTypeSchema.options, 'required'),
  /** Make and model. */
  make: lineSchema(limits.nameLength),
  plate: lineSchema(16)
    .toUpperCase()
    .regex(/^(?=.*[\p{L}\p{N}])[\p{L}\p{M}\p{N}\p{Pd} .·:]+$/u, 'plate_invalid'),
  /** The app asks for it. A client of 0.2.0 sends none. */
  colour: vehicleColourSchema.optional(),
  licenceNo: lineSchema(40),
  /** Ids from `uploadPhoto`. */
  photos: z.object({ licence: photoIdSchema, registration: photoIdSchema, selfie: photoIdSchema }),
});
export type DriverApplication = z.infer<typeof applicationSchema>;

/** Plates and licence numbers compare without case, spaces or punctuation. */
export function comparableCode(code: string): string {
  return code
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export const driverProfileSchema = z.object({
  status: driverStatusSchema,
  vehicleType: vehicleTypeSchema,
  /** The ride options that an operator lets this vehicle serve, and those of them that the driver takes. */
  allowedOptionIds: z.array(idSchema),
  takenOptionIds: z.array(idSchema),
  make: z.string(),
  plate: z.string(),
  colour: vehicleColourSchema.nullable(),
  licenceNo: z.string(),
  /** Its last day, as an operator recorded it. After that the driver can't go online. */
  licenceExpiresOn: z.iso.date().nullable(),
  photos: z.object({ licence: idSchema, registration: idSchema, selfie: idSchema }),
  /** Why the application was rejected or the driver suspended. */
  rejectReason: z.string().nullable(),
  online: z.boolean(),
  /** Set when it was the server that took the driver offline. */
  offlineReason: z.enum(['silence', 'suspended']).nullable(),
  appliedAt: instantSchema,
});
export type DriverProfile = z.infer<typeof driverProfileSchema>;

/** A GPS fix. It carries its age when sent, not a time, because phones' clocks can't be trusted. */
export const fixSchema = pointSchema.extend({
  heading: z.number().min(0).max(360).nullable(),
  accuracyM: z.number().min(0).max(1e7),
  ageMs: z.number().min(0).max(1e9),
});
export type Fix = z.infer<typeof fixSchema>;

/** Oldest fix first. With no fixes it says only that the driver is still there. */
export const pingSchema = z.object({ fixes: z.array(fixSchema).max(limits.fixesPerPing) });
export type Ping = z.infer<typeof pingSchema>;

export const nearbyVehicleSchema = pointSchema.extend({
  vehicleType: vehicleTypeSchema,
  heading: z.number(),
});
export type NearbyVehicle = z.infer<typeof nearbyVehicleSchema>;
