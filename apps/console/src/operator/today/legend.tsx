import type { ReactElement } from 'react';

/** Each label with its colour, a CSS variable. */
export function Legend({ of }: { of: { label: string; colour: string }[] }): ReactElement {
  return (
    <ul className="op-legend">
      {of.map(({ label, colour }) => (
        <li key={label}>
          <i style={{ color: `var(${colour})` }} />
          {label}
        </li>
      ))}
    </ul>
  );
}
