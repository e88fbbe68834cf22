import type { OperatorPlace } from '@ride/contract';
import type { Core } from '../../core/core';
import type { ServiceDeps } from '../service/deps';
import type { SharedCache } from '../../core/shared-cache';

export interface CityDeps extends ServiceDeps, Pick<Core, 'city' | 'clock' | 'config' | 'db' | 'log'> {
  operatorPlaces: SharedCache<OperatorPlace[]>;
  isDemo: boolean;
  acceptsCards: boolean;
}
