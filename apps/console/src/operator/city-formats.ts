import { formatMoney, type ServiceInfo } from '@ride/contract';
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
