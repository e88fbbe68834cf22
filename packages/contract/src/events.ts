import { z } from 'zod';
import { idSchema, instantSchema } from './models/basics';
import { driverProfileSchema, type Ping } from './models/driver';
import { conversationSchema } from './models/message';
import { driverLocationSchema, liveRouteSchema, offerSchema, rideSchema } from './models/ride';
import { safetyReportSchema } from './models/safety';
import type { RefusalBody } from './refusal';

export const LIVE_PATH = '/v1/live';

/** Everything live about one user. `ride` is their active ride, as rider or as driver. */
export const snapshotSchema = z.object({
  serverTime: instantSchema,
  ride: rideSchema.nullable(),
  route: liveRouteSchema.nullable(),
  location: driverLocationSchema.nullable(),
  offer: offerSchema.nullable(),
  driverProfile: driverProfileSchema.nullable(),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

export const serverEventSchemas = {
  /** On every connect. */
  snapshot: snapshotSchema,
  offer: offerSchema,
  'offer.withdrawn': z.object({
    offerId: idSchema,
    reason: z.enum(['expired', 'cancelled', 'answered']),
    /** False when an offer is `cancelled` by anyone but its rider. */
    byRider: z.literal(false).optional(),
  }),
  /** To both sides. */
  'ride.status': rideSchema,
  /** To both sides. */
  'ride.route': liveRouteSchema,
  /** To both sides: the messages that were just sent or seen. */
  'ride.messages': conversationSchema,
  /** To the rider. */
  'driver.location': driverLocationSchema,
  'driver.profile': driverProfileSchema,
  /** To operators. */
  'report.raised': safetyReportSchema,
};

export type ServerEventName = keyof typeof serverEventSchemas;
export type ServerEventPayload<Name extends ServerEventName> = z.infer<(typeof serverEventSchemas)[Name]>;
export type ServerEvents = { [Name in ServerEventName]: (payload: ServerEventPayload<Name>) => void };

export type PingAck = { online: boolean } | RefusalBody;

export interface ClientEvents {
  ping: (ping: Ping, acknowledge: (ack: PingAck) => void) => void;
}
