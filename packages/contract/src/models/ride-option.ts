import { z } from 'zod';
import { limits } from '../limits';
import { idSchema, lineSchema, type VehicleType, vehicleTypeSchema } from './basics';

export const drawingsOf = {
  bike: ['motorbike', 'scooter'],
  car: ['saloon', 'premium', 'van'],
} as const satisfies Record<VehicleType, readonly string[]>;
const drawingSchema = z.enum([...drawingsOf.bike, ...drawingsOf.car]);
export type Drawing = z.infer<typeof drawingSchema>;

const MOST_LANGUAGES = 30;

/** An operator's text by language code, such as `{ en: 'Van', de: 'Großraum' }`. */
function translatedSchema(maxLength: number): z.ZodRecord<z.ZodString, z.ZodString> {
  return z
    .record(z.string().regex(/^[a-z]{2,3}(-\w{2,8})?$/), lineSchema(maxLength))
    .refine((texts) => Object.keys(texts).length <= MOST_LANGUAGES, 'too_long');
}

/** How an option is shown. A ride keeps the one that it was booked under. */
export const optionLabelSchema = z.object({
  names: translatedSchema(limits.optionNameLength).refine(
    (names) => Object.keys(names).length > 0,
    'required',
  ),
  drawing: drawingSchema,
});
export type OptionLabel = z.infer<typeof optionLabelSchema>;

export const rideOptionSchema = optionLabelSchema.extend({
  optionId: idSchema,
  /** Decides routing, and never changes. */
  vehicleType: vehicleTypeSchema,
  descriptions: translatedSchema(limits.optionDescriptionLength),
  seats: z.int().min(1).max(limits.seats),
});
export type RideOption = z.infer<typeof rideOptionSchema>;

export const optionIdsSchema = z.array(idSchema).min(1, 'required').max(limits.rideOptions);
