import { useState, type ReactElement, type ReactNode } from 'react';

export interface Days {
  from: string;
  to: string;
}

interface DayRangeProps {
  days: Days;
  onChange(days: Days): void;
  children?: ReactNode;
}

export const isBackwards = ({ from, to }: Days): boolean => Boolean(from && to && to < from);

/** Either day may be empty. */
export function DayRange({ days, onChange, children }: DayRangeProps): ReactElement {
  // The address follows a moment after a key, and a field that waited for it would lose the next digit.
  const [typed, setTyped] = useState(days);
  const [given, setGiven] = useState(days);
  if (given.from !== days.from || given.to !== days.to) {
    setGiven(days);
    setTyped(days);
  }
  function change(changed: Days): void {
    setTyped(changed);
    onChange(changed);
  }
  const field = (name: keyof Days, label: string): ReactElement => (
    <label>
      {label}
      <input
        type="date"
        max="9999-12-31"
        value={typed[name]}
        onChange={(event) => change({ ...typed, [name]: event.target.value })}
      />
    </label>
  );
  return (
    <div className="op-days">
      {field('from', 'First day')}
      {field('to', 'Last day')}
      {children}
      {isBackwards(days) && (
        <p className="op-problem" role="alert">
          The last day is before the first.
        </p>
      )}
    </div>
  );
}
