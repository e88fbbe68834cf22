import type { Feature } from '../../core/feature';
import { deleteAccount } from './delete-account';
import type { AccountsDeps } from './deps';
import { resumeErasures } from './erasures';
import { placeHandlers } from './place-handlers';
import { profileHandlers } from './profile-handlers';

export const accountsFeature: Feature<AccountsDeps> = {
  routes: { ...profileHandlers, ...placeHandlers, deleteAccount },
  start: resumeErasures,
};
