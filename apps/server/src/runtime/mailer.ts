import { createTransport } from 'nodemailer';

export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<unknown>;
}

/** Null where the operator has set up no mail. */
export function createMailer({ smtpUrl, mailFrom }: { smtpUrl?: string; mailFrom?: string }): Mailer | null {
  if (!smtpUrl) return null;
  const transport = createTransport(smtpUrl, { from: mailFrom });
  return { send: (mail) => transport.sendMail(mail) };
}
