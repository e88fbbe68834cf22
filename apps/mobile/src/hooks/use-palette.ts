import { type Palette, palettes } from '@/constants/theme';
import { useSystemScheme } from '@/hooks/use-system-scheme';
import { usePreferences } from '@/stores/preferences';

export function useScheme(): 'light' | 'dark' {
  const system = useSystemScheme();
  const chosen = usePreferences((state) => state.appearance);
  if (chosen !== 'system') return chosen;
  return system === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}
