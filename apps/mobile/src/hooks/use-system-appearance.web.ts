import { useEffect } from 'react';

import { useScheme } from './use-palette';
import { useLocale } from './use-translation';

/** Sets the document's colour scheme and language. */
export function useSystemAppearance(): void {
  const scheme = useScheme();
  const locale = useLocale();
  useEffect(() => {
    document.documentElement.style.colorScheme = scheme;
    document.documentElement.lang = locale;
  }, [scheme, locale]);
}
