import { type Kysely, type Migration, sql } from 'kysely';

export const operatorActionsMigration: Migration = {
  async up(db: Kysely<unknown>) {
    const reports = db.schema.alterTable('safety_reports');
    await reports.addColumn('driverId', 'text').execute();
    await reports.addColumn('plate', 'text').execute();
    await reports.addColumn('answer', 'text').execute();
    await reports.addColumn('answeredAt', 'bigint').execute();
    await db.schema.alterTable('adjustments').addColumn('requestDigest', 'text').execute();
    await db.schema.alterTable('ride_events').addColumn('requestDigest', 'text').execute();
    await db.schema.alterTable('operator_actions').addColumn('adjustmentId', 'text').execute();
    for (const statement of [
      // Where the driver changed, nothing says which of them an old report was about.
      sql`update safety_reports set "driverId" =
        (select "driverId" from rides where rides.id = safety_reports."rideId" and "formerDriverId" is null)`,
      sql`create index safety_reports_of_ride on safety_reports ("rideId", "createdAt")`,
      sql`create index safety_reports_of_driver on safety_reports ("driverId")`,
      sql`create index answers_to_reporter on safety_reports ("reporterId", "answeredAt") where "answeredAt" is not null`,
      sql`create index actions_by_kind on operator_actions (action, id)`,
      sql`create index actions_by_operator on operator_actions ("operatorId", id)`,
    ]) {
      await statement.execute(db);
    }
  },
};
