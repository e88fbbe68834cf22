import { AsyncLocalStorage } from 'node:async_hooks';
import { supportLine } from '@ride/contract';
import { interpolate, type Language, loadStrings } from '@ride/locales';
import type { Delivery } from '../../runtime/mailer';
import { resetLink } from './credentials';
import type { SignInDeps } from './deps';

export interface DueMail {
  kind: 'confirm' | 'reset' | 'registered';
  to: string;
  token?: string;
}

export interface MailReader {
  language: Language;
  /** Whether the page that a link opens should lead on to the phone app. */
  usesPhoneApp: boolean;
}

const currentCall = new AsyncLocalStorage<{ mail?: DueMail }>();

/**
 * For better-auth's hooks. They only note the mail: it would hide a failure to send,
 * and a slow mail server would hold its transaction open.
 */
export function noteMail(
  kind: DueMail['kind'],
): (hook: { user: { email: string }; token?: string }) => Promise<void> {
  return async ({ user, token }) => {
    const call = currentCall.getStore();
    if (call) call.mail = { kind, to: user.email, token };
  };
}

/** Makes a call to better-auth, and returns the mail that it asked for, unsent. */
export async function withDueMail(
  call: () => Promise<Response>,
): Promise<{ response: Response; mail?: DueMail }> {
  const noted: { mail?: DueMail } = {};
  const response = await currentCall.run(noted, call);
  return { response, ...noted };
}

function linkOf(origin: string, { kind, token }: DueMail, { usesPhoneApp }: MailReader): string | undefined {
  if (!token) return undefined;
  const app = usesPhoneApp ? '&app=phone' : '';
  if (kind === 'reset') return resetLink(origin, token) + app;
  return `${origin}/auth/verify-email?${new URLSearchParams({ token, callbackURL: `/sign-in?verified=1${app}` })}`;
}

export async function sendMail(ctx: SignInDeps, due: DueMail, reader: MailReader): Promise<Delivery> {
  const { mail, service } = await loadStrings(reader.language);
  const { name } = ctx.service.contact;
  const contact = supportLine(ctx.service.contact);
  const link = linkOf(ctx.site.origin, due, reader);
  const signature = contact ? `${name}\n${interpolate(service.contact, { contact })}` : name;
  const paragraphs = [mail[due.kind].text, ...(link ? [link, mail.linkNote] : []), signature];
  return ctx.mail.send({
    senderName: name,
    to: due.to,
    subject: `${name}: ${mail[due.kind].subject}`,
    text: paragraphs.join('\n\n'),
  });
}
