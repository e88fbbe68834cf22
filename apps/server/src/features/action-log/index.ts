import type { Feature } from '../feature';
import { eraseNotes } from './erase-notes';
import { listActions } from './list-actions';

export const actionLogFeature: Feature = {
  routes: { listActions },
  erase: (_ctx, { db }, userId) => eraseNotes(db, userId),
};
