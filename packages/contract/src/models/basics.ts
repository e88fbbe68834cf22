import { z } from 'zod';
import { limits } from '../limits';

export const idSchema = z.string().regex(/^[\w-]{1,64}$/, 'invalid');
/** Milliseconds since the epoch, on the server's clock. */
export const instantSchema = z.number();
/** Minor units of the city's currency. */
export const amountSchema = z.int();
export const positiveAmountSchema = z.int().min(1).max(limits.amount);
/** Chosen by the client. Sending the same key again has no second effect, and with other details is refused. */
export const idempotencyKeySchema = z.string().regex(/^[\w-]{8,64}$/, 'invalid');

/** On an operator's change: the `revisionOf` what they were looking at. */
export const seen = { seen: idSchema.optional() };

export const pointSchema = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });
/** A point in a query string, where numbers arrive as text. */
export const queryPointSchema = z.object({
  lat: z.coerce.number<number>().min(-90).max(90),
  lng: z.coerce.number<number>().min(-180).max(180),
});

export const vehicleTypes = ['bike', 'car'] as const;
export const vehicleTypeSchema = z.enum(vehicleTypes);
export type VehicleType = z.infer<typeof vehicleTypeSchema>;

// Control characters, lone surrogates and the direction marks that pasting brings along.
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/gu;

function cleanText(text: string): string {
  return text.replace(UNPRINTABLE, '').normalize('NFC').trim();
}

/** Free text that may be empty and may hold line breaks. */
export function paragraphSchema(maxLength: number): z.ZodString {
  return z.string('required').overwrite(cleanText).max(maxLength, 'too_long');
}

/** One line of text that must be filled in. */
export function lineSchema(maxLength: number): z.ZodString {
  return z
    .string('required')
    .overwrite((text) => cleanText(text).replace(/\s+/g, ' '))
    .min(1, 'required')
    .max(maxLength, 'too_long');
}

export const emptySchema = z.object({});
export const cursorSchema = z.object({
  cursor: z
    .string()
    .regex(/^[\w.:-]{1,200}$/, 'invalid')
    .optional(),
});

/** Newest first. Pass `nextCursor` back as `cursor` for the next page. */
export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
