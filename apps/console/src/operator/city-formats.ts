import { formatMoney, type ServiceInfo } from '@ride/contract';
import { format, parseISO } from 'date-fns';
import { formatInTimeZone } from 'date-fns-tz';
import { createContext, use } from 'react';

export const CityContext = createContext<ServiceInfo | null>(null);

export interface CityFormats {
  currency: string;
  fareStep: number;
  money(minorUnits: number): string;
  dateTime(at: number): string;
  clockTime(at: number): string;
}

export function useCity(): ServiceInfo {
  const city = use(CityContext);
  if (!city) throw new Error('useCity needs a CityContext.');
  return city;
}

/** A date, given as YYYY-MM-DD. */
export const formatDay = (day: string): string => format(parseISO(day), 'd MMM yyyy');

/** The city's date, as YYYY-MM-DD. */
export function useCityDay(): string {
  return formatInTimeZone(new Date(), useCity().timeZone, 'yyyy-MM-dd');
}

/** Money in the city's currency and times in its zone, wherever the operator sits. */
export function useCityFormats(): CityFormats {
  const city = useCity();
  return {
    currency: city.currency,
    fareStep: city.fareStep,
    money: (minorUnits) => formatMoney(minorUnits, city.currency, 'en', city.fareStep),
    dateTime: (at) => formatInTimeZone(at, city.timeZone, 'd MMM yyyy, HH:mm'),
    clockTime: (at) => formatInTimeZone(at, city.timeZone, 'HH:mm:ss'),
  };
}
