import { encodeLine, type LatLng, MeasuredLine, withinBounds } from '@ride/contract';
import type { OsmExtract, Tags } from '../osm/extract';
import { meanPoint, nearestOf, unbrokenRuns } from '../osm/shapes';
import type { Entry, House, NumberRange } from './directory';
import type { Localities } from './localities';
import { numberRanges } from './number-ranges';
import { clusters, groupBy } from './point-index';
import { namesOf, type Site } from './sites';
import { keyOf, wordsOf } from './words';

/** A stretch of a street, or a house on it. */
interface Piece {
  street: string;
  points: LatLng[];
  tags: Tags;
  isHouse: boolean;
}

/** Pieces further apart than this are two streets, like the Dorfstraße of each village. */
const STREET_GAP_M = 700;
/** Long ways are cut up, so that the box around each part hugs it. */
const MOST_POINTS = 40;
const NOT_A_STREET = /^(proposed|construction|platform|bus_stop|abandoned|razed|corridor|elevator)$/;
const MAIN_ROAD = /^(trunk|primary|secondary|pedestrian)$/;
const FOOTPATH = /^(footway|path|cycleway|track|steps|bridleway)$/;

function* piecesOf(extract: OsmExtract, sites: readonly Site[]): Generator<Piece> {
  for (const way of extract.ways) {
    const { name, highway } = way.tags;
    if (!name || !highway || NOT_A_STREET.test(highway)) continue;
    for (const run of unbrokenRuns(extract, way)) {
      for (let start = 0; start < run.length - 1; start += MOST_POINTS - 1) {
        const points = run.slice(start, start + MOST_POINTS);
        if (points.some((point) => withinBounds(point, extract.bounds)))
          yield { street: name, points, tags: way.tags, isHouse: false };
      }
    }
  }
  for (const site of sites) {
    const street = site.tags['addr:street'] ?? site.tags['addr:place'];
    if (street && site.tags['addr:housenumber'])
      yield { street, points: [site], tags: site.tags, isHouse: true };
  }
}

function housesOf(pieces: readonly Piece[], localities: Localities): House[] {
  const houses = pieces.flatMap(({ points: [{ lat, lng }], tags }) =>
    (tags['addr:housenumber'] ?? '').split(/[;,](?=\s*\d)/).map((number) => ({
      lat,
      lng,
      number: number.trim(),
      key: wordsOf(number).join(' '),
      locality: localities.postal({ lat, lng }, tags),
    })),
  );
  // A building, its entrance and the shops in it all carry the same number.
  return groupBy(houses, ({ key }) => key).flatMap((same) =>
    clusters(same, (house) => [house], 120).map(([first]) => first),
  );
}

function streetOf(
  pieces: readonly Piece[],
  ranges: ReadonlyMap<Tags, NumberRange[]>,
  localities: Localities,
): Entry {
  const stretches = pieces.filter((piece) => !piece.isHouse);
  const houses = housesOf(
    pieces.filter((piece) => piece.isHouse),
    localities,
  );
  const drivable = stretches.filter(({ tags }) => !FOOTPATH.test(tags.highway ?? ''));
  const body = [drivable, stretches, pieces].find((some) => some.length > 0) ?? pieces;
  const middles = body.map(({ points }) => {
    const line = new MeasuredLine(points);
    return line.pointAt(line.lengthM / 2);
  });
  const { lat, lng } = nearestOf(middles, meanPoint(middles));
  const address = localities.describe({ lat, lng }, pieces.find((piece) => piece.isHouse)?.tags);
  const isMain = stretches.some(({ tags }) => MAIN_ROAD.test(tags.highway ?? ''));
  return {
    name: body[0].street,
    kind: 'street',
    address,
    lat,
    lng,
    fame: isMain ? 0.45 : drivable.length > 0 ? 0.3 : 0.1,
    names: namesOf(
      body[0].street,
      stretches.map(({ tags }) => tags),
    ),
    kindWords: [],
    areaWords: [...new Set([address, ...houses.map((house) => house.locality)])].flatMap(wordsOf),
    houses,
    ranges: pieces.flatMap(({ tags }) => ranges.get(tags) ?? []),
    lines: stretches.map(({ points }) => encodeLine(points)),
  };
}

export function streetEntries(extract: OsmExtract, sites: readonly Site[], localities: Localities): Entry[] {
  const ranges = numberRanges(extract);
  return groupBy(piecesOf(extract, sites), ({ street }) => keyOf(street))
    .flatMap((sameName) => clusters(sameName, ({ points }) => points, STREET_GAP_M))
    .map((pieces) => streetOf(pieces, ranges, localities));
}
