import { encodeLine } from '@ride/contract';
import type { OsmExtract, Tags } from '../osm/extract';
import { knownPoints } from '../osm/shapes';
import type { NumberRange } from './directory';

const STEPS: Record<string, number | undefined> = { odd: 2, even: 2, all: 1 };

/** The map's `addr:interpolation` lines, each under the tags of the house that it starts at. */
export function numberRanges(extract: OsmExtract): Map<Tags, NumberRange[]> {
  const houses = new Map(
    extract.nodes.filter(({ tags }) => tags['addr:housenumber']).map(({ id, tags }) => [id, tags]),
  );
  const ranges = new Map<Tags, NumberRange[]>();
  for (const { tags, nodeIds } of extract.ways) {
    const rule = tags['addr:interpolation'];
    const step = rule && (STEPS[rule] ?? Number(rule));
    if (!step) continue;
    const ends = nodeIds.flatMap((id, index) => {
      const house = houses.get(id);
      const number = parseInt(house?.['addr:housenumber'] ?? '', 10);
      return house && number >= 0 ? [{ house, number, index }] : [];
    });
    ends.slice(1).forEach((end, i) => {
      const start = ends[i];
      const points = knownPoints(extract, nodeIds.slice(start.index, end.index + 1));
      const range = { first: start.number, last: end.number, step, line: encodeLine(points) };
      const owner = start.house['addr:street'] ? start.house : end.house;
      if (range.first !== range.last) ranges.set(owner, [...(ranges.get(owner) ?? []), range]);
    });
  }
  return ranges;
}
