import { fieldProblems, type FieldProblem, type RefusalCode, refusals } from '@ride/contract';

const sentences = Object.entries(refusals).map(([code, [, sentence]]) => [code, sentence]);

export const problems = {
  refusal: Object.fromEntries(sentences) as Record<RefusalCode, string>,
  field: fieldProblems as Record<FieldProblem, string>,
  unreachable: 'We can’t reach the service. Check your connection.',
  unknown: 'Something went wrong. Please try again.',
};
