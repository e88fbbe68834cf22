import { decodeLine, type LatLng, MeasuredLine, metresBetween, turnBetween } from '@ride/contract';

import type { VehicleFix } from './map-props';

export interface GlideFrame {
  pose: VehicleFix;
  /** The route from the marker to the newest fix. Short, and different in every frame. */
  near: readonly LatLng[];
  /** The rest of the route. Long, and the same array until the next fix. */
  far: readonly LatLng[];
  isMoving: boolean;
}

const ON_ROUTE_M = 35;
/** A fix this little behind the marker is noise, and the marker waits instead of reversing. */
const JITTER_M = 25;
const LOOK_AHEAD_M = 400;
const GLIDE_MS = { least: 600, most: 3500 };
/** A glide slightly outlasts the gap between fixes, so that a late one doesn't make the marker stop. */
const OVERRUN = 1.1;
const TURN_MS = 220;

function withoutRepeats(points: readonly LatLng[]): LatLng[] {
  return points.filter((point, i) => i === 0 || metresBetween(points[i - 1], point) > 0.01);
}

function sliceRoute(route: MeasuredLine, fromM: number, toM: number): LatLng[] {
  const [ahead, beyond] = [route.ahead(fromM), route.ahead(toM)];
  return [...ahead.slice(0, ahead.length - beyond.length + 1), beyond[0]];
}

/** Turns fixes that come every few seconds into a vehicle that drives along its route. */
export class Glide {
  private polyline: string | null = null;
  private route?: MeasuredLine;
  /** Where on the route the newest fix that was on it lies. */
  private alongM = 0;
  private isOnRoute = false;
  private far: readonly LatLng[] = [];
  private path: MeasuredLine;
  private fixAt: number;
  private durationMs = 0;
  private heading: number;
  private drawnAt: number;

  constructor(
    private fix: VehicleFix,
    polyline: string | null,
    now: number,
  ) {
    this.path = new MeasuredLine([fix]);
    this.fixAt = this.drawnAt = now;
    this.setRoute(polyline);
    if (this.isOnRoute) this.path = new MeasuredLine([this.far[0]]);
    this.heading = this.wantedHeading(0);
  }

  /** Returns whether there was anything new. */
  feed(fix: VehicleFix, polyline: string | null, now: number): boolean {
    const isNewRoute = polyline !== this.polyline;
    const isNewFix = fix.lat !== this.fix.lat || fix.lng !== this.fix.lng || fix.heading !== this.fix.heading;
    if (isNewRoute) this.setRoute(polyline);
    if (isNewFix) this.applyFix(fix, now);
    return isNewRoute || isNewFix;
  }

  frameAt(now: number): GlideFrame {
    const drivenM = this.drivenM(now);
    const turn = turnBetween(this.heading, this.wantedHeading(drivenM));
    const isTurning = Math.abs(turn) > 0.5;
    // After an idle spell, the time since the last frame must not count towards the turn.
    const elapsedMs = Math.min(100, now - this.drawnAt);
    this.heading += isTurning ? turn * (1 - Math.exp(-elapsedMs / TURN_MS)) : turn;
    this.drawnAt = now;
    const near = this.path.ahead(drivenM);
    return {
      pose: { ...near[0], heading: this.heading },
      near: this.isOnRoute ? near : [],
      far: this.far,
      isMoving: isTurning || drivenM < this.path.lengthM,
    };
  }

  private drivenM(now: number): number {
    return (
      this.path.lengthM * (now - this.fixAt >= this.durationMs ? 1 : (now - this.fixAt) / this.durationMs)
    );
  }

  private wantedHeading(drivenM: number): number {
    if (!this.route || !this.isOnRoute) return this.fix.heading;
    // A path of a few metres is mostly the step onto the route, which points sideways.
    const isDriving = this.path.lengthM > 5 && drivenM < this.path.lengthM;
    if (isDriving) return this.path.pointAt(drivenM).heading;
    return this.route.lengthM > 1 ? this.route.pointAt(this.alongM).heading : this.fix.heading;
  }

  private setRoute(polyline: string | null): void {
    this.polyline = polyline;
    this.route = polyline ? new MeasuredLine(withoutRepeats(decodeLine(polyline))) : undefined;
    this.alongM = 0;
    this.place(this.fix);
  }

  /** Finds a fix on the route: just ahead if it can, since a route may pass the same spot twice. */
  private place(fix: LatLng): void {
    const { route, alongM } = this;
    const spot =
      route &&
      [route.locate(fix, alongM - JITTER_M, alongM + LOOK_AHEAD_M), route.locate(fix)].find(
        ({ offM }) => offM <= ON_ROUTE_M,
      );
    this.isOnRoute = spot !== undefined;
    if (spot && (spot.alongM > alongM || spot.alongM < alongM - JITTER_M)) this.alongM = spot.alongM;
    this.far = route?.ahead(this.alongM) ?? [];
  }

  private applyFix(fix: VehicleFix, now: number): void {
    const unfinished = this.path.ahead(this.drivenM(now));
    const { alongM: fromM, isOnRoute: wasOnRoute } = this;
    this.place(fix);
    let onward: LatLng[] = [fix];
    if (this.route && this.isOnRoute) {
      const joinsAtStart = fromM === 0 && this.alongM < LOOK_AHEAD_M;
      const followsRoute = (wasOnRoute || joinsAtStart) && this.alongM > fromM;
      onward = followsRoute ? sliceRoute(this.route, fromM, this.alongM) : [this.far[0]];
    }
    this.path = new MeasuredLine(withoutRepeats([...unfinished, ...onward]));
    this.durationMs = Math.max(GLIDE_MS.least, Math.min(GLIDE_MS.most, (now - this.fixAt) * OVERRUN));
    this.fix = fix;
    this.fixAt = now;
  }
}
