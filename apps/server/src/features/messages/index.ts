import type { Feature } from '../../core/feature';
import { findRide, sideOf } from '../rides/ride-rows';
import { readConversation } from './conversation';
import type { MessagesDeps } from './deps';
import { eraseMessages, startPurgingMessages } from './purge';
import { markMessagesSeen, sendMessage } from './send-message';

export const messagesFeature: Feature<MessagesDeps> = {
  routes: {
    sendMessage,
    markMessagesSeen,
    async listMessages(ctx, { rideId }, user) {
      const ride = await findRide(ctx.db, rideId);
      return readConversation(ctx.db, ride, sideOf(ride, user.id));
    },
  },

  start: startPurgingMessages,
  eraseTraces: eraseMessages,
};
