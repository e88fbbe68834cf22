import type { LatLng } from '@ride/contract';

export type Tags = Readonly<Record<string, string | undefined>>;

export interface OsmNode extends LatLng {
  id: number;
  tags: Tags;
}

export interface OsmWay {
  id: number;
  nodeIds: readonly number[];
  tags: Tags;
}

export interface OsmRelation {
  id: number;
  members: readonly { type: 'node' | 'way' | 'relation'; id: number; role: string }[];
  tags: Tags;
}

/** An OpenStreetMap file in memory: what the roads, the gazetteer and the tiles are each built from. */
export interface OsmExtract {
  /** West, south, east, north. Real extracts hold objects far outside it. */
  bounds: readonly [number, number, number, number];
  /** Only the nodes that have tags. */
  nodes: readonly OsmNode[];
  ways: readonly OsmWay[];
  relations: readonly OsmRelation[];
  /** Undefined for a node that the file refers to and doesn't hold. */
  position(nodeId: number): LatLng | undefined;
}
