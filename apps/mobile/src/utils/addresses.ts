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
