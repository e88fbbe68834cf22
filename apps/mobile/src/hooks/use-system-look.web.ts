import { useEffect } from 'react';

import { useScheme } from './use-palette';
import { useTongue } from './use-words';

/** Has the browser's scroll bars and its screen reader follow the chosen appearance and language. */
export function useSystemLook(): void {
  const scheme = useScheme();
  const tongue = useTongue();
  useEffect(() => {
    document.documentElement.style.colorScheme = scheme;
    document.documentElement.lang = tongue;
  }, [scheme, tongue]);
}
