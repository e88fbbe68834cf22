import { gzipSync } from 'node:zlib';
import { fromGeojsonVt, type Feature as TileFeature } from '@maplibre/vt-pbf';
import geojsonvt from 'geojson-vt';
import type { OsmExtract } from '../osm/extract';
import { mapFeatures, type FeatureTags } from './map-features';
import { SURROUND_DEGREES } from './sea';
import { packTiles, type PackedTile } from './tile-archive';

export { openTiles } from './tile-archive';

// The map style names the same range. Closer zooms are drawn from the last one, which the fine grid allows.
const MIN_ZOOM = 8;
const MAX_ZOOM = 14;
const EXTENT = 8192;

export function tileAt(lng: number, lat: number, z: number): [x: number, y: number] {
  const mercator = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return [Math.floor((lng / 360 + 0.5) * 2 ** z), Math.floor((0.5 - mercator / (2 * Math.PI)) * 2 ** z)];
}

function encodeTile(features: readonly TileFeature[], z: number): Uint8Array | undefined {
  const layers: Record<string, { features: TileFeature[] }> = {};
  for (const feature of features) {
    const { layer, ...tags } = feature.tags as FeatureTags;
    if (tags.minZoom <= z) (layers[layer] ??= { features: [] }).features.push({ ...feature, tags });
  }
  if (Object.keys(layers).length === 0) return undefined;
  return gzipSync(fromGeojsonVt(layers, { version: 2, extent: EXTENT }));
}

/** Cuts and compresses every tile now, so that serving one is a look-up and never holds up a ride. */
export function buildTiles(extract: OsmExtract): Uint8Array {
  const index = geojsonvt(
    { type: 'FeatureCollection', features: [...mapFeatures(extract)] },
    { maxZoom: MAX_ZOOM, extent: EXTENT, buffer: 128, tolerance: 5 },
  );
  const [west, south, east, north] = extract.bounds;
  const tiles: PackedTile[] = [];
  const descend = (z: number, x: number, y: number): void => {
    const [left, top] = tileAt(west - SURROUND_DEGREES, north + SURROUND_DEGREES, z);
    const [right, bottom] = tileAt(east + SURROUND_DEGREES, south - SURROUND_DEGREES, z);
    if (z > MAX_ZOOM || x < left || x > right || y < top || y > bottom) return;
    const tile = index.getTile(z, x, y);
    if (!tile) return;
    const bytes = z >= MIN_ZOOM && encodeTile(tile.features as unknown as TileFeature[], z);
    if (bytes) tiles.push({ z, x, y, bytes });
    for (const quarter of [0, 1, 2, 3]) descend(z + 1, x * 2 + (quarter & 1), y * 2 + (quarter >> 1));
  };
  descend(0, 0, 0);
  return packTiles(tiles);
}
