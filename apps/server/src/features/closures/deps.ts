import type { StreetClosure } from '@ride/contract';
import type { Core } from '../../core/core';
import type { SharedCache } from '../../core/shared-cache';

export interface ClosuresDeps extends Pick<Core, 'city' | 'clock' | 'db'> {
  closures: SharedCache<StreetClosure[]>;
}
