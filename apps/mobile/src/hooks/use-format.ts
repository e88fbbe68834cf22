import { useMemo } from 'react';

import { type Formats, formatsFor } from '@/utils/formats';

import { useCity } from './use-me';
import { useTongue } from './use-words';

export function useFormat(): Formats {
  const tongue = useTongue();
  const city = useCity();
  return useMemo(() => formatsFor(tongue, city), [tongue, city]);
}
