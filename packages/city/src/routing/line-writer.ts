import { MICRODEGREES, pointAt, type Network } from '../network/network';

const UNITS_PER_STEP = MICRODEGREES / 1e5;
const MOST_BYTES_PER_POINT = 12;

/**
 * Encodes stretches of road as a polyline, straight from the network's columns. Going through an array of
 * points would take longer than finding the route.
 */
export class LineWriter {
  private bytes = Buffer.alloc(4096);
  private length = 0;
  private lat = 0;
  private lng = 0;

  constructor(private readonly network: Network) {}

  /** Adds a run of links, from `fromM` into the first to `toM` into the last. */
  add(links: readonly number[], fromM: number, toM: number): this {
    const { lats, lngs, marks, firstPoint } = this.network;
    this.addSpot(links[0], fromM);
    for (let n = 0; n < links.length; n++) {
      const link = links[n];
      const first = firstPoint[link >> 1];
      const last = firstPoint[(link >> 1) + 1] - 1;
      const afterM = n === 0 ? fromM : -1;
      const beforeM = n === links.length - 1 ? toM : Infinity;
      for (let step = 1; step <= last - first; step++) {
        const i = link & 1 ? last - step : first + step;
        const alongM = link & 1 ? marks[last] - marks[i] : marks[i];
        if (alongM > afterM && alongM < beforeM) this.addPoint(lats[i], lngs[i]);
      }
    }
    this.addSpot(links[links.length - 1], toM);
    return this;
  }

  /** Returns the line, which always has two points or more, and starts the next. */
  finish(): string {
    const line = this.bytes.toString('latin1', 0, this.length);
    const isOnePoint = this.length <= MOST_BYTES_PER_POINT && /^([_-~]*[?-^]){2}$/.test(line);
    this.length = this.lat = this.lng = 0;
    return isOnePoint ? `${line}??` : line;
  }

  private addSpot(link: number, alongM: number): void {
    const { lat, lng } = pointAt(this.network, { link, alongM });
    this.addPoint(Math.round(lat * MICRODEGREES), Math.round(lng * MICRODEGREES));
  }

  private addPoint(latUnits: number, lngUnits: number): void {
    const lat = Math.floor(latUnits / UNITS_PER_STEP + 0.5) | 0;
    const lng = Math.floor(lngUnits / UNITS_PER_STEP + 0.5) | 0;
    if (this.length > 0 && lat === this.lat && lng === this.lng) return;
    if (this.length + MOST_BYTES_PER_POINT > this.bytes.length) {
      this.bytes = Buffer.concat([this.bytes], 2 * this.bytes.length);
    }
    this.addNumber(lat - this.lat);
    this.addNumber(lng - this.lng);
    this.lat = lat;
    this.lng = lng;
  }

  private addNumber(value: number): void {
    let rest = (value << 1) ^ (value >> 31);
    for (; rest >= 32; rest >>= 5) this.bytes[this.length++] = (32 | (rest & 31)) + 63;
    this.bytes[this.length++] = rest + 63;
  }
}
