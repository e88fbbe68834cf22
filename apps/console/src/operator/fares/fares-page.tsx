import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Loaded } from '../parts/loaded';
import { PageHead } from '../parts/page-head';
import { EstimateAccuracy } from './estimate-accuracy';
import { AddOptionButton } from './option-buttons';
import { OptionCard } from './option-card';
import { rideOptionsQuery } from './ride-options';

export function FaresPage(): ReactElement {
  // Never from the cache: a form that starts from old figures would save them back.
  const fares = useQuery({
    ...rideOptionsQuery,
    queryKey: [...rideOptionsQuery.queryKey, 'form'],
    gcTime: 0,
  });
  return (
    <>
      <PageHead title="Fares">
        <AddOptionButton />
      </PageHead>
      <p className="quiet">
        New quotes use a table as soon as you save it. Booked rides keep their rates. Which vehicles may serve
        an option is set on each driver’s page.
      </p>
      <Loaded query={fares}>
        {({ options }) => (
          <div className="op-split">
            {options.map((option) => (
              <OptionCard key={option.optionId} option={option} />
            ))}
          </div>
        )}
      </Loaded>
      <EstimateAccuracy />
    </>
  );
}
