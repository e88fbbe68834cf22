/** Runs work that comes in short steps to its end, for a caller with nothing else to do. */
export function finishSteps<Result>(steps: Generator<void, Result>): Result {
  for (let step = steps.next(); ; step = steps.next()) if (step.done) return step.value;
}
