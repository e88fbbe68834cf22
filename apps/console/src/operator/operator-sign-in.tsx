import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';
import { authCall } from '../common/auth-call';
import { FormField } from './parts/form-field';
import { PageHead } from './parts/page-head';
import { Problem } from './parts/problem';
import { useChange } from './server-data';

const signInSchema = z.object({
  email: z.string().trim().min(1, 'Enter your email.'),
  password: z.string().min(1, 'Enter your password.'),
});

export function OperatorSignIn(): ReactElement {
  const form = useForm({ resolver: zodResolver(signInSchema) });
  const signIn = useChange((values: z.infer<typeof signInSchema>) => authCall('/auth/sign-in/email', values));
  return (
    <main className="op-sign-in">
      <form
        className="card op-stack"
        noValidate
        onSubmit={form.handleSubmit((values) => signIn.mutate(values))}
      >
        <PageHead title="Operator console" />
        <p className="quiet">Approve drivers, answer safety reports and set the fares of your city.</p>
        <FormProvider {...form}>
          <FormField name="email" label="Email" type="email" autoComplete="username" />
          <FormField name="password" label="Password" type="password" autoComplete="current-password" />
        </FormProvider>
        <Problem error={signIn.error} />
        <button className="button" disabled={signIn.isPending}>
          Sign in
        </button>
      </form>
    </main>
  );
}
