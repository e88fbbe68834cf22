import type { Mode } from '@ride/contract';
import type { Generated, Selectable } from 'kysely';

export interface AccountTables {
  /** A deleted user's row stays, with every personal field null, since rides and the ledger refer to it. */
  users: {
    id: string;
    authSubject: string | null;
    email: string | null;
    name: string | null;
    /** The name as operators search for it. */
    searchName: string | null;
    phone: string | null;
    emergencyContact: string | null;
    isOperator: Generated<boolean>;
    activeMode: Generated<Mode>;
    ratingSum: Generated<number>;
    ratingCount: Generated<number>;
    createdAt: number;
    blockedAt: number | null;
    deletedAt: number | null;
  };
  /** What operators search: a row for each word of a user. `allWords` has a space before each of the others too. */
  user_words: { userId: string; word: string; allWords: string };
  /** Deleted users whose traces are still being removed. `identifiers` is their `Identity`, as JSON. */
  erasures: { userId: string; identifiers: string };
  /** Rides whose drop-off the rider took off their recent places. */
  hidden_dropoffs: { userId: string; rideId: string };
  saved_places: {
    id: string;
    userId: string;
    label: string;
    address: string;
    lat: number;
    lng: number;
    createdAt: number;
  };
}

export type UserRow = Selectable<AccountTables['users']>;
