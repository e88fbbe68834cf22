import { decodeLine, MeasuredLine, type LatLng } from '@ride/contract';
import type { Entry } from './directory';
import { PointIndex } from './point-index';

/** The nearest box need not hold the nearest line, so several are measured. */
const BOXES_MEASURED = 16;

export class StreetFinder {
  private readonly index: PointIndex<{ street: Entry; line: string }>;

  constructor(entries: readonly Entry[]) {
    const stretches = entries.flatMap((street) => street.lines?.map((line) => ({ street, line })) ?? []);
    this.index = new PointIndex(stretches, ({ line }) => decodeLine(line));
  }

  nearest(point: LatLng, withinM: number): { street: Entry; offM: number } | undefined {
    return this.index
      .near(point, withinM, BOXES_MEASURED)
      .map(({ street, line }) => ({ street, offM: MeasuredLine.fromPolyline(line).locate(point).offM }))
      .filter(({ offM }) => offM <= withinM)
      .sort((a, b) => a.offM - b.offM)[0];
  }
}
