import { Refusal } from '@ride/contract';
import type { Updateable } from 'kysely';
import type { Db } from '../../database/open-database';
import { precompiledInsert } from '../../database/precompiled';
import type { AccountTables, UserRow } from '../../database/tables/accounts';
import { searchable } from './users';

type Person = Pick<UserRow, 'id' | 'name' | 'searchName' | 'email' | 'phone'>;

// These keep a row within what an index takes, and a word within what a cursor holds.
const WORD_LENGTH = 24;
const ALL_WORDS_LENGTH = 500;
const MOST_WORDS = 100;
const SHORTEST_PHONE_PART = 4;

export const UNSPACED =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;

const cut = (text: string, length: number): string => [...text].slice(0, length).join('');
const tailsOf = (word: string): string[] =>
  [...word].map((_, start, letters) => letters.slice(start).join(''));

export const indexed = (word: string): string => cut(word, WORD_LENGTH);

/** Scripts that leave no gap between names are searched from every letter. */
export const isUnspaced = (word: string): boolean => UNSPACED.test(word);

export function wordsIn(text: string): string[] {
  return searchable(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Müller and Mueller are one name, so each is also found as the other. */
function otherSpellings(name: string): string {
  const text = name.normalize('NFKD').toLowerCase();
  return `${text.replace(/([aou])\u0308/g, '$1e')} ${text.replace(/([aou])e/g, '$1')}`;
}

function rowsFor({ id: userId, name, searchName, email, phone }: Person): AccountTables['user_words'][] {
  const words = [...new Set(wordsIn(`${searchName ?? ''} ${email ?? ''} ${otherSpellings(name ?? '')}`))];
  const digits = wordsIn(phone ?? '').join('');
  const allWords = cut(['', digits, ...words].join(' '), ALL_WORDS_LENGTH);
  const starts = words.flatMap((word) => (isUnspaced(word) ? tailsOf(word) : word)).slice(0, MOST_WORDS);
  const phoneParts = tailsOf(digits).filter((tail) => tail.length >= SHORTEST_PHONE_PART);
  // A search starts from a number only when nothing else was typed, so nothing is checked beside it.
  const entries = [
    ...phoneParts.map((word) => [word, ''] as const),
    ...starts.map((word) => [indexed(word), allWords] as const),
  ];
  return Array.from(new Map(entries), ([word, allWords]) => ({ userId, word, allWords }));
}

const insertWords = precompiledInsert('user_words');

export function addWords(db: Db, people: Person[]): Promise<void> {
  return insertWords(db, people.flatMap(rowsFor));
}

/** Makes a change and brings the search's words in line with it, both or neither. */
export function saveAndIndex<Saved extends Person | undefined>(
  db: Db,
  save: (trx: Db) => Promise<Saved>,
): Promise<Saved> {
  const work = async (trx: Db): Promise<Saved> => {
    const user = await save(trx);
    if (user) {
      await trx.deleteFrom('user_words').where('userId', '=', user.id).execute();
      await addWords(trx, [user]);
    }
    return user;
  };
  return db.isTransaction ? work(db) : db.transaction().execute(work);
}

/** Every change of a user's name, address or phone goes through here. */
export function changeDetails(
  db: Db,
  userId: string,
  change: Updateable<AccountTables['users']>,
): Promise<UserRow> {
  return saveAndIndex(db, (trx) =>
    trx
      .updateTable('users')
      .set(change)
      .where('id', '=', userId)
      .where('deletedAt', 'is', null)
      .returningAll()
      .executeTakeFirstOrThrow(() => new Refusal('not_found')),
  );
}
