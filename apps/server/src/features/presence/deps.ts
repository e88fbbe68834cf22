import type { Core } from '../../core/core';
import type { DriversDeps } from '../drivers/deps';
import type { RidesDeps } from '../rides/deps';
import type { TrackingDeps } from '../tracking/deps';

export interface PresenceDeps extends DriversDeps, RidesDeps, TrackingDeps, Pick<Core, 'recovery'> {}
