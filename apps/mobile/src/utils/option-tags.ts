import type { QuotedOption } from '@ride/contract';

export type OptionTag = 'cheaper' | 'quicker' | 'cheapest' | 'quickest';

const minutesToArrive = ({ pickupEtaS, durationS }: QuotedOption): number =>
  pickupEtaS === null ? Infinity : Math.round((pickupEtaS + durationS) / 60);

/** The one with the least, and the cheaper of any that tie. None when all are alike. */
function winner(options: QuotedOption[], score: (option: QuotedOption) => number): QuotedOption | undefined {
  const least = Math.min(...options.map(score));
  const best = options.filter((option) => score(option) === least);
  return best.length < options.length ? best.sort((a, b) => a.fare.total - b.fare.total)[0] : undefined;
}

export function tagsOf(option: QuotedOption, options: QuotedOption[]): OptionTag[] {
  const isPair = options.length === 2;
  const tags: OptionTag[] = [];
  if (option === winner(options, ({ fare }) => fare.total)) tags.push(isPair ? 'cheaper' : 'cheapest');
  if (option === winner(options, minutesToArrive)) tags.push(isPair ? 'quicker' : 'quickest');
  return tags;
}
