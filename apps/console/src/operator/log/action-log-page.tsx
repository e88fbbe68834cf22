import type { ReactElement } from 'react';
import { Link, useSearchParams } from 'react-router';
import { useCityFormats } from '../city-formats';
import { humanize } from '../labels';
import { DataTable } from '../parts/data-table';
import { PageHead } from '../parts/page-head';
import { PagedList } from '../parts/paged-list';
import { operatorApi } from '../server-data';
import { actionKinds, ActionSentence } from './action-sentence';

export function ActionLogPage(): ReactElement {
  const { dateTime } = useCityFormats();
  const [params, setParams] = useSearchParams();
  const filters = Object.fromEntries([...params].filter(([, value]) => value));
  const { action = '', operatorId, targetId } = filters;
  return (
    <>
      <PageHead title="Action log" />
      <div className="op-search">
        <label>
          Kind of action
          <select value={action} onChange={({ target }) => setParams({ ...filters, action: target.value })}>
            <option value="">Every kind</option>
            {actionKinds.map((kind) => (
              <option key={kind} value={kind}>
                {humanize(kind.replace('.', ': '))}
              </option>
            ))}
          </select>
        </label>
      </div>
      {(operatorId || targetId) && (
        <p className="notice">
          Only {operatorId ? 'one operator’s actions' : 'the actions on one record'}.{' '}
          <Link to="/console/log">Show the whole log</Link>
        </p>
      )}
      <PagedList
        source={['actions', String(params)]}
        load={(cursor) => operatorApi.listActions({ ...filters, cursor })}
        empty={
          Object.keys(filters).length
            ? 'No action matches.'
            : 'Nothing yet. Every change that an operator makes is listed here.'
        }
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
