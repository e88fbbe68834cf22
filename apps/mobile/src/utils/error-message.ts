import { Unreachable } from '@ride/client';
import { type FieldProblem, fieldProblems, isRefusal, refusals } from '@ride/contract';

import type { Translate } from '@/locales/i18n';

/** A schema's message for one field, as a sentence. */
export function fieldErrorMessage(problem: string | undefined, t: Translate): string {
  const known = problem !== undefined && Object.hasOwn(fieldProblems, problem);
  return t(`problems.field.${known ? (problem as FieldProblem) : 'invalid'}`);
}

/** A translated message for any error that a call threw. */
export function errorMessage(error: unknown, t: Translate): string {
  if (error instanceof Unreachable) return t('problems.unreachable');
  if (!isRefusal(error)) return t('problems.unknown');
  // A newer server may refuse with a code that this app can't translate.
  return Object.hasOwn(refusals, error.code) ? t(`problems.refusal.${error.code}`) : error.message;
}
