import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Loaded } from '../parts/loaded';
import { PageHead } from '../parts/page-head';
import { operatorApi, operatorQuery } from '../server-data';
import { FareTableForm } from './fare-table-form';

export function FaresPage(): ReactElement {
  // Never from the cache: a form that starts from old figures would save them back.
  const fares = useQuery({
    ...operatorQuery('fares'),
    queryFn: () => operatorApi.listFareTables(),
    gcTime: 0,
  });
  return (
    <>
      <PageHead title="Fares" />
      <p className="quiet">New quotes use a table as soon as you save it. Booked rides keep their rates.</p>
      <Loaded query={fares}>
        {({ tables }) => (
          <div className="op-split">
            {tables.map((table) => (
              <FareTableForm key={table.vehicleType} table={table} />
            ))}
          </div>
        )}
      </Loaded>
    </>
  );
}
