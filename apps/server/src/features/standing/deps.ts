import type { Core } from '../../core/core';

export type StandingDeps = Pick<Core, 'clock' | 'db' | 'secret'>;
