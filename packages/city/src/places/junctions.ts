import { decodeLine, metresBetween, pointBetween, type LatLng } from '@ride/contract';
import type { Entry } from './directory';
import { PointIndex } from './point-index';

export interface Junction extends LatLng {
  other: Entry;
  /** False where the streets only come close. */
  touches: boolean;
}

/** The two sides of a divided road cross a street at one junction. */
const SAME_JUNCTION_M = 80;
/** Streets that end this close to each other meet at a roundabout or a square. */
const ROUNDABOUT_M = 70;

/** Where each street meets others. */
export class Junctions {
  private readonly byStreet = new Map<Entry, Junction[]>();

  constructor(entries: readonly Entry[]) {
    // Lines are stored to five decimals, so a node that two of them share has one key.
    const keyOf = ({ lat, lng }: LatLng): number => Math.round(lat * 1e5) * 4e7 + Math.round(lng * 1e5);
    const streetsAt = new Map<number, Entry[]>();
    const ends: (LatLng & { street: Entry })[] = [];
    for (const street of entries) {
      const lines = street.lines?.map(decodeLine) ?? [];
      const visits = new Map<number, number>();
      for (const point of lines.flat()) {
        const key = keyOf(point);
        visits.set(key, (visits.get(key) ?? 0) + 1);
        const others = streetsAt.get(key) ?? [];
        if (others.includes(street)) continue;
        for (const other of others) this.add(street, other, point, true);
        streetsAt.set(key, [...others, street]);
      }
      for (const line of lines)
        for (const end of [line[0], line[line.length - 1]])
          if (visits.get(keyOf(end)) === 1) ends.push({ ...end, street });
    }

    const index = new PointIndex(ends, (end) => [end]);
    for (const end of ends)
      for (const other of index.near(end, ROUNDABOUT_M))
        if (other.street !== end.street && !this.of(end.street).some((known) => known.other === other.street))
          this.add(end.street, other.street, pointBetween(end, other, 0.5), false);
  }

  of(street: Entry): readonly Junction[] {
    return this.byStreet.get(street) ?? [];
  }

  private add(one: Entry, other: Entry, { lat, lng }: LatLng, touches: boolean): void {
    const isKnown = (junction: Junction): boolean =>
      junction.other === other && metresBetween(junction, { lat, lng }) < SAME_JUNCTION_M;
    if (this.of(one).some(isKnown)) return;
    this.byStreet.set(one, [...this.of(one), { lat, lng, other, touches }]);
    this.byStreet.set(other, [...this.of(other), { lat, lng, other: one, touches }]);
  }
}
