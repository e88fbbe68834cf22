import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useCityFormats } from '../city-formats';
import { operatorApi, operatorQuery } from '../server-data';
import { Problem } from './problem';

const list = new Intl.ListFormat('en-GB');

/** Warns that this person seems to have, or to have had, an account that is blocked, suspended or in debt. */
export function LinkedAccounts({ userId }: { userId: string }): ReactElement {
  const { money } = useCityFormats();
  const { data, error } = useQuery({
    ...operatorQuery('linked-accounts', userId),
    queryFn: () => operatorApi.listLinkedAccounts({ userId }),
  });
  return (
    <>
      <Problem error={error} />
      {data?.accounts.map(({ userId: otherId, matchedBy, deleted, blocked, suspended, owes }) => {
        const marks = [
          blocked && 'is blocked',
          suspended && 'is suspended',
          owes > 0 && `owes ${money(owes)}`,
        ];
        return (
          <p key={otherId} className="op-problem">
            <span>
              Same {list.format(matchedBy)} as {deleted ? 'a deleted' : 'another'} account that{' '}
              {list.format(marks.filter((mark) => mark !== false))}.{' '}
              <Link to={`/console/rides?query=${otherId}`}>Its rides</Link>
            </span>
          </p>
        );
      })}
    </>
  );
}
