import { bearing, decodeLine, METRES_PER_DEGREE, metresBetween, pointBetween, type LatLng } from './geo';

export interface LinePosition {
  /** Metres from the line's start. */
  alongM: number;
  /** Metres from the line. */
  offM: number;
}

/** A route as a ruler: the server's ETA, the gliding marker and simulated drivers all measure along it. */
export class MeasuredLine {
  readonly lengthM: number;
  // Flat arrays, because a server holds one line for every live trip.
  private readonly lats: Float64Array;
  private readonly lngs: Float64Array;
  private readonly marks: Float64Array;

  constructor(points: readonly LatLng[]) {
    const line = points.length === 1 ? [points[0], points[0]] : points;
    this.lats = new Float64Array(line.length);
    this.lngs = new Float64Array(line.length);
    this.marks = new Float64Array(line.length);
    for (let i = 0; i < line.length; i++) {
      this.lats[i] = line[i].lat;
      this.lngs[i] = line[i].lng;
      if (i > 0) this.marks[i] = this.marks[i - 1] + metresBetween(line[i - 1], line[i]);
    }
    this.lengthM = this.marks[line.length - 1];
  }

  static fromPolyline(polyline: string): MeasuredLine {
    return new MeasuredLine(decodeLine(polyline));
  }

  /** The nearest spot on a stretch of the line. A window keeps a route that doubles back from confusing it. */
  locate(point: LatLng, fromM = 0, toM = this.lengthM): LinePosition {
    const { lats, lngs, marks } = this;
    const eastScale = Math.cos((point.lat * Math.PI) / 180);
    let nearest = Infinity;
    let alongM = 0;
    for (let i = this.segmentAt(fromM), last = this.segmentAt(toM); i <= last; i++) {
      const x = (point.lng - lngs[i]) * eastScale;
      const y = point.lat - lats[i];
      const dx = (lngs[i + 1] - lngs[i]) * eastScale;
      const dy = lats[i + 1] - lats[i];
      const share = Math.min(1, Math.max(0, (x * dx + y * dy) / (dx * dx + dy * dy || 1)));
      const squared = (x - share * dx) ** 2 + (y - share * dy) ** 2;
      if (squared < nearest) {
        nearest = squared;
        alongM = marks[i] + share * (marks[i + 1] - marks[i]);
      }
    }
    return { alongM, offM: Math.sqrt(nearest) * METRES_PER_DEGREE };
  }

  pointAt(alongM: number): LatLng & { heading: number } {
    const i = this.segmentAt(alongM);
    const [from, to] = [this.vertex(i), this.vertex(i + 1)];
    const share = (alongM - this.marks[i]) / (this.marks[i + 1] - this.marks[i] || 1);
    return { ...pointBetween(from, to, Math.min(1, Math.max(0, share))), heading: bearing(from, to) };
  }

  /** What is left of the line from a spot on it. */
  ahead(alongM: number): LatLng[] {
    const { lat, lng } = this.pointAt(alongM);
    const points = [{ lat, lng }];
    for (let i = this.segmentAt(alongM) + 1; i < this.marks.length; i++) points.push(this.vertex(i));
    return points;
  }

  private vertex(i: number): LatLng {
    return { lat: this.lats[i], lng: this.lngs[i] };
  }

  private segmentAt(alongM: number): number {
    let low = 0;
    let high = this.marks.length - 2;
    while (low < high) {
      const middle = (low + high + 1) >> 1;
      if (this.marks[middle] <= alongM) low = middle;
      else high = middle - 1;
    }
    return low;
  }
}
