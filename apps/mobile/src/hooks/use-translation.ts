import { useMemo } from 'react';

import { type Locale, resolveLocale, type Translate, translators } from '@/locales/i18n';
import { usePreferences } from '@/stores/preferences';

export function useLocale(): Locale {
  const choice = usePreferences((state) => state.language);
  return useMemo(() => resolveLocale(choice), [choice]);
}

export function useTranslation(): Translate {
  return translators[useLocale()];
}
