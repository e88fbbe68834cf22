import type { ReactElement } from 'react';
import { authCall } from '../common/auth-call';
import { NarrowPage } from '../common/page-frame';
import { CredentialsForm } from '../sign-in/credentials-form';
import { messages } from '../locales';
import { DemoAccount } from './demo-account';
import { HeldDialog } from './parts/held-dialog';
import { reloadAll } from './server-data';

function SignInForm(): ReactElement {
  return (
    <CredentialsForm
      email=""
      password={{ label: messages.account.password, isNew: false }}
      action={messages.account.signIn}
      onSubmit={(typed) => authCall('/auth/sign-in/email', typed).then(reloadAll)}
    />
  );
}

export function OperatorSignIn({ isDemo }: { isDemo: boolean }): ReactElement {
  return (
    <NarrowPage
      title="Operator console"
      lead="Approve drivers, answer safety reports and set the fares of your city."
    >
      <title>Sign in · Console</title>
      {isDemo && <DemoAccount />}
      <SignInForm />
      <p className="quiet">
        Forgot your password? Ask another operator for a reset link, or run{' '}
        <code>bike-car-ride operator add</code> with your email on the server.
      </p>
    </NarrowPage>
  );
}

/** Covers the page and leaves it as it is, so that nothing typed there is lost. */
export function SessionEnded(): ReactElement {
  return (
    <HeldDialog opaque title="Your session has ended">
      <p>Sign in to carry on where you were. No SOS reaches this console until you do.</p>
      <SignInForm />
    </HeldDialog>
  );
}
