import { inLanguage, isStandardOption, type OptionLabel, type RideOption } from '@ride/contract';

import { useLanguage, useTranslation } from './use-translation';

interface OptionText {
  name(optionId: string, label: OptionLabel): string;
  /** True when the app's own sentences about "a bike" or "a car" name this option rightly. */
  isPlain(optionId: string, label: OptionLabel): boolean;
  description(option: RideOption): string;
}

/** The operator's words in the reader's language. Where a standard option has none, the app has its own. */
export function useOptionText(): OptionText {
  const t = useTranslation();
  const language = useLanguage();
  const name: OptionText['name'] = (optionId, { names }) =>
    names[language] ??
    (isStandardOption(optionId) ? t(`common.vehicle.${optionId}`) : inLanguage(names, language));
  return {
    name,
    isPlain: (optionId, label) =>
      isStandardOption(optionId) && name(optionId, label) === t(`common.vehicle.${optionId}`),
    description: ({ optionId, descriptions }) =>
      isStandardOption(optionId) ? (descriptions[language] ?? '') : inLanguage(descriptions, language),
  };
}
