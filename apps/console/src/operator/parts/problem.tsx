import { isRefusal } from '@ride/contract';
import type { ReactElement } from 'react';

export function Problem({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry?: () => unknown;
}): ReactElement | null {
  if (!error) return null;
  // Nobody can read this until they have signed in again.
  const wasSignedOut = isRefusal(error, 'signed_out');
  return (
    <p className="op-problem" role="alert">
      {wasSignedOut ? 'Your session had ended, so nothing was changed. Try again.' : error.message}
      {onRetry && (
        <button type="button" className="button outline" onClick={() => void onRetry()}>
          Try again
        </button>
      )}
    </p>
  );
}
