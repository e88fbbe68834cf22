import type { MailState } from '@ride/contract';
import { createTransport } from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import type { Logger } from './log';

export interface Mail {
  /** Shown as the sender, unless MAIL_FROM has a name of its own. */
  senderName: string;
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<unknown>;
  /** Connects and signs in, and sends nothing. */
  verify?(): Promise<unknown>;
}

/** Someone is waiting for the result, and nodemailer's own limits are minutes. */
const SMTP_WAIT_MS = 10_000;

/** Null where the operator has set up no mail. */
export function createMailer({ smtpUrl, mailFrom }: { smtpUrl?: string; mailFrom?: string }): Mailer | null {
  if (!smtpUrl) return null;
  const url = new URL(smtpUrl);
  for (const limit of ['dnsTimeout', 'connectionTimeout', 'greetingTimeout', 'socketTimeout'])
    if (!url.searchParams.has(limit)) url.searchParams.set(limit, String(SMTP_WAIT_MS));
  const transport = createTransport(url.href);
  const [{ name, address }] = addressparser(mailFrom, { flatten: true });
  return {
    send: ({ senderName, ...mail }) =>
      transport.sendMail({ ...mail, from: { name: name || senderName, address } }),
    verify: () => transport.verify(),
  };
}

/** `refused` is about the address, and `failed` about the mail server. */
export type Delivery = 'sent' | 'refused' | 'failed';

type SmtpError = Partial<{ code: string; command: string; response: string; responseCode: number }>;

/** Status 5.7.x is policy, such as "relaying denied", which every address would meet. */
function isAboutAddress({ command, response = '', responseCode = 0 }: SmtpError): boolean {
  return command === 'RCPT TO' && responseCode >= 500 && !/\b5\.7\.\d/.test(response);
}

/** Sends mail, and knows whether this server's last try worked. */
export class MailSender {
  private cannotConnect = false;
  /** Only a mail that gets through shows that this is over: a connection may work all along. */
  private isRejected = false;
  private checking?: Promise<void>;

  constructor(
    private readonly mailer: Mailer | null,
    private readonly log: Logger,
  ) {}

  get state(): MailState {
    if (!this.mailer) return 'off';
    return this.cannotConnect || this.isRejected ? 'failing' : 'working';
  }

  async send(mail: Mail): Promise<Delivery> {
    if (!this.mailer) return 'failed';
    try {
      await this.mailer.send(mail);
      this.cannotConnect = this.isRejected = false;
      return 'sent';
    } catch (err) {
      this.log.warn({ err }, 'A mail was not sent');
      const error = err as SmtpError;
      if (isAboutAddress(error)) return 'refused';
      if (error.code === 'EENVELOPE' || error.code === 'EMESSAGE') this.isRejected = true;
      else this.cannotConnect = true;
      return 'failed';
    }
  }

  /** Callers at the same time share one connection, so that a flood of requests can't flood the mail server. */
  checkConnection(): Promise<void> {
    return (this.checking ??= this.connect().finally(() => (this.checking = undefined)));
  }

  private async connect(): Promise<void> {
    try {
      await this.mailer?.verify?.();
      this.cannotConnect = false;
    } catch (err) {
      if (!this.cannotConnect) this.log.warn({ err }, 'The mail server cannot be used');
      this.cannotConnect = true;
    }
  }
}
