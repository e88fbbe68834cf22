import type { Core } from '../../core/core';
import type { UserRow } from '../../database/tables/accounts';
import type { MailSender } from '../../runtime/mailer';
import type { ServiceDeps } from '../service/deps';
import type { Access } from './access';

export interface SignInDeps
  extends ServiceDeps, Pick<Core, 'clock' | 'config' | 'db' | 'log' | 'realtime' | 'secret' | 'site'> {
  access: Access;
  mail: MailSender;
  onSignedOut: (userId: string) => Promise<void>;
  /** The user behind a sign-in, made the first time that it is used. */
  ensureUser: (subject: string) => Promise<UserRow>;
}
