import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../../../apps/server/src/database/open-database';
import { addWords } from '../../../../apps/server/src/features/accounts/user-words';
import { searchable } from '../../../../apps/server/src/features/accounts/users';
import { cloneRows, numberedId, numbers } from './clone-rows';

type Role = 'rider' | 'driver';

const STEMS: Record<Role, string> = { rider: '00000000-0000-4000-8000-', driver: '00000001-0000-4000-8000-' };
const FIRST_NAMES = `Anna Ben Clara David Emma Felix Greta Hannes Ida Jürgen Katrin Lukas Mia Noah Olena Paul
  Rosa Samir Tilda Uwe Vera Willi Yara Zoë Aylin Emre Minh Nora Marek`.split(/\s+/);
const COMMON_SURNAMES = 'Müller Schmidt Schneider Fischer Weber Meyer Wagner Becker Schulz Hoffmann'.split(
  ' ',
);
const SYLLABLES = 'ber dor fel gar hau kin lan mos nor pet ral sto tin ul ven wal zim'.split(' ');
const ROWS_AT_ONCE = 1000;

export const personId = (role: Role, n: number): string => STEMS[role] + (100_000_000_000 + n);
export const personIdIn = (role: Role, n: RawBuilder<unknown>): RawBuilder<unknown> =>
  numberedId(sql.lit(STEMS[role]), n);

/** A third of the people share ten surnames, so that a search for a common one has many matches. */
export function detailsOf(role: Role, n: number): { id: string; name: string; email: string; phone: string } {
  const pick = (list: string[], index: number): string => list[Math.floor(index) % list.length];
  const rareSurname = [1, 17, 289].map((step) => pick(SYLLABLES, n / step)).join('');
  const name = `${pick(FIRST_NAMES, n)} ${n % 3 === 0 ? pick(COMMON_SURNAMES, n) : rareSurname}`;
  return {
    id: personId(role, n),
    name,
    email: `${searchable(name).replace(' ', '.')}${n}@${role}s.example`,
    phone: `+4917${role === 'rider' ? 1 : 2}${1_000_000 + ((n * 7919) % 9_000_000)}`,
  };
}

async function addUsers(db: Db, role: Role, count: number, now: number): Promise<void> {
  for (let first = 0; first < count; first += ROWS_AT_ONCE) {
    const users = Array.from({ length: Math.min(ROWS_AT_ONCE, count - first) }, (_, index) => {
      const details = detailsOf(role, first + index);
      const createdAt = now - (count - first - index) * 60_000;
      return { ...details, authSubject: details.id, searchName: searchable(details.name), createdAt };
    });
    await db.insertInto('users').values(users).execute();
    await addWords(db, users);
  }
}

/** Users with their sign-ins, and drivers like `modelDriverId`, three in ten of whom may not drive. */
export async function clonePeople(
  db: Db,
  counts: Record<Role, number>,
  modelDriverId: string,
  now: number,
): Promise<void> {
  const subject = sql`(select "authSubject" from users where id = ${sql.lit(modelDriverId)})`;
  const users = sql`(select id, email from users where "authSubject" = id)`;
  for (const role of ['rider', 'driver'] as const) await addUsers(db, role, counts[role], now);
  await cloneRows(db, {
    table: 'auth_users',
    models: sql`id = ${subject}`,
    clones: users,
    changes: { id: sql`c.id`, email: sql`c.email` },
  });
  for (const table of ['oauthRefreshToken', 'oauthAccessToken']) {
    const own = sql`c.id`;
    const changes = { id: own, token: own, userId: own, authorizationCodeId: own };
    await cloneRows(db, { table, models: sql`"userId" = ${subject}`, clones: users, changes });
  }

  const serial = sql`cast(n as text)`;
  const ofModel = {
    models: sql`"userId" = ${sql.lit(modelDriverId)}`,
    clones: numbers(counts.driver),
    changes: {
      userId: personIdIn('driver', sql`n`),
      status: sql`case n % 10 when 7 then 'pending' when 8 then 'rejected' when 9 then 'suspended'
        else 'approved' end`,
      plate: sql`'C ' || ${serial}`,
      plateKey: sql`'C' || ${serial}`,
      licenceHash: serial,
      appliedAt: sql`model."appliedAt" - n * 60000`,
    },
  };
  for (const table of ['driver_profiles', 'balances']) await cloneRows(db, { table, ...ofModel });
}
