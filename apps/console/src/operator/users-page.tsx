import { revisionOf, type UserRecord } from '@ride/contract';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useCityFormats } from './city-formats';
import { ChangeButton } from './parts/change-button';
import { DataTable } from './parts/data-table';
import { ConfirmButton } from './parts/dialog-button';
import { SearchForm, useSearchText } from './parts/filters';
import { PageHead } from './parts/page-head';
import { PagedList } from './parts/paged-list';
import { Tag } from './parts/tag';
import { driverPath } from './parts/user-link';
import { ResetLinkButton } from './reset-link-button';
import { operatorApi } from './server-data';
import { useFirstRun } from './service/first-run-list';

const roleLabels = { rider: 'Rider', driver: 'Driver', admin: 'Operator' };

const blockEffects = {
  usual: 'They are signed out, and cannot sign in, book or drive until you unblock them.',
  onTrip:
    'A trip is under way. Until it is over, they are still tracked and can send an SOS or end it, and the rider can cancel without a fee. Then they are signed out, and cannot sign in, book or drive until you unblock them.',
};

function UserActions({ user, hasMail }: { user: UserRecord; hasMail: boolean }): ReactElement {
  const userId = user.id;
  const seen = revisionOf.user(user);
  const name = user.name ?? user.email;
  return (
    <div className="op-actions">
      <Link to={`/console/rides?query=${userId}`}>Their rides</Link>
      <ResetLinkButton userId={userId} name={name} />
      {!user.roles.includes('admin') && (!hasMail || !user.emailConfirmed) && (
        <ConfirmButton
          danger
          label="Free address"
          title={`Free ${user.email}?`}
          effect="Its owner can then sign up with it, and gets a new account. This account is signed out. It keeps its rides and password, under a stand-in address that is shown here."
          confirm="Free address"
          send={() => operatorApi.freeEmail({ userId, seen })}
        />
      )}
      {user.blocked ? (
        <ChangeButton
          label="Unblock"
          send={() => operatorApi.setUserBlocked({ userId, seen, blocked: false })}
        />
      ) : (
        <ConfirmButton
          danger
          label="Block"
          title={`Block ${name}?`}
          effect={user.onTrip ? blockEffects.onTrip : blockEffects.usual}
          confirm="Block user"
          send={() => operatorApi.setUserBlocked({ userId, seen, blocked: true })}
        />
      )}
    </div>
  );
}

export function UsersPage(): ReactElement {
  const { dateTime } = useCityFormats();
  const hasMail = (useFirstRun().data?.mail ?? 'off') !== 'off';
  const query = useSearchText();
  return (
    <>
      <PageHead title="Users" />
      <SearchForm label="Name, email, phone, plate or id" />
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
                  {user.name ?? 'No profile yet'} {user.blocked && <Tag alarming>Blocked</Tag>}{' '}
                  {user.onTrip && <Tag>On a trip</Tag>}
                  <small>
                    {user.roles.map((role) => roleLabels[role]).join(', ')}
                    {user.ratingAvg !== null && ` · rated ${user.ratingAvg.toFixed(1)}`}
                  </small>
                  <small>Joined {dateTime(user.createdAt)}</small>
                  {user.roles.includes('driver') && <Link to={driverPath(user.id)}>Driver’s record</Link>}
                </>
              ),
              Contact: (user) => (
                <>
                  {user.email} {hasMail && !user.emailConfirmed && <Tag>Not confirmed</Tag>}
                  <small>{user.phone}</small>
                </>
              ),
              Actions: (user) => <UserActions user={user} hasMail={hasMail} />,
            }}
          />
        )}
      </PagedList>
    </>
  );
}
