import type { PaymentChoice, SavedCard } from '@ride/contract';
import { useQuery } from '@tanstack/react-query';

import { queries } from '@/services/queries';
import { useTripDraft } from '@/stores/trip-draft';

import { useCity } from './use-account';

export interface Payment {
  /** Null while it depends on a wallet that has not loaded. */
  choice: PaymentChoice | null;
  /** Null for cash. */
  card: SavedCard | null;
  cards: SavedCard[];
  /** Comes off the next ride, however that is paid. */
  credit: number;
  /** Booking waits until the balance is settled. */
  isPaused: boolean;
  /** Set when the wallet has failed to load. */
  reload?: () => void;
}

/** How the next ride is paid: the rider's pick, or else their default card, or else cash. */
export function usePayment(): Payment {
  const picked = useTripDraft((draft) => draft.payment);
  const { cardsAccepted } = useCity();
  const wallet = useQuery(queries.wallet);
  const cards = (cardsAccepted && wallet.data?.cards) || [];
  const standing = { credit: wallet.data?.credit ?? 0, isPaused: wallet.data?.bookingPaused ?? false };
  const isMissing = cardsAccepted && !wallet.data;
  const reload = isMissing && wallet.isError ? () => void wallet.refetch() : undefined;
  if (picked?.method === 'cash') return { choice: picked, card: null, cards, ...standing, reload };
  if (isMissing) return { choice: null, card: null, cards, ...standing, reload };
  const card =
    cards.find(({ id }) => id === picked?.cardId) ?? cards.find(({ isDefault }) => isDefault) ?? null;
  return {
    choice: card ? { method: 'card', cardId: card.id } : { method: 'cash' },
    card,
    cards,
    ...standing,
  };
}
