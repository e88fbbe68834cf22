/** Coordinates are stored as whole millionths of a degree. */
export const MICRODEGREES = 1e6;

/**
 * The shape of a city's streets, shared by all vehicles.
 *
 * A road runs from one junction to the next. A link is a road in one direction: `2 * road` follows its
 * points and `2 * road + 1` goes against them, so `link ^ 1` is the way back and `link >> 1` the road.
 */
export type Network = {
  lats: Int32Array;
  lngs: Int32Array;
  /** For each point, metres from its road's first point. */
  marks: Float32Array;
  /** For each road, where its points start. One extra entry closes the last. */
  firstPoint: Int32Array;
  /** For each link, the junction that it leaves. */
  tails: Int32Array;
  /** For each junction, where its links start in `exits`. */
  firstExit: Int32Array;
  exits: Int32Array;
  /** A Flatbush index of straight segments, with each one's first point and road. */
  segmentIndex: Uint8Array;
  segmentPoints: Int32Array;
  segmentRoads: Int32Array;
};

/** A spot on a link. */
export interface Spot {
  link: number;
  /** Metres from the link's start. */
  alongM: number;
}

export function linkLength({ marks, firstPoint }: Network, link: number): number {
  return marks[firstPoint[(link >> 1) + 1] - 1];
}

export function linksFrom({ firstExit, exits }: Network, junction: number): Int32Array {
  return exits.subarray(firstExit[junction], firstExit[junction + 1]);
}

export function linksAfter(network: Network, link: number): Int32Array {
  return linksFrom(network, network.tails[link ^ 1]);
}
