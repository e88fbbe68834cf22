import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { toast } from '@/components/common/toasts';
import { t } from '@/locales/i18n';
import { api } from '@/services/api';
import { cardPage } from '@/services/card-page';
import { queries } from '@/services/queries';
import { applyWallet } from '@/services/wallet';
import { isFinalRefusal } from '@/utils/final-refusal';

const pollMs = 5000;

interface AddCard {
  start: () => void;
  busy: boolean;
  error: Error | null;
  /** The gateway's page was shown and its result is not known. The server finds out by itself. */
  isUnconfirmed: boolean;
}

/** Adds a card on the gateway's own page, so its number never passes through the app. */
export function useAddCard(onAdded?: (cardId: string) => void): AddCard {
  /** How many cards there were when a setup was left unconfirmed. */
  const [countBefore, setCountBefore] = useState<number>();
  const { data: wallet } = useQuery({
    ...queries.wallet,
    refetchInterval: ({ state }) => countBefore === (state.data?.cards.length ?? 0) && pollMs,
  });
  const count = wallet?.cards.length ?? 0;

  async function addCard(): Promise<void> {
    setCountBefore(undefined);
    const setup = api.startCardSetup({ returnTo: cardPage.returnTo });
    await cardPage.show(setup);
    const { setupId } = await setup;
    const reply = await api.finishCardSetup({ setupId }).catch((error: unknown) => {
      if (isFinalRefusal(error)) throw error;
      setCountBefore(count);
    });
    if (!reply) return;
    const { addedCardId, ...changed } = reply;
    applyWallet(changed, wallet);
    if (addedCardId === null) return;
    const wasSaved = wallet?.cards.some(({ id }) => id === addedCardId);
    toast(t(wasSaved ? 'account.wallet.already' : 'account.wallet.added'));
    onAdded?.(addedCardId);
  }

  const { mutate, isPending, error } = useMutation({ mutationFn: addCard });
  return { start: () => mutate(), busy: isPending, error, isUnconfirmed: countBefore === count };
}
