import { create } from 'zustand';

// React Native Web reads its media query at every render, and Chromium drops the change event of a query
// that was read just before it. This one is read only when it changes.
const prefersDark = window.matchMedia('(prefers-color-scheme: dark)');
const usePrefersDark = create<boolean>(() => prefersDark.matches);
prefersDark.addEventListener('change', ({ matches }) => usePrefersDark.setState(matches, true));

export function useSystemScheme(): 'light' | 'dark' {
  return usePrefersDark() ? 'dark' : 'light';
}
