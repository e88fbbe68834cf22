/** A moment, as traffic knows it. */
export interface TimeOfWeek {
  /** 0 is Sunday. */
  day: number;
  /** With its fraction. */
  hour: number;
  isWeekend: boolean;
  /** Night, weekend day, morning peak, midday or evening peak: 0 to 4. */
  period: number;
}

export const PERIODS = [0, 1, 2, 3, 4];
const QUARTER_HOUR_MS = 15 * 60_000;
const DAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const FRIDAY_WEEKENDS = 'AF BD BH DZ EG IL IQ IR JO KW LY MV OM QA SA SD SY YE'.split(' ');

function periodOf(hour: number, isWeekend: boolean): number {
  if (hour < 7 || hour >= 20) return 0;
  if (isWeekend) return 1;
  if (hour < 10) return 2;
  return hour < 16 ? 3 : 4;
}

/** A city's local time, to the quarter hour. Every zone is a whole number of those from UTC. */
export class WeekClock {
  private readonly format: Intl.DateTimeFormat;
  private readonly weekend: readonly number[];
  private latest?: { quarter: number; time: TimeOfWeek };

  constructor({ timeZone, country }: { timeZone: string; country: string }) {
    const fields = { weekday: 'short', hour: 'numeric', minute: 'numeric', hourCycle: 'h23' } as const;
    this.format = new Intl.DateTimeFormat('en', { timeZone, ...fields });
    this.weekend = FRIDAY_WEEKENDS.includes(country) ? [5, 6] : [6, 0];
  }

  timeOf(at: number): TimeOfWeek {
    const quarter = Math.floor(at / QUARTER_HOUR_MS);
    if (this.latest?.quarter === quarter) return this.latest.time;
    const [dayName, hours, minutes] = this.format.format((quarter + 0.5) * QUARTER_HOUR_MS).split(/\W+/);
    const day = DAY_NAMES.indexOf(dayName);
    const hour = Number(hours) + Number(minutes) / 60;
    const isWeekend = this.weekend.includes(day);
    this.latest = { quarter, time: { day, hour, isWeekend, period: periodOf(hour, isWeekend) } };
    return this.latest.time;
  }
}
