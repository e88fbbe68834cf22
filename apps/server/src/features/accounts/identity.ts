import { comparableCode } from '@ride/contract';
import type { Db } from '../../database/open-database';
import { indexed, isUnspaced, wordsIn } from './user-words';
import { searchable } from './users';

/** What a text may call a person by. */
export type Identity = Record<'name' | 'email' | 'phone' | 'plate', string | null>;

export function readIdentity(db: Db, userId: string): Promise<Identity> {
  return db
    .selectFrom('users')
    .leftJoin('driver_profiles', 'driver_profiles.userId', 'users.id')
    .select(['name', 'email', 'phone', 'plate'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
}

async function isTellingName(db: Db, name: string): Promise<boolean> {
  const words = wordsIn(name);
  if (words.length < (isUnspaced(name) ? 1 : 2)) return false;
  const namesakes = db
    .selectFrom('user_words')
    .innerJoin('users', 'users.id', 'userId')
    .select('id')
    .where('word', '=', indexed(words[words.length - 1]))
    .where('searchName', '=', searchable(name));
  return !(await namesakes.limit(1).executeTakeFirst());
}

async function isTellingPhone(db: Db, phone: string): Promise<boolean> {
  return !(await db.selectFrom('users').select('id').where('phone', '=', phone).executeTakeFirst());
}

async function isTellingPlate(db: Db, plate: string): Promise<boolean> {
  const drivers = db.selectFrom('driver_profiles').select('userId');
  return (
    /\p{N}/u.test(plate) && !(await drivers.where('plateKey', '=', comparableCode(plate)).executeTakeFirst())
  );
}

/**
 * What can only mean a deleted person, in a text that may be about anyone. Left out is what another
 * account has too, and what may be an ordinary word: a name of one word, a plate without a digit.
 */
export async function tellingParts(db: Db, { name, email, phone, plate }: Identity): Promise<Identity> {
  return {
    email,
    name: name && (await isTellingName(db, name)) ? name : null,
    phone: phone && (await isTellingPhone(db, phone)) ? phone : null,
    plate: plate && (await isTellingPlate(db, plate)) ? plate : null,
  };
}
