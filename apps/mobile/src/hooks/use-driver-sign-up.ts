import { useEffect } from 'react';

import { toastFailure } from '@/components/common/toasts';
import { api } from '@/services/api';
import { usePreferences } from '@/stores/preferences';
import { applyAccount } from '@/stores/session';

/** Someone who came in by "I want to drive" lands on Driver Home, which leads to the application. */
export function useDriverSignUp(): void {
  useEffect(() => {
    if (!usePreferences.getState().wantsToDrive) return;
    usePreferences.setState({ wantsToDrive: false });
    api.setMode({ mode: 'driver' }).then(applyAccount, toastFailure);
  }, []);
}
