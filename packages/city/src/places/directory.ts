import type { LatLng, PlaceKind } from '@ride/contract';

export interface House extends LatLng {
  number: string;
  /** The number's words, as search compares them. */
  key: string;
  /** Postcode and town, as shown under the address. */
  locality: string;
}

/** An `addr:interpolation` line: the numbers from `first` to `last` lie evenly along it. */
export interface NumberRange {
  first: number;
  last: number;
  step: number;
  line: string;
}

/** A street, district or named place. */
export interface Entry extends LatLng {
  name: string;
  kind: PlaceKind;
  address: string;
  fame: number;
  /** The words of each name that it goes by, the main one first. */
  names: string[][];
  /** Words for its kind, which find it on their own. */
  kindWords: string[];
  /** Words for where it is, which only narrow a search down. */
  areaWords: string[];
  /** A large place's terminal, taxi rank or entrance. */
  pickup?: LatLng;
  houses?: House[];
  ranges?: NumberRange[];
  /** A street's encoded lines. */
  lines?: string[];
}

/** What the import stores, and search and reverse geocoding read. */
export interface Directory {
  centre: LatLng;
  /** Whether addresses here read "12 High Street" and not "Hauptstraße 12". */
  numberFirst: boolean;
  entries: Entry[];
}

export function streetAddress(street: string, number: string, numberFirst: boolean): string {
  return numberFirst ? `${number} ${street}` : `${street} ${number}`;
}
