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
  /** The street that the place's address names, where a vehicle should stop for it. */
  street: z.string().optional(),
  /** The map lacks this house, so its position is an estimate that the rider should check. */
  approximate: z.boolean().optional(),
});
export type FoundPlace = z.infer<typeof foundPlaceSchema>;

export const placeLabelSchema = lineSchema(limits.labelLength);
export const savedPlaceSchema = stopSchema.extend({ id: idSchema, label: placeLabelSchema });
export type SavedPlace = z.infer<typeof savedPlaceSchema>;

export function stopAt({ name, address, lat, lng }: FoundPlace): Stop {
  const full = address.startsWith(name) ? address : [name, address].filter(Boolean).join(', ');
  return { address: full.slice(0, limits.addressLength), lat, lng };
}
