import type { Feature } from '../../core/feature';
import type { ActionLogDeps } from './deps';
import { listActions } from './list-actions';

export const actionLogFeature: Feature<ActionLogDeps> = {
  routes: { listActions },
};
