import { formatMoney, type ServiceInfo } from '@ride/contract';
// Not `formatInTimeZone`, which brings the whole of date-fns into the bundle.
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';

import { type Tongue, wordsIn } from '@/locales/words';

import { withoutTown } from './addresses';

export interface Formats {
  money(minorUnits: number, currency?: string): string;
  /** With one decimal. */
  decimal(value: number): string;
  distance(metres: number): string;
  /** In kilometres, fine enough to check a fare against its rate. */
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
  /** As someone in the city would say it. */
  address(full: string): string;
}

const patterns = {
  en: { locale: enGB, day: 'EEE d MMM', dateTime: 'd MMM yyyy, HH:mm' },
  de: { locale: de, day: 'EEEEEE, d. MMM', dateTime: 'd. MMM yyyy, HH:mm' },
};

export function formatsFor(
  tongue: Tongue,
  city: Pick<ServiceInfo, 'name' | 'currency' | 'timeZone'>,
): Formats {
  const t = wordsIn[tongue];
  const { locale, day, dateTime } = patterns[tongue];
  const tenths = new Intl.NumberFormat(tongue, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  const hundredths = new Intl.NumberFormat(tongue, { minimumFractionDigits: 1, maximumFractionDigits: 2 });
  return {
    money: (minorUnits, currency = city.currency) => formatMoney(minorUnits, currency, tongue),
    decimal: (value) => tenths.format(value),
    distance(metres) {
      const rounded = Math.round(metres / 10) * 10;
      return rounded < 1000 ? `${rounded} m` : `${tenths.format(metres / 1000)} km`;
    },
    billedDistance: (metres) => `${hundredths.format(metres / 1000)} km`,
    duration(seconds) {
      const minutes = Math.max(1, Math.round(seconds / 60));
      if (minutes < 60) return t('common.units.minutes', { minutes });
      return t('common.units.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
    },
    stopwatch(milliseconds) {
      const seconds = Math.max(0, Math.ceil(milliseconds / 1000));
      return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
    },
    clock: (at) => format(toZonedTime(at, city.timeZone), 'HH:mm'),
    dateTime: (at) => format(toZonedTime(at, city.timeZone), dateTime, { locale }),
    day: (date) => format(parseISO(date), day, { locale }),
    address: (full) => withoutTown(full, city.name),
  };
}
