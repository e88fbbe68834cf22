import { type Migration, sql } from 'kysely';

export const unconfirmedSignUpsMigration: Migration = {
  async up(db) {
    await sql`create index auth_users_unconfirmed on auth_users (id) where "emailVerified" = false`.execute(
      db,
    );
  },
};
