import { comparableCode, spellingsOfNumber } from '@ride/contract';
import type { Identity } from '../../core/erasure';
import { isJoinedName } from './identity';
import { UNSPACED } from './user-words';

const REDACTED = '[deleted]';
/** Anything shorter is as likely to be an ordinary word. */
const SHORTEST_MENTION = 4;
/** What would make a mention part of a longer word. In a script without gaps, a word may end anywhere. */
const MORE_OF_WORD = `(?!${UNSPACED.source})[\\p{L}\\p{N}]`;

export type Redactor = (text: string) => string;

const escapeRegExp = (text: string): string => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
const withAnySpacing = (plate: string): string =>
  Array.from(plate.replace(/[ \p{Pd}]/gu, ''), escapeRegExp).join('[ \\p{Pd}]{0,3}');
const isLongEnough = (text: string): boolean => text.length >= SHORTEST_MENTION || isJoinedName(text);

function wordRedactor(patterns: string[]): Redactor {
  if (patterns.length === 0) return (text) => text;
  const mention = new RegExp(`(?<!${MORE_OF_WORD})(?:${patterns.join('|')})(?!${MORE_OF_WORD})`, 'giu');
  // That one takes milliseconds to compile at its first use, which most deletions never come to.
  const anywhere = new RegExp(patterns.join('|'), 'iu');
  return (text) => (anywhere.test(text) ? text.replace(mention, REDACTED) : text);
}

/** Returns the function that replaces each part of an identity in a text, in any case, where it stands as whole words. */
export function mentionRedactor({ name, email, phone, plate }: Identity, country: string): Redactor {
  const parts = [email, name, phone, plate].filter((part) => typeof part === 'string');
  const patterns = parts.filter(isLongEnough).map(escapeRegExp);
  if (plate && isLongEnough(comparableCode(plate))) patterns.push(withAnySpacing(plate));
  const redactWords = wordRedactor(patterns);
  return (text) => {
    const spellings = phone ? spellingsOfNumber(phone, text, country) : [];
    return spellings.reduce((rest, spelling) => rest.replaceAll(spelling, REDACTED), redactWords(text));
  };
}
