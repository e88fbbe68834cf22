import { comparableCode } from '@ride/contract';
import type { Identity } from '../../core/erasure';
import type { Db } from '../../database/open-database';
import { indexed, wordsIn } from './user-words';
import { searchable } from './users';

const WORD_OR_SHORT_NUMBER = /^(\p{L}+|\p{N}{1,5})$/u;

export function readIdentity(db: Db, userId: string): Promise<Identity> {
  return db
    .selectFrom('users')
    .leftJoin('driver_profiles', 'driver_profiles.userId', 'users.id')
    .select(['name', 'email', 'phone', 'plate'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** A Chinese, Japanese or Korean family name and given name are written as one short word. */
export const isJoinedName = (name: string): boolean => /^[\p{sc=Han}\p{sc=Hangul}]\p{L}{2}/u.test(name);

async function isUniqueName(db: Db, name: string): Promise<boolean> {
  const words = wordsIn(name);
  if (words.length < (isJoinedName(name) ? 1 : 2)) return false;
  const namesakes = db
    .selectFrom('user_words')
    .innerJoin('users', 'users.id', 'userId')
    .select('id')
    .where('word', '=', indexed(words[words.length - 1]))
    .where('searchName', '=', searchable(name));
  return !(await namesakes.limit(1).executeTakeFirst());
}

async function isUniquePhone(db: Db, phone: string): Promise<boolean> {
  return !(await db.selectFrom('users').select('id').where('phone', '=', phone).executeTakeFirst());
}

async function isUniquePlate(db: Db, plate: string): Promise<boolean> {
  const plateKey = comparableCode(plate);
  if (WORD_OR_SHORT_NUMBER.test(plateKey)) return false;
  const drivers = db.selectFrom('driver_profiles').select('userId');
  return !(await drivers.where('plateKey', '=', plateKey).executeTakeFirst());
}

/**
 * The identifiers that are safe to redact from a text that may be about anyone. Left out is what another
 * account has too, and what may be an ordinary word or number, such as a name of one word.
 */
export async function uniqueIdentifiers(db: Db, { name, email, phone, plate }: Identity): Promise<Identity> {
  return {
    email,
    name: name && (await isUniqueName(db, name)) ? name : null,
    phone: phone && (await isUniquePhone(db, phone)) ? phone : null,
    plate: plate && (await isUniquePlate(db, plate)) ? plate : null,
  };
}
