const ROUNDS = 5;

/** This process's CPU time on all its threads. Unlike the clock, it holds still while others have the machine. */
export function cpuSeconds(): number {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1e6;
}

/** Between the two nearest values, as spreadsheets do it. */
export function percentile(values: readonly number[], share: number): number {
  const sorted = values.toSorted((a, b) => a - b);
  const position = (sorted.length - 1) * share;
  const [below, above] = [sorted[Math.floor(position)], sorted[Math.ceil(position)]];
  return below === above ? below : below + (above - below) * (position % 1);
}

/** Jobs per CPU second: the median of several rounds of `batch`, after one to warm up. */
export async function cpuRate(jobsPerBatch: number, batch: () => unknown): Promise<number> {
  await batch();
  const rates: number[] = [];
  for (let round = 0; round < ROUNDS; round++) {
    const start = cpuSeconds();
    let jobs = 0;
    do {
      await batch();
      jobs += jobsPerBatch;
    } while (cpuSeconds() - start < 0.15);
    rates.push(jobs / (cpuSeconds() - start));
  }
  return percentile(rates, 0.5);
}
