import type { Core } from '../../core/core';

export interface CityDeps extends Pick<Core, 'city' | 'config' | 'db'> {
  isDemo: boolean;
  acceptsCards: boolean;
}
