import type { Core } from '../../core/core';

export interface CityDeps extends Pick<Core, 'city' | 'clock' | 'config' | 'db'> {
  isDemo: boolean;
  acceptsCards: boolean;
}
