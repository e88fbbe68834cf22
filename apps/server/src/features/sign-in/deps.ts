import type { Core } from '../../core/core';
import type { UserRow } from '../../database/tables/accounts';
import type { Mailer } from '../../runtime/mailer';
import type { Access } from './access';

export interface SignInDeps extends Pick<
  Core,
  'clock' | 'config' | 'db' | 'log' | 'realtime' | 'secret' | 'site'
> {
  access: Access;
  mailer: Mailer | null;
  /** The user behind a sign-in, made the first time that it is used. */
  ensureUser: (subject: string) => Promise<UserRow>;
}
