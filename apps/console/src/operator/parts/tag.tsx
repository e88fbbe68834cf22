import type { ReactElement, ReactNode } from 'react';

export function Tag({
  alarming = false,
  children,
}: {
  alarming?: boolean;
  children: ReactNode;
}): ReactElement {
  return <span className={alarming ? 'op-tag alarming' : 'op-tag'}>{children}</span>;
}
