import type { Core } from '../../core/core';

export type PagesDeps = Pick<Core, 'config' | 'site'>;
