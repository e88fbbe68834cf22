import type { ReactElement, ReactNode } from 'react';

interface FactsProps {
  of: Record<string, ReactNode>;
  /** Sets the values flush right, as on a receipt. */
  amounts?: boolean;
}

/** Labelled values. Those that are missing are left out. */
export function Facts({ of, amounts = false }: FactsProps): ReactElement {
  return (
    <dl className={amounts ? 'op-facts amounts' : 'op-facts'}>
      {Object.entries(of)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}
