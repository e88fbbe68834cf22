import type { Stop } from '@ride/contract';

/** An address as a name and the rest, split at its first comma. */
export function splitAddress(address: string): { name: string; rest: string } {
  const [name, ...rest] = address.split(', ');
  return { name, rest: rest.join(', ') };
}

/** Just the stop, without whatever else a saved place carries. */
export function bareStop({ address, lat, lng }: Stop): Stop {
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
export function mentions(text: string, typed: string): boolean {
  const searched = plain(text);
  return plain(typed)
    .split(/[\s,]+/)
    .every((word) => searched.includes(word));
}
