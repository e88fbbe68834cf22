const DAY_MS = 24 * 60 * 60 * 1000;
/** Every zone is a whole number of these from UTC. */
const QUARTER_HOUR_MS = 15 * 60 * 1000;
const FURTHEST_AHEAD_MS = 56 * QUARTER_HOUR_MS;
const formats = new Map<string, Intl.DateTimeFormat>();

/** The date in a time zone, as YYYY-MM-DD. The server's own zone plays no part. */
export function dayIn(timeZone: string, at: number): string {
  let format = formats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    formats.set(timeZone, format);
  }
  const [month, day, year] = format.format(at).split('/');
  return `${year}-${month}-${day}`;
}

/** The first moment of a date in a time zone, or of the date so many days later. */
export function startOfDay(timeZone: string, day: string, daysLater = 0): number {
  const midnight = Date.parse(day) + daysLater * DAY_MS;
  let at = midnight - FURTHEST_AHEAD_MS;
  while (at < midnight + DAY_MS && Date.parse(dayIn(timeZone, at)) < midnight) at += QUARTER_HOUR_MS;
  return at;
}

/** Monday to Sunday. Dates are counted in UTC, where every day is equally long. */
export function weekOf(day: string): string[] {
  const midnight = new Date(day);
  const monday = midnight.getTime() - ((midnight.getUTCDay() + 6) % 7) * DAY_MS;
  return Array.from(
    { length: 7 },
    (_, index) => new Date(monday + index * DAY_MS).toISOString().split('T')[0],
  );
}
