import { type ReactElement, useState } from 'react';

import { authCall } from '../common/auth-call';
import { NarrowPage } from '../common/page-frame';
import { messages } from '../locales';
import { CredentialsForm, type TypedCredentials } from './credentials-form';

const words = messages.account;

export function ResetPasswordPage(): ReactElement {
  const token = new URLSearchParams(location.search).get('token');
  const [isSaved, setIsSaved] = useState(false);

  async function save({ password }: TypedCredentials): Promise<void> {
    await authCall('/auth/reset-password', { token, newPassword: password });
    setIsSaved(true);
  }

  if (!token) return <NarrowPage title={words.couldNotStart} lead={messages.refusals.INVALID_TOKEN} />;
  if (isSaved) {
    return (
      <NarrowPage title={words.passwordSaved} lead={words.whereToSignIn}>
        <a className="button outline" href="/console">
          {words.toConsole}
        </a>
      </NarrowPage>
    );
  }
  return (
    <NarrowPage title={words.resetTitle}>
      <CredentialsForm
        password={{ label: words.newPassword, isNew: true }}
        action={words.savePassword}
        onSubmit={save}
      />
    </NarrowPage>
  );
}
