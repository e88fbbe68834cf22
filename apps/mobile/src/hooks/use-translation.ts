import type { Language } from '@ride/locales';

import { type Translate, useReader } from '@/locales/i18n';

export function useLanguage(): Language {
  return useReader((reader) => reader.language);
}

export function useTranslation(): Translate {
  return useReader((reader) => reader.t);
}
