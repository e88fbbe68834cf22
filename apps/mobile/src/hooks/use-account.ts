import type { Account, ServiceInfo } from '@ride/contract';

import { useSession } from '@/stores/session';

// The screens behind Welcome are only mounted once both are known.

export function useAccount(): Account {
  const account = useSession((state) => state.account);
  if (!account) throw new Error('The account is not known yet');
  return account;
}

export function useCity(): ServiceInfo {
  const city = useSession((state) => state.city);
  if (!city) throw new Error('The city is not known yet');
  return city;
}
