import { shifted } from '@ride/contract';
import type { OsmExtract, OsmNode, OsmRelation, OsmWay, Tags } from '../../src/osm/extract';

type Spot = readonly [eastM: number, northM: number];

export const at = (eastM: number, northM: number) => shifted({ lat: 50, lng: 10 }, northM, eastM);

export const square = (x: number, y: number, size: number): Spot[] => [
  [x, y],
  [x + size, y],
  [x + size, y + size],
  [x, y + size],
  [x, y],
];

/** A made-up map, 10 km square, drawn in metres from its south-west corner. */
export class Sketch implements OsmExtract {
  readonly bounds = [10, 50, at(10_000, 0).lng, at(0, 10_000).lat] as const;
  readonly nodes: OsmNode[] = [];
  readonly ways: OsmWay[] = [];
  readonly relations: OsmRelation[] = [];
  private readonly spots: Spot[] = [];

  position = (id: number) => this.spots[id] && at(...this.spots[id]);

  node(spot: Spot, tags: Tags) {
    this.nodes.push({ id: this.idOf(spot), ...at(...spot), tags });
    return this;
  }

  /** A null stands for a node that the file lacks. */
  way(spots: (Spot | null)[], tags: Tags = {}) {
    const nodeIds = spots.map((spot) => (spot ? this.idOf(spot) : -1));
    return this.ways.push({ id: this.ways.length, nodeIds, tags }) - 1;
  }

  multipolygon(outers: number[], inners: number[], tags: Tags) {
    const members = [...outers, ...inners].map((id) => ({
      type: 'way' as const,
      id,
      role: inners.includes(id) ? 'inner' : 'outer',
    }));
    this.relations.push({ id: this.relations.length, members, tags: { type: 'multipolygon', ...tags } });
  }

  private idOf(spot: Spot) {
    const known = this.spots.findIndex(([x, y]) => x === spot[0] && y === spot[1]);
    return known >= 0 ? known : this.spots.push(spot) - 1;
  }
}
