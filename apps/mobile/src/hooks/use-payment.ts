import type { PaymentChoice, SavedCard } from '@ride/contract';
import { useQuery } from '@tanstack/react-query';

import { queries } from '@/services/queries';
import { useTripDraft } from '@/stores/trip-draft';

import { useCity } from './use-account';

export interface Payment {
  choice: PaymentChoice;
  /** Null for cash. */
  card: SavedCard | null;
  cards: SavedCard[];
  /** False until the wallet has answered, when the choice may still change by itself. */
  known: boolean;
}

/** How the next ride is paid: the rider's pick, or else their default card, or else cash. */
export function usePayment(): Payment {
  const picked = useTripDraft((draft) => draft.payment);
  const { cardsAccepted } = useCity();
  const wallet = useQuery(queries.wallet);
  const cards = (cardsAccepted && wallet.data?.cards) || [];
  const card =
    picked?.method === 'cash'
      ? null
      : (cards.find(({ id }) => id === picked?.cardId) ?? cards.find(({ isDefault }) => isDefault) ?? null);
  return {
    choice: card ? { method: 'card', cardId: card.id } : { method: 'cash' },
    card,
    cards,
    known: !wallet.isPending,
  };
}
