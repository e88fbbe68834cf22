import type { ReactElement } from 'react';

export function Problem({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry?: () => unknown;
}): ReactElement | null {
  if (!error) return null;
  return (
    <p className="op-problem" role="alert">
      {error.message}
      {onRetry && (
        <button type="button" className="button outline" onClick={() => void onRetry()}>
          Try again
        </button>
      )}
    </p>
  );
}
