import { inLanguage, type OptionLabel, type RideOptionRecord } from '@ride/contract';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { operatorApi, operatorQuery } from '../server-data';

export const rideOptionsQuery = queryOptions({
  ...operatorQuery('ride-options'),
  queryFn: () => operatorApi.listRideOptionRecords(),
});

/** Also those that are switched off. Empty until they have loaded. */
export function useOptionRecords(): RideOptionRecord[] {
  return useQuery(rideOptionsQuery).data?.options ?? [];
}

export function optionName({ names }: Pick<OptionLabel, 'names'>): string {
  return inLanguage(names, 'en');
}

export function seatsLabel(seats: number): string {
  return seats === 1 ? '1 seat' : `${seats} seats`;
}
