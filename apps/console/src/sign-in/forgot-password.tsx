import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { authCall, signInOptionsQuery } from '../common/auth-call';
import { NarrowPage, WaitingPage } from '../common/page-frame';
import { messages } from '../locales';
import { CredentialsForm, type TypedCredentials } from './credentials-form';

const words = messages.account;

interface Props {
  email: string;
  onEmailChange(email: string): void;
  onBack(): void;
}

export function ForgotPassword({ email, onEmailChange, onBack }: Props): ReactElement {
  const options = useQuery(signInOptionsQuery);
  const [isSent, setIsSent] = useState(false);

  async function send(typed: TypedCredentials): Promise<void> {
    await authCall('/auth/request-password-reset', {
      email: typed.email,
      oauth_query: location.search.slice(1),
    });
    setIsSent(true);
  }

  if (!options.data) return <WaitingPage failed={options.isError} onRetry={options.refetch} />;
  const { mail } = options.data;
  const mailLead = isSent ? words.linkSent : words.forgotLead;
  return (
    <NarrowPage title={words.forgotTitle} lead={mail ? mailLead : messages.refusals.RESET_PASSWORD_DISABLED}>
      {mail && !isSent && (
        <CredentialsForm
          email={email}
          onEmailChange={onEmailChange}
          action={words.sendLink}
          onSubmit={send}
        />
      )}
      <button type="button" className="button outline" onClick={onBack}>
        {words.toSignIn}
      </button>
    </NarrowPage>
  );
}
