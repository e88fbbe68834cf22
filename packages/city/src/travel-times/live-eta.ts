/** A drive's own pace counts for half once it has lasted this long. */
const PACE_PRIOR_S = 1500;
const [FASTEST, SLOWEST] = [0.7, 1.6];

export interface Progress {
  /** The estimate for the whole drive, from when it began. */
  plannedS: number;
  /** That estimate without setting off: the first figure of its schedule. */
  scheduledS: number;
  elapsedS: number;
  /** What the schedule leaves from here. */
  leftS: number;
}

/** The seconds that a schedule leaves after a share of its route's length. */
export function secondsLeft(schedule: readonly number[], shareDone: number): number {
  const position = Math.min(1, Math.max(0, shareDone)) * (schedule.length - 1);
  const [before, after] = [schedule[Math.floor(position)], schedule[Math.ceil(position)]];
  return before + (after - before) * (position % 1);
}

/** The time left, with the pace that this drive has kept so far. */
export function liveEtaS({ plannedS, scheduledS, elapsedS, leftS }: Progress): number {
  const coveredS = Math.max(0, scheduledS - leftS);
  // The time to set off is used up by waiting, or shown to be needless by driving.
  const settingOffS = plannedS - scheduledS;
  const drivenS = Math.max(Math.min(elapsedS, coveredS), elapsedS - settingOffS);
  const pace = (drivenS + PACE_PRIOR_S) / (coveredS + PACE_PRIOR_S);
  const toSetOffS = Math.max(0, settingOffS - Math.max(elapsedS, coveredS));
  return Math.round(leftS * Math.min(SLOWEST, Math.max(FASTEST, pace)) + Math.min(toSetOffS, leftS));
}
