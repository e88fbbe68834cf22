import { type CancelReason, type Fix, metresBetween, type Offer, type Ride } from '@ride/contract';
import type { Phone } from './phone';
import type { Town } from './town';

/** How a driver's vehicle gets about. */
export interface Movement {
  /** Goes one turn further, towards the ride's next stop if there is a ride, and says where that is. */
  move(phone: Phone): Promise<Fix>;
  isAtStop(ride: Ride): boolean;
}

/** The choices that tell one driver from another. Each defaults to that of an honest driver who takes every request. */
export interface DriverBehaviour {
  /** Runs first, and may make any call. True uses up the turn. */
  interrupt(phone: Phone): boolean | Promise<boolean>;
  /** How often a driver who stands still pings. One who moves pings every turn. */
  idlePingMs: number;
  /** What the phone sends, given where the vehicle really is. */
  reportedFixes(fix: Fix, ride: Ride | null): Fix[];
  answer(offer: Offer): 'accept' | 'decline' | 'wait';
  /** True keeps the driver where they are for this turn, with no tap. */
  waits(ride: Ride): boolean;
  /** Asked at the stop. False puts off Arrived or Complete. */
  endsLeg(ride: Ride): boolean;
  cancelReason(ride: Ride): CancelReason | null;
  enteredPin(heard: string, ride: Ride): string;
  afterTrip(ride: Ride, phone: Phone): unknown;
}

const honestDriver: DriverBehaviour = {
  interrupt: () => false,
  idlePingMs: 0,
  reportedFixes: (fix) => [fix],
  answer: () => 'accept',
  waits: () => false,
  endsLeg: () => true,
  cancelReason: () => null,
  enteredPin: (heard) => heard,
  afterTrip: () => undefined,
};

/** Decides each turn from what the server has said, so a restart or a lost reply needs no recovery. */
export class SimulatedDriver {
  private readonly behaviour: DriverBehaviour;
  private lastPing: { fix: Fix; at: number } | null = null;

  constructor(
    readonly phone: Phone,
    private readonly town: Pick<Town, 'now' | 'hearPin'>,
    private readonly movement: Movement,
    behaviour: Partial<DriverBehaviour> = {},
  ) {
    this.behaviour = { ...honestDriver, ...behaviour };
  }

  /** Resolves to false if the driver has nothing to do until time passes or news comes. */
  async takeTurn(): Promise<boolean> {
    const { phone, behaviour, lastPing } = this;
    if (await behaviour.interrupt(phone)) return false;
    const isWaiting = phone.activeRide !== null && behaviour.waits(phone.activeRide);
    await this.report(isWaiting && lastPing ? lastPing.fix : await this.movement.move(phone));
    if (phone.activeRide) return !isWaiting && this.serve(phone.activeRide);
    return phone.offer !== null && this.answer(phone.offer);
  }

  private async report(fix: Fix): Promise<void> {
    const { phone, behaviour, lastPing } = this;
    const now = this.town.now();
    if (lastPing && metresBetween(lastPing.fix, fix) === 0 && now - lastPing.at < behaviour.idlePingMs)
      return;
    this.lastPing = { fix, at: now };
    const fixes = behaviour.reportedFixes(fix, phone.activeRide);
    const reply = await phone.ping(fixes);
    if (reply?.online === false) await phone.call('goOnline', { fix: fixes.at(-1) ?? fix });
  }

  private async answer(offer: Offer): Promise<boolean> {
    const { phone } = this;
    const answer = this.behaviour.answer(offer);
    if (answer === 'wait') return false;
    phone.offer = null;
    if (answer === 'decline') await phone.call('declineOffer', { offerId: offer.id });
    else phone.update(await phone.call('acceptOffer', { offerId: offer.id }));
    return true;
  }

  private async serve(ride: Ride): Promise<boolean> {
    const { phone, behaviour } = this;
    const reason = behaviour.cancelReason(ride);
    if (reason) await phone.tap('cancelRide', ride, { reason });
    else if (ride.status === 'driver_arrived') return this.start(ride);
    else if (this.movement.isAtStop(ride) && behaviour.endsLeg(ride)) await this.endLeg(ride);
    return true;
  }

  private async start(ride: Ride): Promise<boolean> {
    const heard = await this.town.hearPin(ride.id);
    if (heard) await this.phone.tap('startTrip', ride, { pin: this.behaviour.enteredPin(heard, ride) });
    return heard !== null;
  }

  private async endLeg(ride: Ride): Promise<void> {
    const { phone } = this;
    // The road may end well short of a stop that is in a park or a pedestrian zone.
    await phone.tap(ride.status === 'matched' ? 'markArrived' : 'completeTrip', ride, { confirmed: true });
    if (phone.ride?.status === 'completed') await this.behaviour.afterTrip(phone.ride, phone);
  }
}
