import type { ReactElement } from 'react';
import { HeldDialog } from './parts/held-dialog';
import { Problem } from './parts/problem';
import { operatorApi, useChange } from './server-data';

export function ResetLinkButton({ userId, name }: { userId: string; name: string }): ReactElement {
  const issue = useChange(() => operatorApi.issueResetLink({ userId }));
  return (
    <>
      <button
        type="button"
        className="button outline"
        disabled={issue.isPending}
        onClick={() => issue.mutate()}
      >
        Reset link
      </button>
      <Problem error={issue.error} />
      {issue.data && (
        <HeldDialog title={`Reset link for ${name}`} onDismiss={issue.reset}>
          <p>Whoever opens it can set a new password, once. Give it only to the account’s owner.</p>
          <label>
            Link to copy
            <input readOnly value={issue.data.url} onFocus={(event) => event.target.select()} />
          </label>
          <div className="op-actions">
            <button type="button" className="button" onClick={issue.reset}>
              Done
            </button>
          </div>
        </HeldDialog>
      )}
    </>
  );
}
