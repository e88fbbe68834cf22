import { MeasuredLine, metresBetween, type LatLng } from '@ride/contract';
import type { Tags } from '../osm/extract';
import { ringContains } from '../osm/shapes';
import type { Category } from './categories';
import { PointIndex } from './point-index';
import type { Site } from './sites';

/** From the middle to the furthest corner. The middle of anything smaller is as good as its door. */
const LARGE_M = 60;
/** Hospitals, malls, universities and stadiums. A park or a lake has no one way in. */
const WELL_KNOWN = 0.7;
/** How far the terminal may be from an airport that is mapped as a point. */
const AIRPORT_REACH_M = 2000;
const FORECOURT_M = 100;
const ON_OUTLINE_M = 5;
const ARRIVALS = /arriv|ankunft|llegada|chegada|desembarque|прил[её]т/i;
const NOT_FOR_PASSENGERS = /cargo|fracht|freight|carga|merci|груз/i;

const isTerminal = (tags: Tags): boolean =>
  tags.aeroway === 'terminal' && !NOT_FOR_PASSENGERS.test(tags.name ?? '');
const isRank = (tags: Tags): boolean => tags.amenity === 'taxi';
const isMainDoor = (tags: Tags): boolean => tags.entrance === 'main';
const isStationDoor = (tags: Tags): boolean => /^(subway|train_station)_entrance$/.test(tags.railway ?? '');
const isDoor = (tags: Tags): boolean =>
  (tags.entrance === 'yes' || tags.building === 'entrance') && !/^(private|no)$/.test(tags.access ?? '');

export function isAccessPoint(tags: Tags): boolean {
  return [isTerminal, isRank, isMainDoor, isStationDoor, isDoor].some((test) => test(tags));
}

function radiusOf(site: Site): number {
  return (site.outline ?? []).reduce((most, point) => Math.max(most, metresBetween(site, point)), 0);
}

function metresFromEdge(site: Site, point: LatLng): number {
  const { outline = [site] } = site;
  return new MeasuredLine([...outline, outline[0]]).locate(point).offM;
}

/** Finds where people are picked up at a place whose middle may be a runway or a track. */
export class PickupPoints {
  private readonly index: PointIndex<Site>;

  constructor(sites: readonly Site[]) {
    this.index = new PointIndex(
      sites.filter(({ tags }) => isAccessPoint(tags)),
      (site) => [site],
    );
  }

  /** Takes all that the map has for one place, such as its point and its building, the best known first. */
  of(parts: readonly (Site & Category)[]): LatLng | undefined {
    const [{ kind, fame, tags }] = parts;
    if (kind === 'district' || fame < WELL_KNOWN) return undefined;
    const place = parts.reduce((largest, part) => (radiusOf(part) > radiusOf(largest) ? part : largest));
    if (kind !== 'airport' && kind !== 'station' && radiusOf(place) < LARGE_M) return undefined;
    const terminal = tags.aeroway === 'aerodrome' ? this.terminalOf(place) : undefined;
    const found = this.wayInto(terminal ?? place, kind === 'station') ?? terminal;
    return found && { lat: found.lat, lng: found.lng };
  }

  private terminalOf(airport: Site): Site | undefined {
    const terminals = this.around(airport, airport.outline ? 3 * FORECOURT_M : AIRPORT_REACH_M).filter(
      ({ tags }) => isTerminal(tags),
    );
    const worth = ({ tags }: Site): number =>
      Number(ARRIVALS.test(tags.name ?? '')) + Number(Boolean(tags.name));
    return terminals.sort((a, b) => worth(b) - worth(a) || radiusOf(b) - radiusOf(a))[0];
  }

  private wayInto(place: Site, isStation: boolean): Site | undefined {
    const outside = this.around(place, place.outline ? FORECOURT_M : 1.5 * FORECOURT_M);
    // The doors of a campus's many buildings are not its entrance, unless one is marked as the main one.
    const within = place.outline ? this.around(place, ON_OUTLINE_M) : [];
    return (
      outside.find(({ tags }) => isRank(tags)) ??
      within.find(({ tags }) => isMainDoor(tags)) ??
      outside.find(({ tags }) => isStation && isStationDoor(tags)) ??
      within.find((door) => isDoor(door.tags) && metresFromEdge(place, door) <= ON_OUTLINE_M)
    );
  }

  /** Those inside a place or within a margin of it, nearest to its middle first. */
  private around(place: Site, marginM: number): Site[] {
    return this.index
      .near(place, radiusOf(place) + marginM)
      .filter((site) => ringContains(place.outline ?? [], site) || metresFromEdge(place, site) <= marginM);
  }
}
