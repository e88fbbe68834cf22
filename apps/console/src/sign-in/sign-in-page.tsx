import { type ReactElement, useState } from 'react';

import { authCall, AuthRefusal } from '../common/auth-call';
import { NarrowPage } from '../common/page-frame';
import { messages } from '../locales';
import { CredentialsForm, type TypedCredentials } from './credentials-form';
import { ForgotPassword } from './forgot-password';
import { OpenAppButton } from './open-app-button';

const words = messages.account;

const forms = {
  'sign-in': { title: words.signInTitle, lead: words.signInLead, action: words.signIn },
  'sign-up': { title: words.signUpTitle, lead: words.signUpLead, action: words.signUp },
};

type Step = keyof typeof forms | 'forgot';

/** The app sends people here with a signed query, which goes back to the server as it came. */
export function SignInPage(): ReactElement {
  const query = new URLSearchParams(location.search);
  const [step, setStep] = useState<Step>('sign-in');
  const [email, setEmail] = useState(query.get('login_hint') ?? '');
  const [mustConfirm, setMustConfirm] = useState(false);
  const [appUrl, setAppUrl] = useState<string | null>(null);
  // An account whose confirmation could not be sent exists, and signing in to it sends another.
  const [unmailed, setUnmailed] = useState<TypedCredentials | null>(null);

  async function enter(typed: TypedCredentials): Promise<{ url?: string }> {
    const body = { ...typed, oauth_query: location.search.slice(1) };
    const isRetry = unmailed?.email === typed.email && unmailed.password === typed.password;
    try {
      return await authCall(`/auth/${isRetry ? 'sign-in' : step}/email`, body);
    } catch (error) {
      const code = error instanceof AuthRefusal && error.code;
      if (isRetry && code === 'EMAIL_NOT_VERIFIED') return {};
      setUnmailed(code === 'MAIL_FAILED' ? typed : null);
      throw error;
    }
  }

  async function submit(typed: TypedCredentials): Promise<void> {
    const { url } = await enter(typed);
    if (url) {
      setAppUrl(url);
      location.replace(url);
    } else {
      setMustConfirm(true);
      setStep('sign-in');
    }
  }

  if (!query.has('sig')) {
    const greeting = query.has('verified') ? words.verified : words.signIn;
    return (
      <NarrowPage title={query.has('error') ? words.couldNotStart : greeting} lead={words.startInApp}>
        <OpenAppButton />
      </NarrowPage>
    );
  }
  if (appUrl) {
    return (
      <NarrowPage title={words.signedIn} lead={words.returning}>
        <a className="button" href={appUrl}>
          {words.backToApp}
        </a>
      </NarrowPage>
    );
  }
  if (step === 'forgot')
    return <ForgotPassword email={email} onEmailChange={setEmail} onBack={() => setStep('sign-in')} />;

  const { title, lead, action } = forms[step];
  const isNew = step === 'sign-up';
  return (
    <NarrowPage title={title} lead={lead}>
      {mustConfirm && !isNew && (
        <p className="notice" role="status">
          {words.confirmEmail}
        </p>
      )}
      <CredentialsForm
        key={step}
        email={email}
        onEmailChange={setEmail}
        password={{ label: words.password, isNew }}
        action={action}
        onSubmit={submit}
      />
      <button type="button" className="button outline" onClick={() => setStep(isNew ? 'sign-in' : 'sign-up')}>
        {isNew ? words.toSignIn : words.toSignUp}
      </button>
      {!isNew && (
        <button type="button" className="button plain" onClick={() => setStep('forgot')}>
          {words.forgot}
        </button>
      )}
    </NarrowPage>
  );
}
