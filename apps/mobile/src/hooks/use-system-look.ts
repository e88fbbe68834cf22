import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance } from 'react-native';

import { usePreferences } from '@/stores/preferences';

import { usePalette } from './use-palette';

/** Has what the system draws, such as the keyboard, follow the chosen appearance. */
export function useSystemLook(): void {
  const appearance = usePreferences((state) => state.appearance);
  const { page } = usePalette();
  useEffect(
    () => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    [appearance],
  );
  useEffect(() => void setBackgroundColorAsync(page), [page]);
}
