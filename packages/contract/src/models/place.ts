import { z } from 'zod';
import { limits } from '../limits';
import { idSchema, lineSchema, pointSchema } from './basics';

/** A pickup or a drop-off. */
export const stopSchema = pointSchema.extend({ address: lineSchema(limits.addressLength) });
export type Stop = z.infer<typeof stopSchema>;

const placeKinds = [
  'address',
  'street',
  'district',
  'station',
  'bus_stop',
  'airport',
  'hospital',
  'pharmacy',
  'school',
  'shop',
  'food',
  'hotel',
  'leisure',
  'worship',
  'fuel',
  'place',
] as const;
export type PlaceKind = (typeof placeKinds)[number];

/** `name` is the first line of a search result and `address` the second. */
export const foundPlaceSchema = pointSchema.extend({
  name: z.string(),
  address: z.string(),
  kind: z.enum(placeKinds),
  /** The map lacks this house, so its position is an estimate that the rider should check. */
  approximate: z.boolean().optional(),
});
export type FoundPlace = z.infer<typeof foundPlaceSchema>;

/** Why a pasted link leads nowhere, with the English sentence. The app translates by code. */
export const searchHints = {
  short_link:
    'A shortened link does not say where it leads. Open it in your map app, then paste the coordinates or the plus code from there.',
  link_without_place:
    'That link holds no position. Paste the coordinates or the plus code, or type the address.',
  outside_city: 'That position is outside the service area.',
} as const;
export type SearchHint = keyof typeof searchHints;

export const searchReplySchema = z.object({
  places: z.array(foundPlaceSchema),
  hint: z.object({ code: z.enum(Object.keys(searchHints) as SearchHint[]), message: z.string() }).optional(),
});
export type SearchReply = z.infer<typeof searchReplySchema>;

/** A place that the operator added. Search ranks it first, and its pin is where a ride stops for it. */
export const operatorPlaceSchema = pointSchema.extend({
  id: idSchema,
  name: lineSchema(limits.nameLength),
  otherNames: z.array(lineSchema(limits.nameLength)).max(limits.otherNames, 'too_long').default([]),
});
export type OperatorPlace = z.infer<typeof operatorPlaceSchema>;

export const placeLabelSchema = lineSchema(limits.labelLength);
export const savedPlaceSchema = stopSchema.extend({ id: idSchema, label: placeLabelSchema });
export type SavedPlace = z.infer<typeof savedPlaceSchema>;

export function stopAt({ name, address, lat, lng }: FoundPlace): Stop {
  const full = address.startsWith(name) ? address : [name, address].filter(Boolean).join(', ');
  return { address: full.slice(0, limits.addressLength), lat, lng };
}
