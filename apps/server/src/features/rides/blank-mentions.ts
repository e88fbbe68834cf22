import type { Db } from '../../database/open-database';

/** What the other side wrote about these rides is theirs and stays, without the deleted person's name. */
export async function blankMentionsOnRides(
  db: Db,
  rideIds: string[],
  blank: (text: string) => string,
): Promise<void> {
  const rides = await db
    .selectFrom('rides')
    .select(['riderId', 'driverId', 'formerDriverId'])
    .where('id', 'in', rideIds)
    .execute();
  // Both tables are indexed by author.
  const authors = [...new Set(rides.flatMap((ride) => Object.values(ride).filter((id) => id !== null)))];

  const ratings = db.selectFrom('ratings').where('fromUserId', 'in', authors).where('rideId', 'in', rideIds);
  for (const { fromUserId, rideId, comment } of await ratings.selectAll().execute()) {
    if (!comment || blank(comment) === comment) continue;
    await db
      .updateTable('ratings')
      .set({ comment: blank(comment) })
      .where((eb) => eb.and({ fromUserId, rideId, comment }))
      .execute();
  }

  const reports = db
    .selectFrom('safety_reports')
    .where('reporterId', 'in', authors)
    .where('rideId', 'in', rideIds);
  for (const { id, status, text } of await reports.selectAll().execute()) {
    // An open report stays whole, for the operator who is dealing with it.
    if (status === 'open' || blank(text) === text) continue;
    await db
      .updateTable('safety_reports')
      .set({ text: blank(text) })
      .where((eb) => eb.and({ id, text }))
      .execute();
  }
}
