import type { LatLng } from '@ride/contract';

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
  /** For each road, 1 if nobody may get in or out there. */
  noStopping: Uint8Array;
  /** For each road, where its name is in `names`. The first is empty. */
  roadNames: Int32Array;
  names: string[];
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

export function pointAt(network: Network, { link, alongM }: Spot): LatLng {
  const { lats, lngs, marks, firstPoint } = network;
  const markM = link & 1 ? linkLength(network, link) - alongM : alongM;
  let i = firstPoint[link >> 1];
  while (i + 2 < firstPoint[(link >> 1) + 1] && marks[i + 1] < markM) i++;
  const share = (markM - marks[i]) / (marks[i + 1] - marks[i] || 1);
  return {
    lat: Math.round(lats[i] + share * (lats[i + 1] - lats[i])) / MICRODEGREES,
    lng: Math.round(lngs[i] + share * (lngs[i + 1] - lngs[i])) / MICRODEGREES,
  };
}

export function linksFrom({ firstExit, exits }: Network, junction: number): Int32Array {
  return exits.subarray(firstExit[junction], firstExit[junction + 1]);
}

export function linksAfter(network: Network, link: number): Int32Array {
  return linksFrom(network, network.tails[link ^ 1]);
}
