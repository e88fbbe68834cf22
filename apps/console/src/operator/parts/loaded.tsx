import type { ReactElement, ReactNode } from 'react';
import { Problem } from './problem';

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** What has loaded stays on the page when a later reload fails. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactElement {
  return (
    <>
      <Problem error={query.error} onRetry={query.refetch} />
      {query.data !== undefined
        ? children(query.data)
        : !query.error && (
            <p className="op-empty" role="status">
              Loading…
            </p>
          )}
    </>
  );
}
