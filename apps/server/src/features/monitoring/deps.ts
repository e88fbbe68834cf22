import type { Core } from '../../core/core';
import type { FareBook } from '../fares/fare-book';

export interface MonitoringDeps extends Pick<
  Core,
  'clock' | 'config' | 'db' | 'log' | 'metrics' | 'recovery'
> {
  fareBook: FareBook;
}
