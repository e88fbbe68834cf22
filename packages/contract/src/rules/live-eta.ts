import type { LegTiming } from '../models/ride';

/** A drive's own pace counts for half once it has lasted this long. One red light says little of the next. */
const PACE_PRIOR_S = 2400;
const [FASTEST, SLOWEST] = [0.7, 1.6];

function secondsLeft(schedule: readonly number[], shareDone: number): number {
  const position = Math.min(1, Math.max(0, shareDone)) * (schedule.length - 1);
  const [before, after] = [schedule[Math.floor(position)], schedule[Math.ceil(position)]];
  return before + (after - before) * (position % 1);
}

/** The seconds left after a share of the route's length, with the pace that this drive has kept so far. */
export function liveEtaS(timing: LegTiming, shareDone: number, at: number): number {
  const { beganAt, settingOffS, drivingS, schedule } = timing;
  const leftS = secondsLeft(schedule, shareDone);
  const elapsedS = Math.max(0, (at - beganAt) / 1000);
  const coveredS = Math.max(0, drivingS - leftS);
  // The time to set off is used up by waiting, or shown to be needless by driving.
  const toSetOffS = Math.max(0, settingOffS - Math.max(elapsedS, coveredS));
  const drivenS = Math.max(Math.min(elapsedS, coveredS), elapsedS - settingOffS);
  const pace = (drivenS + PACE_PRIOR_S) / (coveredS + PACE_PRIOR_S);
  return Math.round(leftS * Math.min(SLOWEST, Math.max(FASTEST, pace)) + Math.min(toSetOffS, leftS));
}
