import type { Clock } from './clock';

/** Runs long work that comes in short steps. In one go, it would hold up everyone's pings. */
export async function inSteps<Result>(clock: Clock, steps: Generator<void, Result>): Promise<Result> {
  let step = steps.next();
  for (; !step.done; step = steps.next()) await clock.giveWay();
  return step.value;
}
