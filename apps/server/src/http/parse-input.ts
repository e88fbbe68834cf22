import { limits, Refusal } from '@ride/contract';
import type { z } from 'zod';

/** No route takes a longer list. */
const MOST_ITEMS = limits.fixesPerPing;

/** Zod checks each item before a list's length, and the errors of thousands would keep everyone waiting. */
function assertShortLists(input: unknown): void {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) return;
  for (const [field, value] of Object.entries(input)) {
    if (Array.isArray(value) && value.length > MOST_ITEMS) throw Refusal.ofField(field, 'too_long');
  }
}

/** Refuses with the fields that are wrong. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  assertShortLists(input);
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw Refusal.ofIssues(parsed.error.issues);
  return parsed.data;
}
