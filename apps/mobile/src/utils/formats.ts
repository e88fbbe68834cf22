import { formatMoney, type ServiceInfo, wallClock } from '@ride/contract';
import { intlFormat } from 'date-fns/intlFormat';
import { parseISO } from 'date-fns/parseISO';

import type { Reader } from '@/locales/i18n';

import { withoutTown } from './addresses';

export interface Formats {
  money(minorUnits: number, currency?: string): string;
  /** With one decimal. */
  decimal(value: number): string;
  /** With every decimal that a fare is worked out from. */
  exact(value: number): string;
  distance(metres: number): string;
  /** In kilometres, to the metre, to check a fare against its rate. */
  billedDistance(metres: number): string;
  /** In whole minutes, never fewer than one. */
  duration(seconds: number): string;
  /** As m:ss. */
  stopwatch(milliseconds: number): string;
  /** The time of day in the city. */
  clock(at: number): string;
  dateTime(at: number): string;
  /** A calendar date, given as YYYY-MM-DD. */
  day(date: string): string;
  /** Without the postcode and name of the service's own town. */
  address(full: string): string;
}

const clock = { hour: 'numeric', minute: '2-digit' } as const;
const dateTime = { ...clock, day: 'numeric', month: 'short', year: 'numeric' } as const;
const day = { weekday: 'short', day: 'numeric', month: 'short' } as const;

export function formatsFor(
  { locale, t }: Reader,
  city: Pick<ServiceInfo, 'name' | 'currency' | 'fareStep' | 'utcOffsets'>,
): Formats {
  const tenths = new Intl.NumberFormat(locale, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  const exact = new Intl.NumberFormat(locale, { maximumFractionDigits: 4 });
  const inCity = (at: number, options: Intl.DateTimeFormatOptions): string =>
    intlFormat(wallClock(at, city.utcOffsets), { ...options, timeZone: 'UTC' }, { locale });
  return {
    money: (minorUnits, currency = city.currency) => formatMoney(minorUnits, currency, locale, city.fareStep),
    decimal: (value) => tenths.format(value),
    exact: (value) => exact.format(value),
    billedDistance: (metres) => `${exact.format(metres / 1000)} km`,
    distance(metres) {
      const rounded = Math.round(metres / 10) * 10;
      return rounded < 1000 ? `${rounded} m` : `${tenths.format(metres / 1000)} km`;
    },
    duration(seconds) {
      const minutes = Math.max(1, Math.round(seconds / 60));
      if (minutes < 60) return t('common.units.minutes', { minutes });
      return t('common.units.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
    },
    stopwatch(milliseconds) {
      const seconds = Math.max(0, Math.ceil(milliseconds / 1000));
      return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
    },
    clock: (at) => inCity(at, clock),
    dateTime: (at) => inCity(at, dateTime),
    day: (date) => intlFormat(parseISO(date), day, { locale }),
    address: (full) => withoutTown(full, city.name),
  };
}
