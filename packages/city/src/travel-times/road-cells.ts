import { bearing, type LatLng, METRES_PER_DEGREE } from '@ride/contract';
import { linkLength, linksAfter, type Network, pointAt } from '../network/network';
import type { TurnGraph } from '../network/turn-graph';
import { JUNCTION_DELAY_S } from './default-times';

// Speeds are learned for cells: a square of the globe, a heading and a class of road, packed into one number.
// A cell owes nothing to the map's own numbering, so what was learned holds for a newer map.
const CELL_M = 100;
const CELLS_PER_AREA = 5;
const GRID_SIDE = 2 ** 19;
const HEADINGS = 4;
/** The free-flow speeds, in km/h, between the classes. */
const CLASS_LIMITS = [27, 45, 62];
const CLASSES = CLASS_LIMITS.length + 1;
/** Maps differ most in whether they show driveways and car parks, so roads this slow make no junction. */
const DRIVEWAY_KMH = 16;
/** For a link that the map closes to the vehicle, and a driver took all the same. */
const CLOSED_LINK_KMH = 25;

function cellAt({ lat, lng }: LatLng, heading: number, roadClass: number): number {
  const eastScale = Math.cos((Math.round(lat) * Math.PI) / 180);
  const row = Math.floor((lat * METRES_PER_DEGREE) / CELL_M) + GRID_SIDE / 2;
  const column = Math.floor((lng * METRES_PER_DEGREE * eastScale) / CELL_M) + GRID_SIDE / 2;
  const quadrant = Math.round(((heading + 360) / 360) * HEADINGS) % HEADINGS;
  return ((row * GRID_SIDE + column) * HEADINGS + quadrant) * CLASSES + roadClass;
}

export const roadClassOf = (cell: number): number => cell % CLASSES;

/** The larger square that a cell lies in. */
export function areaOf(cell: number): number {
  const square = Math.floor(cell / (HEADINGS * CLASSES));
  const [row, column] = [Math.floor(square / GRID_SIDE), square % GRID_SIDE];
  return Math.floor(row / CELLS_PER_AREA) * GRID_SIDE + Math.floor(column / CELLS_PER_AREA);
}

/** That square, with the cell's heading. */
export function flowOf(cell: number): number {
  return areaOf(cell) * HEADINGS + (Math.floor(cell / CLASSES) % HEADINGS);
}

/** A cell, and the seconds that the default allows in it. */
export type Piece = [cell: number, defaultS: number];

/** Cuts one vehicle's links into cells. */
export class RoadCells {
  constructor(
    private readonly network: Network,
    private readonly graph: TurnGraph,
  ) {}

  /** In driving order, and equally long. */
  piecesOfLink(link: number): Piece[] {
    const lengthM = linkLength(this.network, link);
    const kmh = this.freeFlowKmh(link) || CLOSED_LINK_KMH;
    const seconds = (3.6 * lengthM) / kmh + (this.endsAtJunction(link) ? JUNCTION_DELAY_S : 0);
    const roadClass = CLASS_LIMITS.filter((limit) => kmh > limit).length;
    const count = Math.max(1, Math.ceil(lengthM / CELL_M));
    const point = (parts: number): LatLng =>
      pointAt(this.network, { link, alongM: (parts * lengthM) / count });
    return Array.from({ length: count }, (_, i) => [
      cellAt(point(i + 0.5), bearing(point(i), point(i + 1)), roadClass),
      seconds / count,
    ]);
  }

  /** Of a run of links, from `fromM` into the first to `toM` into the last. */
  piecesAlong(links: readonly number[], fromM: number, toM: number): Piece[] {
    return links.flatMap((link, n) => {
      const pieces = this.piecesOfLink(link);
      const pieceM = linkLength(this.network, link) / pieces.length || 1;
      const [from, to] = [n === 0 ? fromM / pieceM : 0, n === links.length - 1 ? toM / pieceM : Infinity];
      return pieces
        .map(([cell, seconds], i): Piece => [cell, seconds * (Math.min(to, i + 1) - Math.max(from, i))])
        .filter(([, seconds]) => seconds > 0);
    });
  }

  private freeFlowKmh(link: number): number {
    const milliseconds = this.graph.linkDurations[link];
    return milliseconds > 0 ? (3600 * linkLength(this.network, link)) / milliseconds : 0;
  }

  private endsAtJunction(link: number): boolean {
    const isStreet = (exit: number): boolean =>
      Math.max(this.freeFlowKmh(exit), this.freeFlowKmh(exit ^ 1)) > DRIVEWAY_KMH;
    return linksAfter(this.network, link).filter(isStreet).length > 2;
  }
}
