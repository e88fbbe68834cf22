import './credentials-form.css';

import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useId, useState } from 'react';
import { useForm } from 'react-hook-form';

import { messages } from '../locales';

const { account: words, refusals } = messages;

export interface TypedCredentials {
  email: string;
  password: string;
}

interface Props {
  /** What the email field starts with. Without it there is no such field. */
  email?: string;
  onEmailChange?(email: string): void;
  password?: { label: string; isNew: boolean };
  action: string;
  onSubmit(typed: TypedCredentials): Promise<void>;
}

const currentPasswordRules = { required: words.passwordMissing };
const newPasswordRules = {
  required: refusals.PASSWORD_TOO_SHORT,
  minLength: { value: 8, message: refusals.PASSWORD_TOO_SHORT },
  maxLength: { value: 128, message: refusals.PASSWORD_TOO_LONG },
};

export function CredentialsForm({ email, onEmailChange, password, action, onSubmit }: Props): ReactElement {
  const id = useId();
  const [isShown, setIsShown] = useState(false);
  const {
    register,
    handleSubmit,
    formState: { errors },
  } = useForm<TypedCredentials>({ defaultValues: { email, password: '' } });
  const sending = useMutation({ mutationFn: onSubmit });

  return (
    <form className="credentials" noValidate onSubmit={handleSubmit((typed) => sending.mutate(typed))}>
      {email !== undefined && (
        <div className="credentials-field">
          <label htmlFor={`${id}email`}>{words.email}</label>
          <input
            id={`${id}email`}
            type="email"
            autoComplete="username"
            autoCapitalize="none"
            spellCheck={false}
            aria-invalid={!!errors.email}
            aria-describedby={`${id}email-note`}
            {...register('email', {
              validate: (typed) => /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(typed) || refusals.INVALID_EMAIL,
              onChange: (event: { target: HTMLInputElement }) => onEmailChange?.(event.target.value),
            })}
          />
          <p id={`${id}email-note`} aria-live="polite">
            {errors.email?.message}
          </p>
        </div>
      )}
      {password && (
        <div className="credentials-field">
          <label htmlFor={`${id}password`}>{password.label}</label>
          <div className="credentials-secret">
            <input
              id={`${id}password`}
              type={isShown ? 'text' : 'password'}
              autoComplete={password.isNew ? 'new-password' : 'current-password'}
              autoCapitalize="none"
              spellCheck={false}
              aria-invalid={!!errors.password}
              aria-describedby={`${id}password-note`}
              {...register('password', password.isNew ? newPasswordRules : currentPasswordRules)}
            />
            <button type="button" className="button plain" onClick={() => setIsShown(!isShown)}>
              {isShown ? words.hide : words.show}
            </button>
          </div>
          <p id={`${id}password-note`} aria-live="polite">
            {errors.password?.message ?? (password.isNew && refusals.PASSWORD_TOO_SHORT)}
          </p>
        </div>
      )}
      {sending.error && (
        <p className="notice" role="alert">
          {sending.error.message}
        </p>
      )}
      <button className="button" disabled={sending.isPending}>
        {action}
      </button>
    </form>
  );
}
