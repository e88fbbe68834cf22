const MINUTE_MS = 60_000;
const WEEK_MS = 7 * 24 * 60 * MINUTE_MS;
/** No service has a ride from before this. */
const EARLIEST = Date.UTC(2025, 0, 1);
const WEEKS_AHEAD = 104;

/** From the instant `from` on, clocks are `minutes` ahead of UTC. */
export interface UtcOffset {
  from: number;
  minutes: number;
}

/** A zone's offsets until two years after `now`, oldest first. Needs a current zone database, as a server has. */
export function utcOffsetsOf(timeZone: string, now: number): UtcOffset[] {
  const { format } = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  function minutesAt(at: number): number {
    const [, sign, hours = 0, minutes = 0] = /GMT(?:([+-])(\d\d):(\d\d))?/.exec(format(at)) ?? [];
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  }

  let current = { from: 0, minutes: minutesAt(EARLIEST) };
  const offsets = [current];
  for (let week = EARLIEST; week < now + WEEKS_AHEAD * WEEK_MS; week += WEEK_MS) {
    let [before, after] = [week, week + WEEK_MS];
    if (minutesAt(after) === current.minutes) continue;
    while (after - before > 1) {
      const middle = Math.floor((before + after) / 2);
      if (minutesAt(middle) === current.minutes) before = middle;
      else after = middle;
    }
    current = { from: after, minutes: minutesAt(after) };
    offsets.push(current);
  }
  return offsets;
}

/**
 * A date whose UTC fields are what the city's clocks show at `at`. An old phone may not know the city's zone, or
 * its latest rules. A city that an older app stored has no offsets, and the phone's own stands in until it is fetched.
 */
export function wallClock(at: number, offsets: readonly UtcOffset[] = []): Date {
  const minutes =
    offsets.filter(({ from }) => from <= at).at(-1)?.minutes ?? -new Date(at).getTimezoneOffset();
  return new Date(at + minutes * MINUTE_MS);
}
