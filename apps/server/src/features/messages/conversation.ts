import { type Conversation, limits, type RideMessage } from '@ride/contract';
import type { Db } from '../../database/open-database';
import type { MessageRow } from '../../database/tables/messages';
import type { RideRow } from '../../database/tables/rides';
import type { Side } from '../rides/ride-rows';
import { rowFor } from '../rides/ride-view';

export function toMessage({ position, key, sender, text, phrase, sentAt, seenAt }: MessageRow): RideMessage {
  return { position, key, from: sender, text, phrase, sentAt, seenAt };
}

export function toConversation(ride: RideRow, rows: MessageRow[]): Conversation {
  const { id: rideId, acceptedAt, messageRevision: revision } = ride;
  return { rideId, acceptedAt, revision, messages: rows.map(toMessage) };
}

/** A driver has their own with the rider, and the rider the one with the current driver. */
export async function readConversation(db: Db, ride: RideRow, side: Side): Promise<Conversation> {
  const newest = await db
    .selectFrom('ride_messages')
    .selectAll()
    .where('rideId', '=', ride.id)
    .where('driverId', '=', side === 'former_driver' ? ride.formerDriverId : ride.driverId)
    .orderBy('position', 'desc')
    .limit(limits.messagesShown)
    .execute();
  return toConversation(rowFor(ride, side), newest.reverse());
}

/** For operators: with every driver. */
export async function readAllMessages(
  db: Db,
  rideId: string,
): Promise<(RideMessage & { driverName: string | null })[]> {
  const rows = await db
    .selectFrom('ride_messages')
    .innerJoin('users', 'users.id', 'driverId')
    .selectAll('ride_messages')
    .select('name as driverName')
    .where('rideId', '=', rideId)
    .orderBy('position')
    .execute();
  return rows.map((row) => ({ ...toMessage(row), driverName: row.driverName }));
}
