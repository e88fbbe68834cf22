import { formatMoney, type ServiceInfo } from '@ride/contract';
// Not `formatInTimeZone`, which brings the whole of date-fns into the bundle.
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';

import { type Locale, translators } from '@/locales/i18n';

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
  /** Without the postcode and name of the service's own town. */
  address(full: string): string;
}

const patterns = {
  en: { dateLocale: enGB, day: 'EEE d MMM', dateTime: 'd MMM yyyy, HH:mm' },
  de: { dateLocale: de, day: 'EEEEEE, d. MMM', dateTime: 'd. MMM yyyy, HH:mm' },
};

export function formatsFor(
  locale: Locale,
  city: Pick<ServiceInfo, 'name' | 'currency' | 'timeZone'>,
): Formats {
  const t = translators[locale];
  const { dateLocale, day, dateTime } = patterns[locale];
  const tenths = new Intl.NumberFormat(locale, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  const hundredths = new Intl.NumberFormat(locale, { minimumFractionDigits: 1, maximumFractionDigits: 2 });
  return {
    money: (minorUnits, currency = city.currency) => formatMoney(minorUnits, currency, locale),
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
    dateTime: (at) => format(toZonedTime(at, city.timeZone), dateTime, { locale: dateLocale }),
    day: (date) => format(parseISO(date), day, { locale: dateLocale }),
    address: (full) => withoutTown(full, city.name),
  };
}
