import { addDays } from 'date-fns/addDays';
import { clamp } from 'date-fns/clamp';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

const HOUR_MS = 60 * 60 * 1000;
/** A date that was typed may lie in a year that the library can't convert. Nothing is stored for those. */
const KNOWN_YEARS = { start: parseISO('1970-01-01'), end: parseISO('9999-01-01') };

const toDay = (date: Date): string => formatISO(date, { representation: 'date' });

/** The date in a time zone, as YYYY-MM-DD.  */
export function dayIn(timeZone: string, at: number): string {
  return toDay(toZonedTime(at, timeZone));
}

/** The first moment of a date in a time zone, or of the date so many days later. */
export function startOfDay(timeZone: string, day: string, daysLater = 0): number {
  const wanted = toDay(clamp(addDays(parseISO(day), daysLater), KNOWN_YEARS));
  const midnight = fromZonedTime(`${wanted}T00:00`, timeZone).getTime();
  // Where clocks change at midnight, it is skipped or comes twice.
  if (dayIn(timeZone, midnight) !== wanted) return midnight + HOUR_MS;
  return dayIn(timeZone, midnight - 1) === wanted ? midnight - HOUR_MS : midnight;
}

/** Monday to Sunday. */
export function weekOf(day: string): string[] {
  const monday = startOfISOWeek(parseISO(day));
  return eachDayOfInterval({ start: monday, end: addDays(monday, 6) }).map(toDay);
}
