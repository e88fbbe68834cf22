const DAY_MS = 24 * 60 * 60 * 1000;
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

/** Monday to Sunday. Dates are counted in UTC, where every day is equally long. */
export function weekOf(day: string): string[] {
  const midnight = new Date(day);
  const monday = midnight.getTime() - ((midnight.getUTCDay() + 6) % 7) * DAY_MS;
  return Array.from(
    { length: 7 },
    (_, index) => new Date(monday + index * DAY_MS).toISOString().split('T')[0],
  );
}
