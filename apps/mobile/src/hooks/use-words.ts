import { useMemo } from 'react';

import { type Tongue, tongueFor, type Words, wordsIn } from '@/locales/words';
import { usePreferences } from '@/stores/preferences';

export function useTongue(): Tongue {
  const choice = usePreferences((state) => state.language);
  return useMemo(() => tongueFor(choice), [choice]);
}

export function useWords(): Words {
  return wordsIn[useTongue()];
}
