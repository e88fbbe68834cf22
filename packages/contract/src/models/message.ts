import { z } from 'zod';
import { limits } from '../limits';
import { modeSchema } from './account';
import { idSchema, instantSchema, lineSchema, paragraphSchema } from './basics';

/** The one-tap phrases, in English. The app shows each in its reader's language. */
export const phrases = {
  on_my_way: 'I’m on my way',
  at_pickup: 'I’m at the pickup',
  coming_out: 'I’m coming now',
  running_late: 'I’ll be a few minutes late',
  cannot_see_you: 'I can’t see you',
  where_are_you: 'Where are you?',
  ok: 'OK, thanks',
} as const;
export type Phrase = keyof typeof phrases;
export const phraseSchema = z.enum(Object.keys(phrases) as [Phrase, ...Phrase[]]);

/** For the driver, at booking. */
export const noteSchema = paragraphSchema(limits.noteLength);

/** One of the two. */
export const messageContentSchema = z.object({
  text: lineSchema(limits.messageLength).optional(),
  phrase: phraseSchema.optional(),
});
export type MessageContent = z.infer<typeof messageContentSchema>;

export const rideMessageSchema = z.object({
  /** Rises within a ride, and gives the order. */
  position: z.int(),
  /** The key that it was sent with. */
  key: z.string(),
  from: modeSchema,
  /** Plain text with phone numbers hidden. For a phrase, its English. */
  text: z.string(),
  phrase: phraseSchema.nullable(),
  sentAt: instantSchema,
  seenAt: instantSchema.nullable(),
});
export type RideMessage = z.infer<typeof rideMessageSchema>;

/** What the rider and one driver wrote to each other, oldest first. An event holds only what changed. */
export const conversationSchema = z.object({
  rideId: idSchema,
  /** The ride's `acceptedAt`, which tells one driver's conversation from the next one's. */
  acceptedAt: instantSchema.nullable(),
  /** The ride's `messageRevision`. */
  revision: z.int(),
  messages: z.array(rideMessageSchema),
});
export type Conversation = z.infer<typeof conversationSchema>;
