import { limits, metresBetween } from '@ride/contract';
import type { Waypoint } from '../city';
import { pointAt, type Spot } from '../network/network';
import { wordsOf } from '../places/words';
import type { RoadIndex } from './road-index';

/** A point this close to a road was put on it, whatever its address says. */
const ON_ROAD_M = 4;
/** How much further than the nearest road an address's own street may be. */
const OWN_STREET_EXTRA_M = 60;

const phraseOf = (text: string): string => ` ${wordsOf(text).join(' ')} `;

/** Finds where a vehicle stops for a rider. */
export class StopFinder {
  private readonly phrases: (string | undefined)[] = [];

  constructor(private readonly roadIndex: RoadIndex) {}

  /** As `RoadIndex.snap`, but on the street that the address names, if that is about as near. */
  spotsFor(point: Waypoint, stopComponents: Int32Array, limitM: number, component = 0): Spot[] {
    const { roadIndex } = this;
    const nearest = roadIndex.snap(point, stopComponents, limitM, component);
    if (nearest.length === 0 || !point.address) return nearest;
    const offM = metresBetween(point, pointAt(roadIndex.network, nearest[0]));
    if (offM <= ON_ROAD_M) return nearest;

    const contacts = roadIndex.within(point, Math.min(offM + OWN_STREET_EXTRA_M, limits.walkM));
    const address = point.address.split(',').map(phraseOf).join(',');
    const named = [...new Set(contacts.map(({ road }) => this.phraseFor(road)))].filter(
      (phrase) => phrase.trim() !== '' && address.includes(phrase),
    );
    // "Via Roma Nuova 3" is not on Via Roma.
    const own = named.filter((phrase) => !named.some((other) => other !== phrase && other.includes(phrase)));
    const isOwn = (road: number): boolean => own.includes(this.phraseFor(road));
    const spots = roadIndex.nearestSpots(contacts, stopComponents, component, isOwn);
    return spots.length > 0 ? spots : nearest;
  }

  private phraseFor(road: number): string {
    const { names, roadNames } = this.roadIndex.network;
    return (this.phrases[roadNames[road]] ??= phraseOf(names[roadNames[road]]));
  }
}
