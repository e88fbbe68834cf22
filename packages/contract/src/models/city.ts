import { z } from 'zod';
import { pointSchema } from './basics';
import { serviceContactSchema } from './service';

const cityInfoSchema = z.object({
  name: z.string(),
  country: z.string(),
  currency: z.string(),
  /** In whole units of the currency, where the city has set its own. */
  smallestCoin: z.number().optional(),
  timeZone: z.string(),
  emergencyNumber: z.string(),
  centre: pointSchema,
  /** West, south, east, north. */
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  credit: z.string(),
});
export type CityInfo = z.infer<typeof cityInfoSchema>;

export const serviceInfoSchema = cityInfoSchema.omit({ smallestCoin: true }).extend({
  /** Fares and fees are rounded down to this many minor units. */
  fareStep: z.int(),
  service: serviceContactSchema,
  /** Those of `timeZone`, oldest first, for a phone that doesn't know the zone. */
  utcOffsets: z.array(z.object({ from: z.number(), minutes: z.int() })),
  demo: z.boolean(),
  cardsAccepted: z.boolean(),
});
export type ServiceInfo = z.infer<typeof serviceInfoSchema>;
