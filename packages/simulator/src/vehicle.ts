import { type Fix, type LatLng, MeasuredLine } from '@ride/contract';

export const GPS_ACCURACY_M = 5;

/** A position that moves along one road at a time. */
export class Vehicle {
  private road: MeasuredLine | null = null;
  private alongM = 0;
  private heading = 0;
  odometerM = 0;

  constructor(public position: LatLng) {}

  get hasRoadAhead(): boolean {
    return this.road !== null && this.alongM < this.road.lengthM;
  }

  /** Joins the road at its start, or wherever the vehicle already is on it. */
  follow(polyline: string): void {
    this.road = MeasuredLine.fromPolyline(polyline);
    this.alongM = this.road.locate(this.position).alongM;
    this.advance(0);
  }

  park(): void {
    this.road = null;
  }

  advance(metres: number): void {
    if (!this.road) return;
    const driven = Math.min(metres, this.road.lengthM - this.alongM);
    this.odometerM += driven;
    this.alongM = driven < metres ? this.road.lengthM : this.alongM + driven;
    const { lat, lng, heading } = this.road.pointAt(this.alongM);
    this.position = { lat, lng };
    this.heading = heading;
  }

  fix(): Fix {
    return { ...this.position, heading: this.heading, accuracyM: GPS_ACCURACY_M, ageMs: 0 };
  }
}
