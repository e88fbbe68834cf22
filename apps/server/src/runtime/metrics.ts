import { Counter, Gauge, Histogram, Registry } from 'prom-client';

/** What `/metrics` reports. A feature adds its own with `gauge`. */
export class Metrics {
  readonly registry = new Registry();

  readonly requestSeconds = new Histogram({
    name: 'ride_request_seconds',
    help: 'Time taken to answer API requests',
    labelNames: ['route'],
    buckets: [0.001, 0.005, 0.025, 0.1, 0.5, 2],
    registers: [this.registry],
  });

  readonly refusals = new Counter({
    name: 'ride_refusals_total',
    help: 'Requests and events refused, by code',
    labelNames: ['code'],
    registers: [this.registry],
  });

  readonly failures = new Counter({
    name: 'ride_failures_total',
    help: 'Unexpected errors; each is in the log',
    registers: [this.registry],
  });

  /** `read` is called when the metrics are asked for. If it fails, the value is NaN and the others still show. */
  gauge(name: string, help: string, read: () => number | Promise<number>): void {
    new Gauge({
      name,
      help,
      registers: [this.registry],
      async collect() {
        this.set(
          await Promise.resolve()
            .then(read)
            .catch(() => NaN),
        );
      },
    });
  }
}
