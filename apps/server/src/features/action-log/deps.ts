import type { Core } from '../../core/core';

export type ActionLogDeps = Pick<Core, 'db'>;
