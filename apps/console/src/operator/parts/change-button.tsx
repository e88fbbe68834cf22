import type { ReactElement } from 'react';
import { useChange } from '../server-data';
import { Problem } from './problem';

interface ChangeButtonProps {
  label: string;
  primary?: boolean;
  send(): Promise<unknown>;
}

/** For a change that needs no question. */
export function ChangeButton({ label, primary = false, send }: ChangeButtonProps): ReactElement {
  const change = useChange(send);
  return (
    <>
      <button
        type="button"
        className={primary ? 'button' : 'button outline'}
        disabled={change.isPending}
        onClick={() => change.mutate()}
      >
        {label}
      </button>
      <Problem error={change.error} />
    </>
  );
}
