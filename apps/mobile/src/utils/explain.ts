import { Unreachable } from '@ride/client';
import { type FieldProblem, fieldProblems, isRefusal, refusals } from '@ride/contract';

import type { Words } from '@/locales/words';

/** A schema's message for one field, as a sentence. */
export function explainProblem(problem: string | undefined, t: Words): string {
  const known = problem !== undefined && Object.hasOwn(fieldProblems, problem);
  return t(`problems.field.${known ? (problem as FieldProblem) : 'invalid'}`);
}

/** Whatever a call threw, as a sentence. */
export function explain(error: unknown, t: Words): string {
  if (error instanceof Unreachable) return t('problems.unreachable');
  if (!isRefusal(error)) return t('problems.unknown');
  // A newer server may refuse in a way that this app has no words for.
  return Object.hasOwn(refusals, error.code) ? t(`problems.refusal.${error.code}`) : error.message;
}
