import { useEffect } from 'react';

import { useScheme } from './use-palette';
import { useLanguage } from './use-translation';

/** Sets the document's colour scheme and language. */
export function useSystemAppearance(): void {
  const scheme = useScheme();
  const language = useLanguage();
  useEffect(() => {
    document.documentElement.style.colorScheme = scheme;
    document.documentElement.lang = language;
  }, [scheme, language]);
}
