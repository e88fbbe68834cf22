import type { Language } from '@ride/locales';
import { useLocales } from 'expo-localization';
import { useEffect } from 'react';

import { applyLanguage, type Translate, useReader } from '@/locales/i18n';
import { usePreferences } from '@/stores/preferences';

export function useLanguage(): Language {
  return useReader((reader) => reader.language);
}

export function useTranslation(): Translate {
  return useReader((reader) => reader.t);
}

/** Android and browsers change their language without restarting the app. */
export function useDeviceLanguage(): void {
  const locales = useLocales();
  useEffect(() => {
    // At launch, restoring the session applies the stored choice. A failed fetch leaves the language as it is.
    if (usePreferences.persist.hasHydrated())
      applyLanguage(usePreferences.getState().language).catch(() => undefined);
  }, [locales]);
}
