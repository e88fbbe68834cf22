import type { ReactElement, ReactNode } from 'react';

export function PageHead({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <header className="op-head">
      <title>{`${title} · Console`}</title>
      <h1>{title}</h1>
      {children}
    </header>
  );
}
