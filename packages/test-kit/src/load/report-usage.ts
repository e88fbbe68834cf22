import { performance } from 'node:perf_hooks';
import { cpuSeconds } from '../timing';

export interface Usage {
  /** When it was read, in seconds. */
  atS: number;
  cpuS: number;
  /** The time that the event loop has spent working or blocked, as on a commit. */
  busyS: number;
  residentBytes: number;
}

/** For a server that runs as a child: says where it listens, reports its usage when asked, and ends with its parent. */
export function reportUsage(address: { url: string; port: number }): void {
  process.on('disconnect', () => process.exit(1));
  process.on('message', () =>
    process.send?.({
      atS: performance.now() / 1000,
      cpuS: cpuSeconds(),
      busyS: performance.eventLoopUtilization().active / 1000,
      residentBytes: process.memoryUsage.rss(),
    } satisfies Usage),
  );
  process.send?.(address);
}
