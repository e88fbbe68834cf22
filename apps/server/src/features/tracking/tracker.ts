import type { Route } from '@ride/city';
import {
  type DriverLocation,
  type LatLng,
  legOf,
  type LegTiming,
  liveEtaS,
  type LiveRoute,
  MeasuredLine,
  metresBetween,
  type Snapshot,
} from '@ride/contract';
import type { Core } from '../../core/core';
import { Topic } from '../../runtime/bus';
import { findRoute, toDrawnTrip } from '../../shared/routing';
import type { Fleet, FleetDriver } from './fleet';
import type { LiveRide, LiveRides } from './live-rides';

const OFF_ROUTE_M = 40;
/** The stretch of the route around the last position that is searched first. */
const BEHIND_M = 30;
const AHEAD_M = 200;
const UNDER_WAY_MS = 30_000;

interface Leg {
  name: LiveRoute['leg'];
  target: LatLng;
  /** Where the driver was when a route was last sought. */
  plannedFrom: LatLng | null;
  route: LiveRoute | null;
  line: MeasuredLine | null;
  alongM: number;
  /** A street was closed or reopened since the route was planned. */
  isStale: boolean;
}

export interface PlannedLeg {
  route: LiveRoute;
  from: LatLng;
  target: LatLng;
}

function unplannedLeg(ride: LiveRide): Leg {
  const name = legOf(ride.status);
  const target = { lat: ride[`${name}Lat`], lng: ride[`${name}Lng`] };
  return { name, target, plannedFrom: null, route: null, line: null, alongM: 0, isStale: false };
}

function leadsTo(leg: Leg | undefined, name: Leg['name'], target: LatLng): leg is Leg {
  return leg?.name === name && leg.target.lat === target.lat && leg.target.lng === target.lng;
}

/** Updates how far along the route the driver is. False if they have left it. */
function snapToRoute(leg: Leg, position: LatLng): boolean {
  if (!leg.line) return false;
  let spot = leg.line.locate(position, leg.alongM - BEHIND_M, leg.alongM + AHEAD_M);
  if (spot.offM > OFF_ROUTE_M / 4) {
    // After a gap in the pings, the driver is further on.
    const further = leg.line.locate(position, leg.alongM + AHEAD_M);
    if (further.offM < spot.offM / 2) spot = further;
  }
  if (spot.offM > OFF_ROUTE_M) return false;
  leg.alongM = spot.alongM;
  return true;
}

function locationOn({ route, line, alongM }: Leg, rideId: string, driver: FleetDriver): DriverLocation {
  const shareLeft = line?.lengthM ? 1 - alongM / line.lengthM : 0;
  return {
    rideId,
    lat: driver.lat,
    lng: driver.lng,
    heading: driver.heading,
    at: driver.at,
    etaS: route?.timing ? liveEtaS(route.timing, 1 - shareLeft, driver.at) : null,
    remainingM: route && Math.round(route.distanceM * shareLeft),
  };
}

/** A new route carries on the leg's timing, so that a reroute forgets nothing of the drive so far. */
function timingOf(route: Route, ride: LiveRide, earlier: LegTiming | undefined, now: number): LegTiming {
  const schedule = route.schedule();
  if (earlier) return { ...earlier, schedule };
  // After a restart or a new drop-off, the leg's first route finds the vehicle moving.
  const isUnderWay = now - (ride.startedAt ?? ride.acceptedAt ?? now) > UNDER_WAY_MS;
  const settingOffS = isUnderWay ? 0 : Math.max(0, route.durationS - schedule[0]);
  return { beganAt: now, settingOffS, drivingS: schedule[0], schedule };
}

const legPlanned = new Topic<PlannedLeg>('leg.planned');

type TrackerDeps = Pick<Core, 'bus' | 'city' | 'clock' | 'realtime'> & { liveRides: LiveRides; fleet: Fleet };

/** The road ahead of each driver on a ride, and the ETA along it. A restart plans each again. */
export class Tracker {
  private readonly legs = new Map<string, Leg>();

  constructor(private readonly ctx: TrackerDeps) {
    ctx.liveRides.onChange((rideId, ride) => {
      if (!ride?.driverId) return void this.legs.delete(rideId);
      const leg = unplannedLeg(ride);
      if (!leadsTo(this.legs.get(rideId), leg.name, leg.target)) this.legs.set(rideId, leg);
    });
  }

  start(): void {
    this.ctx.bus.subscribe(legPlanned, (planned) => this.setRoute(planned));
  }

  whereIs(rideId: string): Pick<Snapshot, 'route' | 'location'> {
    const [ride, driver, leg] = this.partsOf(rideId);
    if (!ride || !driver || !leg) return { route: null, location: null };
    if (!leg.plannedFrom) this.plan(ride, driver, leg);
    else snapToRoute(leg, driver);
    return { route: leg.route, location: locationOn(leg, rideId, driver) };
  }

  /** Sends the route and the position if the ride has just begun a leg. */
  announceLeg(rideId: string): void {
    const [ride, driver, leg] = this.partsOf(rideId);
    if (ride && driver && leg?.plannedFrom === null) this.relay(ride, driver);
  }

  /** Tells the rider where the driver is, after a new route if the driver has left the old one. */
  relay(ride: LiveRide, driver: FleetDriver): void {
    const leg = this.legs.get(ride.id);
    if (!leg) return;
    if (!snapToRoute(leg, driver) || leg.isStale) {
      // A driver who waits away from any road would otherwise get the same route on every ping.
      const hasMoved = !leg.plannedFrom || metresBetween(leg.plannedFrom, driver) > OFF_ROUTE_M;
      if (hasMoved || leg.isStale) this.plan(ride, driver, leg);
    }
    this.ctx.realtime.toUser(ride.riderId, 'driver.location', locationOn(leg, ride.id, driver));
  }

  /** Each at its driver's next ping, which spreads the work. */
  replanAll(): void {
    for (const leg of this.legs.values()) leg.isStale = true;
  }

  private partsOf(rideId: string): [LiveRide?, FleetDriver?, Leg?] {
    const ride = this.ctx.liveRides.get(rideId);
    return ride?.driverId ? [ride, this.ctx.fleet.get(ride.driverId), this.legs.get(rideId)] : [];
  }

  private setRoute({ route, from, target }: PlannedLeg): void {
    const leg = this.legs.get(route.rideId);
    if (!leadsTo(leg, route.leg, target)) return;
    Object.assign(leg, {
      route,
      plannedFrom: from,
      line: MeasuredLine.fromPolyline(route.polyline),
      alongM: 0,
      isStale: false,
    });
  }

  private plan(ride: LiveRide, driver: FleetDriver, leg: Leg): void {
    const from = { lat: driver.lat, lng: driver.lng };
    leg.plannedFrom = from;
    leg.isStale = false;
    const found = findRoute(this.ctx.city, ride.vehicleType, from, leg.target, { leg: leg.name });
    if (!found) return;
    const now = this.ctx.clock.now();
    const timing = timingOf(found, ride, leg.route?.timing, now);
    const route = {
      ...toDrawnTrip(found),
      durationS: liveEtaS(timing, 0, now),
      timing,
      rideId: ride.id,
      leg: leg.name,
    };
    const planned = { route, from, target: leg.target };
    this.setRoute(planned);
    this.ctx.bus.publish(legPlanned, planned);
    for (const userId of [ride.riderId, driver.id]) this.ctx.realtime.toUser(userId, 'ride.route', route);
  }
}
