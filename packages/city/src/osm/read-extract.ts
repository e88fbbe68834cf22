import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import type { TransformCallback } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { CityError } from '../city-error';
import type { OsmExtract, OsmNode, OsmRelation, OsmWay, Tags } from './extract';
import { mapBounds } from './map-bounds';
import { NodePositions } from './node-positions';

type Item =
  | { type: 'node'; id: number; lat: number; lon: number; tags?: Tags }
  | { type: 'way'; id: number; refs: number[]; tags?: Tags }
  | {
      type: 'relation';
      id: number;
      members: { type: 'node' | 'way' | 'relation'; ref: number; role: string }[];
      tags?: Tags;
    }
  | { type?: undefined; bbox?: { left: number; bottom: number; right: number; top: number } | null };

const NO_TAGS: Tags = Object.freeze({});
const NANODEGREES = 1e9;

/** The parser throws from inside its stream, which would end the process. This makes those stream errors. */
class GuardedParser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, done: TransformCallback): void {
    try {
      super._transform(chunk, encoding, done);
    } catch (cause) {
      done(new CityError(`The map file is damaged: ${(cause as Error).message}.`, { cause }));
    }
  }

  override _flush(done: TransformCallback): void {
    try {
      super._flush(done);
    } catch (cause) {
      done(new CityError('The map file is truncated. Download it again.', { cause }));
    }
  }
}

async function checkFormat(file: string): Promise<void> {
  const start = Buffer.alloc(64);
  try {
    const handle = await open(file);
    await handle.read(start, 0, start.length, 0).finally(() => handle.close());
  } catch (cause) {
    throw new CityError(`Can't read the map file: ${(cause as Error).message}`, { cause });
  }
  if (!start.includes('OSMHeader')) {
    throw new CityError(
      `${file} is not an OpenStreetMap PBF file. Convert other formats with "osmium cat FILE -o city.osm.pbf".`,
    );
  }
}

/** Reads an `.osm.pbf` file. Throws a `CityError` with the cause if it is missing, wrong or truncated. */
export async function readExtract(file: string): Promise<OsmExtract> {
  await checkFormat(file);
  const positions = new NodePositions();
  const nodes: OsmNode[] = [];
  const ways: OsmWay[] = [];
  const relations: OsmRelation[] = [];
  let stated: OsmExtract['bounds'] | undefined;

  const take = (item: Item): void => {
    if (item.type === 'node') {
      positions.add(item.id, item.lat, item.lon);
      if (item.tags) nodes.push({ id: item.id, lat: item.lat, lng: item.lon, tags: item.tags });
    } else if (item.type === 'way') {
      ways.push({ id: item.id, nodeIds: item.refs, tags: item.tags ?? NO_TAGS });
    } else if (item.type === 'relation') {
      const members = item.members.map(({ type, ref, role }) => ({ type, id: ref, role }));
      relations.push({ id: item.id, members, tags: item.tags ?? NO_TAGS });
    } else if (item.bbox) {
      const { left, bottom, right, top } = item.bbox;
      stated = [left / NANODEGREES, bottom / NANODEGREES, right / NANODEGREES, top / NANODEGREES];
    }
  };
  await pipeline(createReadStream(file), new GuardedParser(), async (blocks: AsyncIterable<Item[]>) => {
    for await (const block of blocks) block.forEach(take);
  });

  const position: OsmExtract['position'] = (nodeId) => positions.get(nodeId);
  return { bounds: mapBounds({ ways, position }, stated), nodes, ways, relations, position };
}
