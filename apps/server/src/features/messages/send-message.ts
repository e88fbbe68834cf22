import {
  assertMayMessage,
  assertMessageRate,
  assertSameRequest,
  hasDriver,
  messageBody,
  Refusal,
} from '@ride/contract';
import type { Handler } from '../../core/feature';
import type { MessageRow } from '../../database/tables/messages';
import type { RideRow } from '../../database/tables/rides';
import { transact, type Tx } from '../../database/transact';
import { changeQuietly } from '../rides/change-ride';
import { lockRide, sideOf } from '../rides/ride-rows';
import { readConversation, toConversation, toMessage } from './conversation';
import type { MessagesDeps } from './deps';

/** Raises a locked ride's revision, and tells both sides of the messages that changed. */
async function announce(ctx: MessagesDeps, tx: Tx, ride: RideRow, rows: MessageRow[]): Promise<RideRow> {
  const changed = await changeQuietly(ctx, tx, ride, { messageRevision: ride.messageRevision + 1 });
  const event = toConversation(changed, rows);
  tx.afterCommit(() => {
    for (const userId of [ride.riderId, rows[0].driverId])
      ctx.realtime.toUser(userId, 'ride.messages', event);
  });
  return changed;
}

/** The same key gives the same message, even after the ride has ended. */
export const sendMessage: Handler<'sendMessage', MessagesDeps> = (
  ctx,
  { rideId, key, acceptedAt, ...content },
  user,
) =>
  transact(ctx, async (tx) => {
    const ride = await lockRide(tx, rideId);
    const side = sideOf(ride, user.id);
    const body = messageBody(content);
    const sender = side === 'rider' ? 'rider' : 'driver';
    const earlier = await tx.db
      .selectFrom('ride_messages')
      .selectAll()
      .where('rideId', '=', rideId)
      .where('sender', '=', sender)
      .$if(sender === 'driver', (query) => query.where('driverId', '=', user.id))
      .execute();
    const repeated = earlier.find((row) => row.key === key);
    if (repeated) {
      assertSameRequest(repeated.phrase ?? repeated.text, body.phrase ?? body.text);
      return toMessage(repeated);
    }

    if (side === 'former_driver') throw new Refusal('ride_ended');
    assertMayMessage(ride, acceptedAt);
    const sentAt = ctx.clock.now();
    assertMessageRate(
      earlier.map((row) => row.sentAt),
      sentAt,
    );
    const position = ride.messageRevision + 1;
    const driverId = ride.driverId as string;
    const row: MessageRow = { rideId, position, driverId, sender, key, sentAt, seenAt: null, ...body };
    await tx.db.insertInto('ride_messages').values(row).execute();
    await announce(ctx, tx, ride, [row]);
    return toMessage(row);
  });

/** Once the conversation is over, it changes nothing. */
export const markMessagesSeen: Handler<'markMessagesSeen', MessagesDeps> = (ctx, { rideId, upTo }, user) =>
  transact(ctx, async (tx) => {
    let ride = await lockRide(tx, rideId);
    const side = sideOf(ride, user.id);
    if (side !== 'former_driver' && hasDriver(ride.status)) {
      const seen = await tx.db
        .updateTable('ride_messages')
        .set({ seenAt: ctx.clock.now() })
        .where('rideId', '=', rideId)
        .where('driverId', '=', ride.driverId)
        .where('sender', '!=', side)
        .where('position', '<=', upTo)
        .where('seenAt', 'is', null)
        .returningAll()
        .execute();
      if (seen.length > 0)
        ride = await announce(
          ctx,
          tx,
          ride,
          seen.sort((a, b) => a.position - b.position),
        );
    }
    return readConversation(tx.db, ride, side);
  });
