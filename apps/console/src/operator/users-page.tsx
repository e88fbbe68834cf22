import type { UserRecord } from '@ride/contract';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useCityFormats } from './city-formats';
import { ChangeButton } from './parts/change-button';
import { DataTable } from './parts/data-table';
import { ConfirmButton } from './parts/dialog-button';
import { SearchForm, useSearchText } from './parts/filters';
import { PageHead } from './parts/page-head';
import { PagedList } from './parts/paged-list';
import { Problem } from './parts/problem';
import { Tag } from './parts/tag';
import { operatorApi, useChange } from './server-data';

const roleLabels = { rider: 'Rider', driver: 'Driver', admin: 'Operator' };

function UserActions({ user }: { user: UserRecord }): ReactElement {
  const userId = user.id;
  const reset = useChange(() => operatorApi.issueResetLink({ userId }));
  return (
    <div className="op-actions">
      <Link to={`/console/rides?query=${userId}`}>Their rides</Link>
      <button
        type="button"
        className="button outline"
        disabled={reset.isPending}
        onClick={() => reset.mutate()}
      >
        Reset link
      </button>
      {user.blocked ? (
        <ChangeButton label="Unblock" send={() => operatorApi.setUserBlocked({ userId, blocked: false })} />
      ) : (
        <ConfirmButton
          danger
          label="Block"
          title={`Block ${user.name ?? user.email}?`}
          effect="They are signed out, and cannot sign in, book or drive until you unblock them."
          confirm="Block user"
          send={() => operatorApi.setUserBlocked({ userId, blocked: true })}
        />
      )}
      <Problem error={reset.error} />
      {reset.data && (
        <label className="op-field">
          Give this link only to the account’s owner. It works once.
          <input readOnly autoFocus value={reset.data.url} onFocus={(event) => event.target.select()} />
        </label>
      )}
    </div>
  );
}

export function UsersPage(): ReactElement {
  const { dateTime } = useCityFormats();
  const query = useSearchText();
  return (
    <>
      <PageHead title="Users" />
      <SearchForm label="Name, email, phone or id" />
      <PagedList
        source={['users', query]}
        load={(cursor) => operatorApi.listUsers({ cursor, query: query || undefined })}
        empty="Nobody matches. Try a part of the name or email."
      >
        {(users) => (
          <DataTable
            label="Users"
            rows={users}
            rowKey={(user) => user.id}
            columns={{
              Name: (user) => (
                <>
                  {user.name ?? 'No profile yet'} {user.blocked && <Tag alarming>Blocked</Tag>}
                  <small>
                    {user.roles.map((role) => roleLabels[role]).join(', ')}
                    {user.ratingAvg !== null && ` · rated ${user.ratingAvg.toFixed(1)}`}
                  </small>
                </>
              ),
              Contact: (user) => (
                <>
                  {user.email}
                  <small>{user.phone}</small>
                </>
              ),
              Joined: (user) => dateTime(user.createdAt),
              Actions: (user) => <UserActions user={user} />,
            }}
          />
        )}
      </PagedList>
    </>
  );
}
