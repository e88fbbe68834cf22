import { readFileSync } from 'node:fs';

export interface Usage {
  /** The most CPU time that the main thread spent between two turns of its event loop. Only Linux tells. */
  longestCpuMs: number;
  /** How far the process's memory rose. */
  grownBytes: number;
}

function threadCpuMs(): number {
  return process.platform === 'linux'
    ? parseInt(readFileSync('/proc/thread-self/schedstat', 'ascii')) / 1e6
    : NaN;
}

export class UsageMeter {
  private usage = { longestCpuMs: 0, grownBytes: 0 };
  private cpuMs = threadCpuMs();
  private startBytes = process.memoryUsage.rss();

  constructor() {
    setInterval(() => this.sample(), 1);
  }

  /** Since the last call. */
  take(): Usage {
    this.sample();
    const taken = this.usage;
    this.usage = { longestCpuMs: 0, grownBytes: 0 };
    this.startBytes = process.memoryUsage.rss();
    return taken;
  }

  private sample(): void {
    const { usage, cpuMs: before } = this;
    this.cpuMs = threadCpuMs();
    usage.longestCpuMs = Math.max(usage.longestCpuMs, this.cpuMs - before);
    usage.grownBytes = Math.max(usage.grownBytes, process.memoryUsage.rss() - this.startBytes);
  }
}
