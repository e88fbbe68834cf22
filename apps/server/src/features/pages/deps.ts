import type { Core } from '../../core/core';
import type { ServiceDeps } from '../service/deps';

export interface PagesDeps extends ServiceDeps, Pick<Core, 'config' | 'site'> {
  isDemo: boolean;
}
