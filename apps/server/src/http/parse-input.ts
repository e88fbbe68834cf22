import { Refusal } from '@ride/contract';
import type { z } from 'zod';

/** Refuses with the fields that are wrong. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw Refusal.ofIssues(parsed.error.issues);
  return parsed.data;
}
