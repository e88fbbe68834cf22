import type { Core } from '../../core/core';
import type { Erasure } from '../../core/erasure';
import type { Tx } from '../../database/transact';
import type { Access } from '../sign-in/access';

export interface AccountsDeps extends Pick<Core, 'city' | 'clock' | 'db' | 'log' | 'random'> {
  access: Access;
  /** In the transaction that changes a user's name. A thrown `Refusal` calls it off. */
  onRenamed: (tx: Tx, userId: string, oldName: string) => Promise<void>;
  /** Runs every feature's `erase`. */
  eraseUser: (tx: Tx, userId: string) => Promise<void>;
  /** Runs every feature's `eraseTraces`. */
  eraseTraces: (erasure: Erasure) => AsyncGenerator<void>;
}
