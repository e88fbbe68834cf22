import type { OperatorPlace } from '@ride/contract';
import type { Core } from '../../core/core';
import type { SharedCache } from '../../core/shared-cache';

export interface OperatorPlacesDeps extends Pick<Core, 'city' | 'clock' | 'db'> {
  operatorPlaces: SharedCache<OperatorPlace[]>;
}
