import type { Feature } from '../feature';
import { deleteAccount } from './delete-account';
import { keepErasing } from './erasures';
import { operatorHandlers } from './operator-handlers';
import { placeHandlers } from './place-handlers';
import { profileHandlers } from './profile-handlers';

export const accountsFeature: Feature = {
  routes: { ...profileHandlers, ...placeHandlers, ...operatorHandlers, deleteAccount },
  start: keepErasing,
};
