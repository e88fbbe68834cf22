import type { Wallet } from '@ride/contract';

import { useTripDraft } from '@/stores/trip-draft';

import { queries, queryClient } from './queries';

const defaultOf = (wallet?: Wallet): string | undefined =>
  wallet?.cards.find(({ isDefault }) => isDefault)?.id;

/** Applies the reply to a change that the user made. A new default replaces the method that they picked before. */
export function applyWallet(
  wallet: Wallet,
  before = queryClient.getQueryData(queries.wallet.queryKey),
): void {
  const wasDeleted = wallet.cards.length < (before?.cards.length ?? 0);
  if (!wasDeleted && defaultOf(wallet) !== defaultOf(before)) useTripDraft.setState({ payment: null });
  queryClient.setQueryData(queries.wallet.queryKey, wallet);
}
