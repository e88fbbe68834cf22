import { comparableCode, spellingsOfNumber } from '@ride/contract';
import { type Identity, isJoinedName } from './identity';
import { UNSPACED } from './user-words';

const BLANK = '[deleted]';
/** Anything shorter is as likely to be an ordinary word. */
const SHORTEST_MENTION = 4;
/** What would make a mention part of a longer word. In a script without gaps, a word may end anywhere. */
const MORE_OF_WORD = `(?!${UNSPACED.source})[\\p{L}\\p{N}]`;

export type Blanker = (text: string) => string;

const literally = (text: string): string => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
const howeverSpaced = (plate: string): string =>
  Array.from(plate.replace(/[ \p{Pd}]/gu, ''), literally).join('[ \\p{Pd}]{0,3}');
const isLongEnough = (text: string): boolean => text.length >= SHORTEST_MENTION || isJoinedName(text);

function wordBlanker(patterns: string[]): Blanker {
  if (patterns.length === 0) return (text) => text;
  const mention = new RegExp(`(?<!${MORE_OF_WORD})(?:${patterns.join('|')})(?!${MORE_OF_WORD})`, 'giu');
  // That one takes milliseconds to compile at its first use, which most deletions never come to.
  const anywhere = new RegExp(patterns.join('|'), 'iu');
  return (text) => (anywhere.test(text) ? text.replace(mention, BLANK) : text);
}

/** Returns the function that replaces each part of an identity in a text, in any case, where it stands as whole words. */
export function mentionBlanker({ name, email, phone, plate }: Identity, country: string): Blanker {
  const parts = [email, name, phone, plate].filter((part) => typeof part === 'string');
  const patterns = parts.filter(isLongEnough).map(literally);
  if (plate && isLongEnough(comparableCode(plate))) patterns.push(howeverSpaced(plate));
  const blankWords = wordBlanker(patterns);
  return (text) => {
    const spellings = phone ? spellingsOfNumber(phone, text, country) : [];
    return spellings.reduce((rest, spelling) => rest.replaceAll(spelling, BLANK), blankWords(text));
  };
}
