import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';

import { authCall, AuthRefusal } from '../common/auth-call';
import { NarrowPage, WaitingPage } from '../common/page-frame';
import { messages } from '../locales';
import { CredentialsForm, type TypedCredentials } from './credentials-form';
import { OpenAppButton } from './open-app-button';

const words = messages.account;

function isUsedLink(error: unknown): boolean {
  return error instanceof AuthRefusal && error.code === 'INVALID_TOKEN';
}

export function ResetPasswordPage(): ReactElement {
  const token = new URLSearchParams(location.search).get('token') ?? '';
  const [saved, setSaved] = useState<{ title: string; lead: string }>();
  const wentUnanswered = useRef(false);
  const link = useQuery({
    queryKey: ['reset-link', token],
    queryFn: () => authCall('/auth/check-reset-link', { token }),
    retry: false,
    staleTime: Infinity,
  });

  async function save({ password }: TypedCredentials): Promise<void> {
    try {
      await authCall('/auth/reset-password', { token, newPassword: password });
      setSaved({ title: words.passwordSaved, lead: words.whereToSignIn });
    } catch (error) {
      // A try whose reply was lost may be what used the link up.
      if (!(error instanceof AuthRefusal)) wentUnanswered.current = true;
      if (!wentUnanswered.current || !isUsedLink(error)) throw error;
      setSaved({ title: words.probablySaved, lead: words.probablySavedLead });
    }
  }

  if (saved) {
    return (
      <NarrowPage {...saved}>
        <OpenAppButton />
        <a className="button plain" href="/console">
          {words.toConsole}
        </a>
      </NarrowPage>
    );
  }
  if (link.error && isUsedLink(link.error)) {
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
