/** Anything shorter is as likely to be an ordinary word. */
const SHORTEST_MENTION = 4;

/** Returns the function that replaces each identifier in a text, in any case, where it stands as whole words. */
export function mentionBlanker(identifiers: string[]): (text: string) => string {
  const patterns = identifiers
    .filter((identifier) => identifier.length >= SHORTEST_MENTION)
    .map((identifier) => identifier.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  if (patterns.length === 0) return (text) => text;
  const mention = new RegExp(`(?<![\\p{L}\\p{N}])(?:${patterns.join('|')})(?![\\p{L}\\p{N}])`, 'giu');
  // That one takes milliseconds to compile at its first use, which most deletions never come to.
  const anywhere = new RegExp(patterns.join('|'), 'iu');
  return (text) => (anywhere.test(text) ? text.replace(mention, '[deleted]') : text);
}
