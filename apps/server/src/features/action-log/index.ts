import type { Feature } from '../feature';
import { eraseNotes } from './erase-notes';
import { listActions } from './list-actions';

export const actionLogFeature: Feature = {
  routes: { listActions },
  eraseTraces: eraseNotes,
};
