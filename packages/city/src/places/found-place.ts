import type { FoundPlace } from '@ride/contract';
import { streetAddress, type Entry, type House } from './directory';

export function foundEntry({ name, address, kind, lat, lng }: Entry): FoundPlace {
  return { name, address, kind, lat, lng };
}

export function foundHouse(street: Entry, house: House, numberFirst: boolean): FoundPlace {
  const name = streetAddress(street.name, house.number, numberFirst);
  return { name, address: house.locality, kind: 'address', lat: house.lat, lng: house.lng };
}
