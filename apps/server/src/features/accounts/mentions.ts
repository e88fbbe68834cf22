import { spellingsOfNumber } from '@ride/contract';
import type { Identity } from './identity';

const BLANK = '[deleted]';
/** Anything shorter is as likely to be an ordinary word. */
const SHORTEST_MENTION = 4;

export type Blanker = (text: string) => string;

const literally = (text: string): string => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
const howeverSpaced = (plate: string): string =>
  Array.from(plate.replace(/[ \p{Pd}]/gu, ''), literally).join('[ \\p{Pd}]{0,3}');
const ifLongEnough = (text: string | null): string[] =>
  text && text.length >= SHORTEST_MENTION ? [text] : [];

function wordBlanker(patterns: string[]): Blanker {
  if (patterns.length === 0) return (text) => text;
  const mention = new RegExp(`(?<![\\p{L}\\p{N}])(?:${patterns.join('|')})(?![\\p{L}\\p{N}])`, 'giu');
  // That one takes milliseconds to compile at its first use, which most deletions never come to.
  const anywhere = new RegExp(patterns.join('|'), 'iu');
  return (text) => (anywhere.test(text) ? text.replace(mention, BLANK) : text);
}

/** Returns the function that replaces each part of an identity in a text, in any case, where it stands as whole words. */
export function mentionBlanker({ name, email, phone, plate }: Identity, country: string): Blanker {
  const blankWords = wordBlanker([
    ...[email, name, phone].flatMap(ifLongEnough).map(literally),
    ...ifLongEnough(plate).map(howeverSpaced),
  ]);
  return (text) => {
    const spellings = phone ? spellingsOfNumber(phone, text, country) : [];
    return spellings.reduce((rest, spelling) => rest.replaceAll(spelling, BLANK), blankWords(text));
  };
}
