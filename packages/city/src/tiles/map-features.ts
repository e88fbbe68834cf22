import type { LatLng } from '@ride/contract';
import type { Feature, Geometry, Position } from 'geojson';
import type { OsmExtract } from '../osm/extract';
import { areasOf, middleOf, unbrokenRuns, type Ring } from '../osm/shapes';
import { placeArea, placeLabel, placeLine, type Placement } from './layer-rules';
import { seaPolygons } from './sea';

export type FeatureTags = Placement & { name?: string };
type MapFeature = Feature<Geometry, FeatureTags>;

const position = ({ lat, lng }: LatLng): Position => [lng, lat];

function feature(properties: FeatureTags, geometry: Geometry): MapFeature {
  return { type: 'Feature', properties, geometry };
}

function area(placement: Placement, polygons: Ring[][]): MapFeature {
  const coordinates = polygons.map((rings) => rings.map((ring) => ring.map(position)));
  return feature(placement, { type: 'MultiPolygon', coordinates });
}

function label(placement: Placement, name: string | undefined, point: LatLng): MapFeature {
  return feature({ ...placement, name }, { type: 'Point', coordinates: position(point) });
}

/** Everything that the map draws. */
export function* mapFeatures(extract: OsmExtract): Generator<MapFeature> {
  const sea = seaPolygons(extract);
  if (sea.length > 0) yield area({ layer: 'water', class: 'sea', minZoom: 0 }, sea);

  for (const shape of areasOf(extract, (tags) => Boolean(placeArea(tags) ?? placeLabel(tags)))) {
    const fill = placeArea(shape.tags);
    if (fill) yield area(fill, shape.polygons);
    if (!shape.tags.name) continue;
    const middle = middleOf(shape);
    const caption = placeLabel(shape.tags, middle.squareM);
    if (caption) yield label(caption, shape.tags.name, middle);
  }

  for (const way of extract.ways) {
    const placement = placeLine(way.tags);
    if (!placement) continue;
    const properties = way.tags.name ? { ...placement, name: way.tags.name } : placement;
    for (const run of unbrokenRuns(extract, way))
      yield feature(properties, { type: 'LineString', coordinates: run.map(position) });
  }

  for (const node of extract.nodes) {
    const placement = placeLabel(node.tags);
    if (placement) yield label(placement, node.tags.name, node);
  }
}
