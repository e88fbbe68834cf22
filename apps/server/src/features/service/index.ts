import type { Feature } from '../../core/feature';
import type { ServiceDeps } from './deps';

export const serviceFeature: Feature<ServiceDeps> = {
  routes: { getServiceDetails: (ctx) => ctx.service.details },
  start: (ctx) => ctx.service.start(),
};
