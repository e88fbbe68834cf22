import { useMemo } from 'react';

import { type Formats, formatsFor } from '@/utils/formats';

import { useCity } from './use-account';
import { useLocale } from './use-translation';

export function useFormat(): Formats {
  const locale = useLocale();
  const city = useCity();
  return useMemo(() => formatsFor(locale, city), [locale, city]);
}
