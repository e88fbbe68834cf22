import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance } from 'react-native';

import { usePreferences } from '@/stores/preferences';

import { usePalette } from './use-palette';

/** Applies the chosen appearance to native UI, such as the keyboard. */
export function useSystemAppearance(): void {
  const appearance = usePreferences((state) => state.appearance);
  const { page } = usePalette();
  useEffect(
    () => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    [appearance],
  );
  useEffect(() => void setBackgroundColorAsync(page), [page]);
}
