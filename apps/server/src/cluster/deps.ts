import type { Snapshot } from '@ride/contract';
import type { Authenticator } from '../core/authenticator';
import type { Core } from '../core/core';
import type { Connections } from './connections';

export interface ClusterDeps
  extends
    Pick<Core, 'bus' | 'config' | 'log' | 'metrics' | 'realtime' | 'recovery'>,
    Pick<Connections, 'redis' | 'systemClock'> {
  access: Authenticator;
  snapshotOf: (userId: string) => Promise<Snapshot>;
}
