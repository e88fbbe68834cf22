import './figures.css';

import type { ReactElement } from 'react';

/** A row of large numbers, each under its name. */
export function Figures({ of }: { of: Record<string, string> }): ReactElement {
  return (
    <dl className="op-figures">
      {Object.entries(of).map(([name, value]) => (
        <div key={name}>
          <dt>{name}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
