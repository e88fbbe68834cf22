import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { authCall, AuthRefusal } from '../common/auth-call';
import { NarrowPage, WaitingPage } from '../common/page-frame';
import { messages } from '../locales';
import { CredentialsForm, type TypedCredentials } from './credentials-form';
import { OpenAppButton } from './open-app-button';

const words = messages.account;

export function ResetPasswordPage(): ReactElement {
  const token = new URLSearchParams(location.search).get('token') ?? '';
  const [isSaved, setIsSaved] = useState(false);
  const link = useQuery({
    queryKey: ['reset-link', token],
    queryFn: () => authCall('/auth/check-reset-link', { token }),
    retry: false,
    staleTime: Infinity,
  });

  async function save({ password }: TypedCredentials): Promise<void> {
    await authCall('/auth/reset-password', { token, newPassword: password });
    setIsSaved(true);
  }

  if (isSaved) {
    return (
      <NarrowPage title={words.passwordSaved} lead={words.whereToSignIn}>
        <OpenAppButton />
        <a className="button plain" href="/console">
          {words.toConsole}
        </a>
      </NarrowPage>
    );
  }
  if (link.error instanceof AuthRefusal && link.error.code === 'INVALID_TOKEN') {
    return (
      <NarrowPage title={words.couldNotStart} lead={`${link.error.message} ${words.newLink}`}>
        <OpenAppButton />
      </NarrowPage>
    );
  }
  if (!link.data) return <WaitingPage failed={link.isError} onRetry={link.refetch} />;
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
