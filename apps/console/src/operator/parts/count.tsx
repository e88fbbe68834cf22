import type { ReactElement } from 'react';

const COUNT_CEILING = 100;

/** The server stops counting at 100. */
export const shortCount = (count: number): string => (count < COUNT_CEILING ? String(count) : '99+');

export function Count({ of }: { of: number }): ReactElement | null {
  return of > 0 ? <span className="op-count">{shortCount(of)}</span> : null;
}
