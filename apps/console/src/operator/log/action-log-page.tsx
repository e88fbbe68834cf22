import type { ReactElement } from 'react';
import { useCityFormats } from '../city-formats';
import { DataTable } from '../parts/data-table';
import { PageHead } from '../parts/page-head';
import { PagedList } from '../parts/paged-list';
import { operatorApi } from '../server-data';
import { ActionSentence } from './action-sentence';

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
        {(entries) => (
          <DataTable
            label="Action log"
            rows={entries}
            rowKey={({ id }) => id}
            columns={{
              Time: ({ at }) => <span className="op-whole quiet">{dateTime(at)}</span>,
              Action: (entry) => <ActionSentence entry={entry} />,
            }}
          />
        )}
      </PagedList>
    </>
  );
}
