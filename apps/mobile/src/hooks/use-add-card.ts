import { useMutation } from '@tanstack/react-query';

import { toast } from '@/components/common/toasts';
import { t } from '@/locales/i18n';
import { api } from '@/services/api';
import { cardPage } from '@/services/card-page';
import { queries, queryClient } from '@/services/queries';

async function addCard(): Promise<string | null> {
  const setup = api.startCardSetup({ returnTo: cardPage.returnTo });
  await cardPage.show(setup);
  const { addedCardId, ...wallet } = await api.finishCardSetup({ setupId: (await setup).setupId });
  queryClient.setQueryData(queries.wallet.queryKey, wallet);
  return addedCardId;
}

/** Adds a card on the gateway's own page, so its number never passes through the app. */
export function useAddCard(onAdded?: (cardId: string) => void): {
  start: () => void;
  busy: boolean;
  error: Error | null;
} {
  const { mutate, isPending, error } = useMutation({
    mutationFn: addCard,
    onSuccess(cardId) {
      if (cardId === null) return;
      toast(t('account.wallet.added'));
      onAdded?.(cardId);
    },
  });
  return { start: () => mutate(), busy: isPending, error };
}
