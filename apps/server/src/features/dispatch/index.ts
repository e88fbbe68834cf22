import type { Feature } from '../feature';
import { acceptOffer, declineOffer } from './answer-offer';

export const dispatchFeature: Feature = {
  routes: { acceptOffer, declineOffer },
  start: (ctx) => ctx.dispatcher.start(),
};
