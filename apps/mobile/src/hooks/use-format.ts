import { useMemo } from 'react';

import { useReader } from '@/locales/i18n';
import { type Formats, formatsFor } from '@/utils/formats';

import { useCity } from './use-account';

export function useFormat(): Formats {
  const reader = useReader();
  const city = useCity();
  return useMemo(() => formatsFor(reader, city), [reader, city]);
}
