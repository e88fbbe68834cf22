import type { Stop } from '@ride/contract';

/** An address as a name and the rest. A station named after its town keeps its street, to tell it from the town. */
export function splitAddress(address: string): { name: string; rest: string } {
  const parts = address.split(', ');
  const cut = parts.length > 2 && parts[0] === parts.at(-1) ? 2 : 1;
  return { name: parts.slice(0, cut).join(', '), rest: parts.slice(cut).join(', ') };
}

/** Drops a closing "17033 Neubrandenburg" where that is the service's own town. Any other town stays. */
export function withoutTown(address: string, town: string): string {
  const parts = address.split(', ');
  const isPostcode = (word: string): boolean => /\d/.test(word);
  const closing = parts[parts.length - 1].split(' ').filter((word) => !isPostcode(word));
  return parts.length > 1 && closing.join(' ') === town ? parts.slice(0, -1).join(', ') : address;
}

/** Just the stop, without whatever else a saved place carries. */
export function toStop({ address, lat, lng }: Stop): Stop {
  return { address, lat, lng };
}

function plain(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('ß', 'ss');
}

/** Whether the text holds every typed word, in any order, case or accents. */
export function matchesAllWords(text: string, typed: string): boolean {
  const searched = plain(text);
  return plain(typed)
    .split(/[\s,]+/)
    .every((word) => searched.includes(word));
}
