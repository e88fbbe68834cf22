import type { Core } from '../../core/core';

export type TotalsDeps = Pick<Core, 'city' | 'clock' | 'db'>;
