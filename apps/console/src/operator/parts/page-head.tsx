import { createContext, use, type ReactElement, type ReactNode } from 'react';

/** What leads the tab's title on every page, where it shows while the tab is in the background. */
export const TabAlertContext = createContext<string[]>([]);

export function PageHead({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <header className="op-head">
      <title>{[...use(TabAlertContext), title, 'Console'].join(' · ')}</title>
      <h1>{title}</h1>
      {children}
    </header>
  );
}
