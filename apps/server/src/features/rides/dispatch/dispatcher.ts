import { metresBetween } from '@ride/contract';
import type { Core } from '../../../core/core';
import { type Placeholders, precompiled } from '../../../database/precompiled';
import type { RideRow } from '../../../database/tables/rides';
import type { Cancel } from '../../../runtime/clock';
import { nearestByRoad, routeIfAny, WIDEST_RADIUS_M } from '../../../shared/routing';
import type { FleetDriver } from '../../tracking/fleet';
import { type LiveRide, peopleIn } from '../../tracking/live-rides';
import type { RidesDeps } from '../deps';
import { expireIfDue } from './end-offer';
import { awaitsOffer, placeOffer } from './place-offer';

const POLL_MS = 1000;
const DEADLINES_PER_POLL = 200;
/** How many of the nearest drivers are routed for each offer. */
const SHORTLIST = 50;

const selectDue = precompiled((db, { now }: Placeholders<{ now: number }>) =>
  db.selectFrom('rides').select('id').where('dueAt', '<=', now).orderBy('dueAt').limit(DEADLINES_PER_POLL),
);

type DispatcherDeps = Omit<RidesDeps, 'dispatcher'> & Pick<Core, 'metrics' | 'recovery'>;

interface Search {
  /** Drivers known to have had this ride, the longest ago first. The database has the full list. */
  tried: Set<string>;
  /** Those of them known to have declined or left it, who are never asked again. */
  answered: Set<string>;
  busy: boolean;
  cancelTimer?: Cancel;
}

/**
 * Chooses drivers from memory, and has the database confirm each choice. The server that makes a change
 * follows it up at once; every server's poll takes over whatever another has left undone.
 */
export class Dispatcher {
  /** Oldest first, so the longest wait gets a driver who comes free. */
  private readonly searches = new Map<string, Search>();
  /** Drivers whose offer is being written. */
  private readonly reserved = new Set<string>();

  private readonly ctx: RidesDeps & DispatcherDeps;

  constructor(deps: DispatcherDeps) {
    // Placing or expiring an offer changes the ride, which comes back to `afterChange`.
    this.ctx = { ...deps, dispatcher: this };
    deps.liveRides.onChange((rideId, ride) => this.syncSearch(rideId, ride));
  }

  async start(): Promise<void> {
    this.ctx.metrics.gauge('ride_searches', 'Rides that are looking for a driver', () => this.searches.size);
    this.ctx.clock.every(POLL_MS, () => this.poll());
    await this.poll();
  }

  /** This server has just committed a change to a ride. */
  afterChange(ride: RideRow, before: RideRow | null): void {
    const search = this.searches.get(ride.id);
    if (search && ride.dueAt !== null) {
      search.cancelTimer?.();
      const delayMs = ride.dueAt - this.ctx.clock.now();
      search.cancelTimer = this.ctx.clock.after(delayMs, () => expireIfDue(this.ctx, ride.id));
      this.advance(ride.id);
    }
    for (const userId of peopleIn(before)) this.findWorkFor(userId);
  }

  /** A driver may have become free. */
  findWorkFor(driverId: string): void {
    const driver = this.ctx.fleet.get(driverId);
    if (!driver) return;
    for (const rideId of this.searches.keys()) {
      if (!this.isFree(driver)) return;
      const ride = this.ctx.liveRides.get(rideId);
      const isInReach =
        ride && driver.optionIds.includes(ride.optionId) && metresBetween(ride, driver) <= WIDEST_RADIUS_M;
      if (isInReach) this.advance(rideId);
    }
  }

  private syncSearch(rideId: string, ride: LiveRide | undefined): void {
    const search = this.searches.get(rideId) ?? { tried: new Set(), answered: new Set(), busy: false };
    if (ride?.status === 'requested') {
      if (ride.offeredDriverId) {
        search.tried.delete(ride.offeredDriverId);
        search.tried.add(ride.offeredDriverId);
      }
      this.searches.set(rideId, search);
    } else {
      search.cancelTimer?.();
      this.searches.delete(rideId);
    }
  }

  private isFree(driver: FleetDriver): boolean {
    return (
      !this.reserved.has(driver.id) && !this.ctx.liveRides.of(driver.id) && this.ctx.fleet.isIdle(driver)
    );
  }

  private advance(rideId: string, mayAskAgain = false): void {
    const search = this.searches.get(rideId);
    // An offer from a server that is cut off would reach nobody.
    if (search && !search.busy && !this.ctx.recovery.isCutOff)
      this.ctx.clock.spawn(() => this.offerToNext(rideId, search, mayAskAgain));
  }

  private nearest(ride: LiveRide, isWanted: (driverId: string) => boolean): FleetDriver | undefined {
    const { city, fleet } = this.ctx;
    const isEligible = (driver: FleetDriver): boolean => isWanted(driver.id) && this.isFree(driver);
    const near = fleet.idle.of(ride.optionId).nearest(ride, SHORTLIST, WIDEST_RADIUS_M, isEligible);
    return nearestByRoad(city, ride.vehicleType, near, ride)?.driver;
  }

  /** Reserves its driver before the first await, so rides that are advanced together choose different ones. */
  private async offerToNext(rideId: string, search: Search, mayAskAgain: boolean): Promise<void> {
    const { ctx } = this;
    const passedOver = new Set<string>();
    for (;;) {
      const ride = ctx.liveRides.get(rideId);
      if (!ride || !awaitsOffer(ride, ctx.clock.now())) return;
      let driver = this.nearest(ride, (id) => !search.tried.has(id) && !passedOver.has(id));
      // With nobody untried left, those who let it run out, in turn.
      for (const triedId of mayAskAgain ? search.tried : []) {
        const mayBeAsked = !search.answered.has(triedId) && !passedOver.has(triedId);
        if (mayBeAsked) driver ??= this.nearest(ride, (id) => id === triedId);
      }
      if (!driver) return;
      passedOver.add(driver.id);
      const toPickup = routeIfAny(ctx.city, ride.vehicleType, driver, ride, { leg: 'pickup' });
      if (!toPickup) continue;

      search.busy = true;
      this.reserved.add(driver.id);
      const placement = await placeOffer(
        ctx,
        rideId,
        driver.id,
        toPickup,
        search.tried.has(driver.id),
      ).finally(() => {
        search.busy = false;
        this.reserved.delete(driver.id);
      });
      const isFinal = placement === 'answered_before' || placement === 'barred';
      if (isFinal) search.answered.add(driver.id);
      if (isFinal || placement === 'offered_before') search.tried.add(driver.id);
      if (placement !== 'placed' && placement !== 'driver_not_free') this.findWorkFor(driver.id);
      if (search.busy) return;
    }
  }

  private async poll(): Promise<void> {
    const { ctx } = this;
    if (!ctx.recovery.isHealthy) return;
    const due = await selectDue(ctx.db, { now: ctx.clock.now() });
    // One ride that fails must not hold up the others.
    for (const { id } of due) ctx.clock.spawn(() => expireIfDue(ctx, id));
    // Only here is a driver asked again, so that a ride which they have not seen gets them first.
    for (const rideId of this.searches.keys()) this.advance(rideId, true);
  }
}
