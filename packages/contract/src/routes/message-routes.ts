import { z } from 'zod';
import { idempotencyKeySchema, idSchema, instantSchema } from '../models/basics';
import { conversationSchema, messageContentSchema, rideMessageSchema } from '../models/message';
import { route } from './define';

const rideId = z.object({ rideId: idSchema });

export const messageRoutes = {
  sendMessage: route(
    'user',
    'POST /rides/:rideId/messages',
    'Send the other side a text or a phrase, from the match until the ride ends',
    rideId.extend({
      key: idempotencyKeySchema,
      ...messageContentSchema.shape,
      /** The ride's, when the message was written. If another driver has taken over since, it is refused. */
      acceptedAt: instantSchema.optional(),
    }),
    rideMessageSchema,
  ),
  listMessages: route(
    'user',
    'GET /rides/:rideId/messages',
    "The caller's conversation on a ride, oldest first",
    rideId,
    conversationSchema,
  ),
  markMessagesSeen: route(
    'user',
    'POST /rides/:rideId/messages/seen',
    "Mark the other side's messages as seen, up to a position",
    rideId.extend({ upTo: z.int32().min(0) }),
    conversationSchema,
  ),
};
