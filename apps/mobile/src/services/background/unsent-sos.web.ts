/** A browser has no such help: a tab retries for as long as it runs. */
export function followUnsentSos(): () => void {
  return () => undefined;
}
