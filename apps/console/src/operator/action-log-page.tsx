import type { OperatorAction } from '@ride/contract';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';
import { useCityFormats } from './city-formats';
import { DataTable } from './parts/data-table';
import { PageHead } from './parts/page-head';
import { PagedList } from './parts/paged-list';
import { operatorApi } from './server-data';
import { inWords } from './wording';

function subjectOf({ action, targetId }: OperatorAction): ReactNode {
  if (!targetId) return null;
  if (/^(ride|balance)\./.test(action)) return <Link to={`/console/rides/${targetId}`}>Ride</Link>;
  if (/^(driver|user|settlement)\./.test(action))
    return <Link to={`/console/users?query=${targetId}`}>User</Link>;
  return targetId;
}

export function ActionLogPage(): ReactElement {
  const { dateTime } = useCityFormats();
  return (
    <>
      <PageHead title="Action log" />
      <PagedList
        source={['actions']}
        load={(cursor) => operatorApi.listActions({ cursor })}
        empty="Nothing yet. Every change that an operator makes is listed here."
      >
        {(actions) => (
          <DataTable
            label="Action log"
            rows={actions}
            rowKey={({ id }) => id}
            columns={{
              Time: ({ at }) => <span className="op-whole">{dateTime(at)}</span>,
              Operator: ({ operatorEmail }) => operatorEmail,
              Action: ({ action }) => inWords(action),
              Subject: subjectOf,
              Detail: ({ detail }) => <span className="op-typed">{detail}</span>,
            }}
          />
        )}
      </PagedList>
    </>
  );
}
