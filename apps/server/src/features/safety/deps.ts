import type { Core } from '../../core/core';
import type { RidesDeps } from '../rides/deps';

export interface SafetyDeps extends RidesDeps, Pick<Core, 'config'> {}
