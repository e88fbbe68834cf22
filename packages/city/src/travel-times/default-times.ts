import type { TimeOfWeek } from './week-clock';

// What a city is taken to be like until it has trips of its own: free flow, a delay at each junction and a
// fixed cost, all scaled by the hour. Fitted on taxi trips in Porto from July to December 2013 ("Taxi Service
// Trajectory", Moreira-Matias and others, UCI Machine Learning Repository, CC BY 4.0).

export const JUNCTION_DELAY_S = 4.1;
const OVERHEAD_S = 167;
/** A drive much shorter than this bears only part of the overhead, so that a driver next door is seconds away. */
const OVERHEAD_RAMP_M = 500;

const [NIGHT, MORNING_PEAK, EVENING_PEAK, DAY_OFF] = [0.75, 0.98, 1.18, 0.92];
type Profile = readonly (readonly [hour: number, factor: number])[];
// prettier-ignore
const WORKDAY: Profile = [[0, NIGHT], [6, NIGHT], [8.5, MORNING_PEAK], [13, 1], [18, EVENING_PEAK], [21, DAY_OFF], [24, NIGHT]];
// prettier-ignore
const WEEKEND: Profile = [[0, NIGHT], [7, NIGHT], [12, DAY_OFF], [19, DAY_OFF], [24, NIGHT]];

/** Setting off, stopping, and the ways in which a real drive strays from its route. */
export function overheadS(distanceM: number): number {
  return OVERHEAD_S * (1 - Math.exp(-distanceM / OVERHEAD_RAMP_M));
}

/** 1 at midday on a working day. */
export function defaultHourFactor({ hour, isWeekend }: TimeOfWeek): number {
  const profile = isWeekend ? WEEKEND : WORKDAY;
  const next = profile.findIndex(([from]) => from > hour);
  const [[fromHour, from], [toHour, to]] = [profile[next - 1], profile[next]];
  return from + ((to - from) * (hour - fromHour)) / (toHour - fromHour);
}
