import type { LinkedAccount } from '@ride/contract';
import { sql } from 'kysely';
import type { Db } from '../../database/open-database';
import { type Placeholders, precompiled } from '../../database/precompiled';
import { findDriver } from '../drivers/profiles';
import { balanceOf } from '../payments/ledger';
import type { StandingDeps } from './deps';
import { hashesOf, type IdentifierKind, type Person } from './identifiers';

const MOST_MATCHES = 30;

const selectMatches = precompiled(
  (db, given: Placeholders<Record<IdentifierKind | 'phoneNumber', string | null>>) => {
    const matchBy = (kind: IdentifierKind) => [sql.lit(kind).as('kind'), sql.lit(0).as('suspended')] as const;
    return db
      .selectFrom('departed_identifiers')
      .select(['userId', 'kind', sql<number>`cast(suspended as integer)`.as('suspended')])
      .where('hash', 'in', [given.licence, given.email, given.phone])
      .unionAll(
        db
          .selectFrom('users')
          .select('id as userId')
          .select(matchBy('phone'))
          .where('phone', '=', given.phoneNumber),
      )
      .unionAll(
        db
          .selectFrom('driver_profiles')
          .select('userId')
          .select(matchBy('licence'))
          .where('licenceHash', '=', given.licence),
      )
      .limit(MOST_MATCHES);
  },
);

/** Other accounts with this person's licence, email or phone that are blocked, suspended or in debt. */
export async function findLinkedAccounts(
  ctx: Pick<StandingDeps, 'secret'>,
  db: Db,
  person: Person,
): Promise<LinkedAccount[]> {
  const matches = await selectMatches(db, { ...hashesOf(ctx, person), phoneNumber: person.phone });
  const accounts: LinkedAccount[] = [];
  for (const userId of new Set(matches.map((match) => match.userId))) {
    if (userId === person.id) continue;
    const own = matches.filter((match) => match.userId === userId);
    const user = db.selectFrom('users').select(['blockedAt', 'deletedAt']).where('id', '=', userId);
    const { blockedAt, deletedAt } = await user.executeTakeFirstOrThrow();
    accounts.push({
      userId,
      matchedBy: own.map(({ kind }) => kind).sort(),
      deleted: deletedAt !== null,
      blocked: blockedAt !== null,
      suspended:
        own.some(({ suspended }) => suspended) || (await findDriver(db, userId))?.status === 'suspended',
      owes: (await balanceOf(db, 'rider', userId)) + Math.max(0, -(await balanceOf(db, 'driver', userId))),
    });
  }
  return accounts.filter(({ blocked, suspended, owes }) => blocked || suspended || owes > 0);
}
