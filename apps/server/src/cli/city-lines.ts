import { Refusal } from '@ride/contract';
import { z } from 'zod';

// What the city commands' JSON Lines have in common.

const EARLIEST = Date.UTC(2000, 0);
const LATEST = Date.UTC(2100, 0);
const WRONG_INSTANT = 'must be epoch milliseconds, or a time with its zone such as 2026-03-04T08:30:00+01:00';

/** Epoch seconds would be read as a day in 1970, so they are refused. */
export const instant = z
  .union([z.number(), z.iso.datetime({ offset: true }).transform((text) => Date.parse(text))], WRONG_INSTANT)
  .pipe(z.number().min(EARLIEST, WRONG_INSTANT).max(LATEST, WRONG_INSTANT));

// A fix in an impossible place is the matcher's to drop, not a reason to refuse the track.
export const pings = z.array(
  z.object({
    t: z.number(),
    lat: z.number(),
    lng: z.number(),
    accuracyM: z
      .number()
      .nullish()
      .transform((metres) => metres ?? 0),
  }),
);

export function describeFailure(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (error instanceof SyntaxError) return 'This line is not JSON.';
  if (!(error instanceof z.ZodError)) throw error;
  const [{ path, message }] = error.issues;
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}
