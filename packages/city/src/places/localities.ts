import { metresBetween, type LatLng } from '@ride/contract';
import type { Tags } from '../osm/extract';
import { PointIndex } from './point-index';
import type { Site } from './sites';

/** About how far from its marker each kind of settlement reaches. */
const REACH_M = new Map([
  ['city', 9000],
  ['town', 4500],
  ['village', 1800],
  ['hamlet', 700],
  ['borough', 2000],
  ['suburb', 1500],
  ['quarter', 900],
  ['neighbourhood', 600],
]);
const SETTLEMENT = /^(city|town|village|hamlet)$/;

/** Says which district and town a point is in. Extracts seldom hold whole boundaries, so markers decide. */
export class Localities {
  private readonly towns: PointIndex<Site>;
  private readonly districts: PointIndex<Site>;

  constructor(sites: readonly Site[]) {
    const markers = sites.filter(({ tags }) => tags.name && REACH_M.has(tags.place ?? ''));
    const isTown = ({ tags }: Site): boolean => SETTLEMENT.test(tags.place ?? '');
    this.towns = new PointIndex(markers.filter(isTown), (site) => [site]);
    this.districts = new PointIndex(
      markers.filter((site) => !isTown(site)),
      (site) => [site],
    );
  }

  /** "Oststadt, Neubrandenburg". */
  describe(point: LatLng, tags: Tags = {}): string {
    const district = tags['addr:suburb'] ?? closest(this.districts, point, 1);
    const town = tags['addr:city'] ?? closest(this.towns, point, 2);
    return [...new Set([district, town])].filter(Boolean).join(', ');
  }

  /** "17036 Neubrandenburg" where the postcode is known. */
  postal(point: LatLng, tags: Tags): string {
    if (!tags['addr:postcode']) return this.describe(point, tags);
    return `${tags['addr:postcode']} ${tags['addr:city'] ?? closest(this.towns, point, 2) ?? ''}`.trim();
  }
}

function closest(index: PointIndex<Site>, point: LatLng, mostReaches: number): string | undefined {
  let best: Site | undefined;
  let bestReaches = mostReaches;
  for (const site of index.near(point, Infinity, 24)) {
    const reaches = metresBetween(site, point) / (REACH_M.get(site.tags.place ?? '') ?? 1);
    if (reaches < bestReaches) [best, bestReaches] = [site, reaches];
  }
  return best?.tags.name;
}
