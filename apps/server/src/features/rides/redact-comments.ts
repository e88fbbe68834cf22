import type { Db } from '../../database/open-database';
import type { Redactor } from '../accounts/mentions';

/** What the other side wrote about these rides is theirs and stays, without the deleted person's name. */
export async function redactComments(db: Db, rideIds: string[], redact: Redactor): Promise<void> {
  const rides = await db
    .selectFrom('rides')
    .select(['riderId', 'driverId'])
    .where('id', 'in', rideIds)
    .execute();
  // Ratings are indexed by author.
  const authors = [...new Set(rides.flatMap((ride) => Object.values(ride).filter((id) => id !== null)))];

  const ratings = db.selectFrom('ratings').where('fromUserId', 'in', authors).where('rideId', 'in', rideIds);
  for (const { fromUserId, rideId, comment } of await ratings.selectAll().execute()) {
    if (!comment || redact(comment) === comment) continue;
    await db
      .updateTable('ratings')
      .set({ comment: redact(comment) })
      .where((eb) => eb.and({ fromUserId, rideId, comment }))
      .execute();
  }
}
