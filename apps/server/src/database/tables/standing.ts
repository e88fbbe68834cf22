import type { LinkedAccount } from '@ride/contract';

export interface StandingTables {
  /** Keyed hashes of a deleted account, kept for as long as it is blocked, suspended or in debt. */
  departed_identifiers: {
    hash: string;
    userId: string;
    kind: LinkedAccount['matchedBy'][number];
    suspended: boolean;
  };
}
