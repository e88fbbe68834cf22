import type { Mailer } from '../../runtime/mailer';
import { resetLink } from './credentials';
import type { SignInDeps } from './deps';

type Mail<Extra = unknown> = (request: { user: { email: string } } & Extra) => Promise<void>;

interface SignInMails {
  confirmAddress: Mail<{ token: string }>;
  resetPassword: Mail<{ token: string }>;
  alreadyRegistered: Mail;
}

const LINK_NOTE = 'The link works for an hour. If you did not ask for it, ignore this mail.';

export function signInMails(ctx: SignInDeps, mailer: Mailer): SignInMails {
  // Not awaited, so that the time of a reply doesn't tell whether an address is known.
  const send = async (to: string, subject: string, ...paragraphs: string[]): Promise<void> =>
    ctx.clock.spawn(() =>
      mailer.send({ to, subject: `Bike Car Ride: ${subject}`, text: paragraphs.join('\n\n') }),
    );

  return {
    confirmAddress({ user, token }) {
      const query = new URLSearchParams({ token, callbackURL: '/sign-in?verified=1' });
      const link = `${ctx.site.origin}/auth/verify-email?${query}`;
      return send(user.email, 'confirm your address', 'Confirm your address, then sign in:', link, LINK_NOTE);
    },
    resetPassword: ({ user, token }) =>
      send(
        user.email,
        'reset your password',
        'Choose a new password:',
        resetLink(ctx.site.origin, token),
        LINK_NOTE,
      ),
    alreadyRegistered: ({ user }) =>
      send(
        user.email,
        'you already have an account',
        'Someone, perhaps you, tried to sign up with this address. Sign in instead, or reset your password on the sign-in page.',
      ),
  };
}
