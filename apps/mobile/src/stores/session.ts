import { type Account, defaultServiceDetails, fareStepOf, type ServiceInfo } from '@ride/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceStorage } from '@/services/device-storage';

export interface SessionState {
  status: 'starting' | 'signed-out' | 'signed-in';
  /** Both are kept on the device, so that the app opens without a network. */
  account: Account | null;
  city: ServiceInfo | null;
  /** Why the account or the city could not be fetched. */
  failure: unknown;
  /** The notice shown on Welcome. */
  notice: 'expired' | 'blocked' | 'failed' | null;
}

/** What a city that release 0.2.0 stored lacks, until the server has answered. */
function addedSince020(city: ServiceInfo): Partial<ServiceInfo> {
  return { fareStep: fareStepOf(city), service: defaultServiceDetails };
}

export const useSession = create<SessionState>()(
  persist(
    (): SessionState => ({ status: 'starting', account: null, city: null, failure: null, notice: null }),
    {
      name: 'session',
      storage: createJSONStorage(() => deviceStorage),
      partialize: ({ account, city }) => ({ account, city }),
      merge: (stored, initial) => {
        const { account = null, city = null } = (stored ?? {}) as Partial<SessionState>;
        return { ...initial, account, city: city && { ...addedSince020(city), ...city } };
      },
      skipHydration: true,
    },
  ),
);

export function applyAccount(account: Account): void {
  useSession.setState({ account });
}

export function onSessionEnd(listener: () => void): void {
  useSession.subscribe(({ status }, before) => {
    if (status === 'signed-out' && before.status === 'signed-in') listener();
  });
}

/** Does nothing unless someone is signed in, so that a late 401 leaves no stray notice. */
export function endSession(notice: SessionState['notice'] = null): void {
  if (useSession.getState().status !== 'signed-in') return;
  useSession.setState({ status: 'signed-out', account: null, failure: null, notice });
}
