import { Unreachable } from '@ride/client';
import {
  type FieldProblem,
  fieldProblems,
  isRefusal,
  refusals,
  type ServiceContact,
  supportLine,
} from '@ride/contract';

import { serviceOf } from '@/hooks/use-service';
import type { Translate } from '@/locales/i18n';
import { useSession } from '@/stores/session';

/** A schema's message for one field, as a sentence. */
export function fieldErrorMessage(problem: string | undefined, t: Translate): string {
  const known = problem !== undefined && Object.hasOwn(fieldProblems, problem);
  return t(`problems.field.${known ? (problem as FieldProblem) : 'invalid'}`);
}

/** How to reach the operator, or nothing if they have not said. */
export function supportSentence(service: ServiceContact, t: Translate): string {
  const contact = supportLine(service);
  return contact && t('service.contact', { contact });
}

/** A translated message for any error that a call threw. */
export function errorMessage(error: unknown, t: Translate): string {
  if (error instanceof Unreachable) return t('problems.unreachable');
  if (!isRefusal(error)) return t('problems.unknown');
  // A newer server may refuse with a code that this app can't translate.
  if (!Object.hasOwn(refusals, error.code)) return error.message;
  const sentence = t(`problems.refusal.${error.code}`);
  const support =
    /contact the operator/i.test(refusals[error.code][1]) &&
    supportSentence(serviceOf(useSession.getState()), t);
  return support ? `${sentence} ${support}` : sentence;
}
