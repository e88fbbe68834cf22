import { createRequire } from 'node:module';
import { toZonedTime } from 'date-fns-tz';
import type { nominatim_object, opening_hours } from 'opening_hours';

export interface Region {
  country: string;
  timeZone: string;
}

function parse(condition: string, country: string): opening_hours | undefined {
  // Loaded on demand: it takes 20 MB, and many maps have no rule that needs it.
  const OpeningHours = createRequire(import.meta.url)('opening_hours') as typeof opening_hours;
  // Given no position it takes the sun to rise at 6 and set at 18, and not by the server's time zone.
  const place = { address: { country_code: country.toLowerCase(), state: '' } } as nominatim_object;
  try {
    const hours = new OpeningHours(condition, place);
    hours.getState();
    return hours;
  } catch {
    return undefined;
  }
}

function withoutHolidays(condition: string, kind: 'PH' | 'SH'): string {
  return condition
    .replace(new RegExp(`,\\s*${kind}\\b|\\b${kind}\\s*,`, 'g'), '')
    .split(';')
    .filter((rule) => !rule.includes(kind))
    .join(';');
}

/** The condition in the syntax of `opening_hours`, or undefined if it is no time, such as `wet`. */
export function readTimeCondition(text: string): string | undefined {
  // School holidays go by province, which the map doesn't give.
  const condition = withoutHolidays(text, 'SH').replace(/(\d:\d\d):00/g, '$1');
  // Any country with public holidays will do for checking the syntax.
  return parse(condition, 'de') && condition;
}

/** Returns a function that tells which of the conditions hold at a moment, by the city's clocks. */
export function conditionChecker(conditions: readonly string[], region: Region): (at: number) => string[] {
  const parsed = conditions.map(
    (condition) =>
      parse(condition, region.country) ?? parse(withoutHolidays(condition, 'PH'), region.country),
  );
  return (at) => {
    const local = toZonedTime(at, region.timeZone);
    return conditions.filter((_, i) => parsed[i]?.getState(local));
  };
}
