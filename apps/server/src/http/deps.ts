import type { Connections } from '../cluster/connections';
import type { Authenticator } from '../core/authenticator';
import type { Core } from '../core/core';

export interface HttpDeps
  extends Pick<Core, 'config' | 'log' | 'metrics' | 'recovery' | 'site'>, Pick<Connections, 'redis'> {
  access: Authenticator;
}
