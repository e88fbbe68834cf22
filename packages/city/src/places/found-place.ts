import type { FoundPlace, LatLng } from '@ride/contract';
import { streetAddress, type Entry, type House } from './directory';

/** A search result. Lower is better: `cost` for how well it fits the text, `rank` with fame and distance too. */
export interface Match {
  place: FoundPlace;
  cost: number;
  rank: number;
}

export function foundEntry(entry: Entry): FoundPlace {
  const { name, address, kind } = entry;
  const { lat, lng } = entry.pickup ?? entry;
  return { name, address, kind, lat, lng };
}

/** A house that the map lacks, under the number that was typed. */
export function estimatedHouse(street: Entry, name: string, { lat, lng }: LatLng): FoundPlace {
  return { name, address: street.address, kind: 'address', lat, lng, approximate: true };
}

export function foundHouse(street: Entry, house: House, numberFirst: boolean): FoundPlace {
  const name = streetAddress(street.name, house.number, numberFirst);
  return { name, address: house.locality, kind: 'address', lat: house.lat, lng: house.lng };
}
