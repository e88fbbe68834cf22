import { formatMoney, type CityInfo } from '@ride/contract';
import { formatInTimeZone } from 'date-fns-tz';
import { createContext, use } from 'react';

export const CityContext = createContext<CityInfo | null>(null);

export interface CityFormats {
  currency: string;
  money(minorUnits: number): string;
  dateTime(at: number): string;
  clockTime(at: number): string;
}

export function useCity(): CityInfo {
  const city = use(CityContext);
  if (!city) throw new Error('useCity needs a CityContext.');
  return city;
}

/** Money in the city's currency and times in its zone, wherever the operator sits. */
export function useCityFormats(): CityFormats {
  const city = useCity();
  return {
    currency: city.currency,
    money: (minorUnits) => formatMoney(minorUnits, city.currency, 'en'),
    dateTime: (at) => formatInTimeZone(at, city.timeZone, 'd MMM yyyy, HH:mm'),
    clockTime: (at) => formatInTimeZone(at, city.timeZone, 'HH:mm:ss'),
  };
}
