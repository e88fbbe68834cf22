import { type LatLng, withinBounds } from '@ride/contract';
import type { OsmExtract, Tags } from '../osm/extract';
import { multipolygonsOf, isClosed, knownPoints, meanPoint, middleOf, type Area } from '../osm/shapes';
import { isAccessPoint } from './pickup-points';
import { inLatinLetters, wordsOf } from './words';

/** Anything on the map with a name or a house number, and any way into a place, reduced to a point. */
export interface Site extends LatLng {
  tags: Tags;
  /** Missing for a place that is mapped as a point. */
  outline?: LatLng[];
}

const OTHER_NAMES = /^(name:[a-z]{2,3}|(alt|short|official|loc|int|old)_name|iata)$/;
/** A big city's own name comes in hundreds of languages. */
const MOST_NAMES = 24;

function longestRing({ polygons }: Area): LatLng[] {
  return polygons
    .map(([outer]) => outer)
    .reduce((longest, ring) => (ring.length > longest.length ? ring : longest));
}

export function sitesOf(extract: OsmExtract): Site[] {
  const wanted = (tags: Tags): boolean =>
    Boolean(tags.name ?? tags['addr:housenumber']) || isAccessPoint(tags);
  const sites: Site[] = extract.nodes.filter((node) => wanted(node.tags));
  for (const area of multipolygonsOf(extract, wanted))
    sites.push({ ...middleOf(area), tags: area.tags, outline: longestRing(area) });
  for (const way of extract.ways) {
    if (!wanted(way.tags) || (way.tags.highway && !isClosed(way.nodeIds))) continue;
    const points = knownPoints(extract, [...new Set(way.nodeIds)]);
    if (points.length > 0) sites.push({ ...meanPoint(points), tags: way.tags, outline: points });
  }
  return sites.filter((site) => withinBounds(site, extract.bounds));
}

/** The words of every distinct name in some tags, starting with the one that is shown. */
export function namesOf(shown: string, tagSets: readonly Tags[]): string[][] {
  const texts = new Set([shown]);
  for (const tags of tagSets)
    for (const [key, value] of Object.entries(tags))
      if (value && (key === 'name' || OTHER_NAMES.test(key)))
        value.split(';').forEach((text) => texts.add(text));
  // An apostrophe may be typed as a space: "sant ambrogio".
  texts.add(shown.replace(/['’](?=\p{L}{2})/gu, ' '));

  const [main, ...others] = [...texts].map(wordsOf);
  const names = [main, inLatinLetters(main), ...others].filter((words) => words.length > 0);
  return [...new Map(names.map((words) => [words.join(' '), words])).values()].slice(0, MOST_NAMES);
}
