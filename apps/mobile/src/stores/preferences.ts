import type { Language } from '@ride/locales';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceStorage } from '@/services/device-storage';

export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  language: 'system' | Language;
  /** Chosen on Welcome. It is kept here since the app may be reloaded or ended during sign-in. */
  wantsToDrive?: boolean;
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ appearance: 'system', language: 'system' }), {
    name: 'preferences',
    storage: createJSONStorage(() => deviceStorage),
    skipHydration: true,
  }),
);
