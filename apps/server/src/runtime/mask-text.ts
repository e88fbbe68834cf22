const MASK = '[masked]';
/** A stranger's input can be quoted, and must neither fill the log nor keep the patterns busy. */
const LONGEST_TEXT = 1000;

const PRIVATE_PARTS = [
  // PostgreSQL and JSON.parse quote the value that they could not read.
  /(?<=: |value )"[^"]*"|".*"(?=(\.\.\.)? is not valid JSON)/gs,
  // An email address, or the user and password of a URL.
  /[^\s<>"'/@]{1,200}@[\p{L}\p{N}.-]+/gu,
  /(?<=\b(bearer |token=))\S+/gi,
  // A phone or card number, however it is spaced. A UUID is neither.
  /(?<![\w-])\+?\d(?:[ ()/-]{0,2}\d){6,18}(?![\w-])/g,
];

const LONG_WORD = /[\w-]{20,}/g;

/** Ids, constraint names and error codes are of one case, or nearly so. */
const looksRandom = (word: string): boolean => /[a-z]/.test(word) && /([A-Z][^A-Z]*){5}/.test(word);

/** For the words of a database, mail server, gateway or library, which may quote what we sent them. */
export function maskText(text: string): string {
  let masked = text.slice(0, LONGEST_TEXT);
  for (const part of PRIVATE_PARTS) masked = masked.replace(part, MASK);
  return masked.replace(LONG_WORD, (word) => (looksRandom(word) ? MASK : word));
}
