import { defaultServiceDetails, type ServiceContact } from '@ride/contract';

import { type SessionState, useSession } from '@/stores/session';

/** The default stands in before the server's first answer. */
export function serviceOf({ city }: SessionState): ServiceContact {
  return city?.service ?? defaultServiceDetails;
}

export function useService(): ServiceContact {
  return useSession(serviceOf);
}
