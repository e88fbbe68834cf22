import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { authCall } from '../common/auth-call';
import { Problem } from './parts/problem';
import { DiscardQuestion, useUnsavedForms } from './parts/typed-text';

export function SignOutButton(): ReactElement {
  const unsaved = useUnsavedForms();
  const [isAsking, setIsAsking] = useState(false);
  const signOut = useMutation({
    mutationFn: () => authCall('/auth/sign-out', {}),
    onMutate: () => setIsAsking(false),
    onSuccess() {
      // Or the browser would ask a second time.
      unsaved.clear();
      // A fresh page holds nobody's records in memory.
      location.assign('/console');
    },
  });
  return (
    <>
      <button
        type="button"
        className="button outline"
        disabled={signOut.isPending}
        onClick={() => (unsaved.size > 0 ? setIsAsking(true) : signOut.mutate())}
      >
        Sign out
      </button>
      <Problem error={signOut.error} />
      {isAsking && <DiscardQuestion onKeep={() => setIsAsking(false)} onDiscard={() => signOut.mutate()} />}
    </>
  );
}
