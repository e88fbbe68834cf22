import type { PaymentChoice, Quote, Ride, Stop, QuotedOption } from '@ride/contract';
import type { Phone } from './phone';

export interface TripPlan {
  pickup: Stop;
  dropoff: Stop;
  /** Undefined turns the quote down. */
  choose(options: Quote['options']): QuotedOption | undefined;
  /** Cash, if left out. */
  payment?: PaymentChoice;
}

/** The choices that tell one rider from another. By default a rider books only when told to, and sees the ride through. */
export interface RiderBehaviour {
  /** Runs first, and may make any call. True uses up the turn. */
  interrupt(phone: Phone): boolean | Promise<boolean>;
  /** Asked on each turn without a ride. */
  nextTrip(): TripPlan | null;
  newDropoff(ride: Ride): Stop | null;
  cancels(ride: Ride): boolean;
  /** Runs once for each ride, however it ended. */
  afterRide(ride: Ride, phone: Phone): unknown;
}

const patientRider: RiderBehaviour = {
  interrupt: () => false,
  nextTrip: () => null,
  newDropoff: () => null,
  cancels: () => false,
  afterRide: () => undefined,
};

export class SimulatedRider {
  private readonly behaviour: RiderBehaviour;
  private lastEndedId: string | null = null;

  constructor(
    readonly phone: Phone,
    behaviour: Partial<RiderBehaviour> = {},
  ) {
    this.behaviour = { ...patientRider, ...behaviour };
  }

  /** Resolves to false if the rider has nothing to do until time passes or news comes. */
  async takeTurn(): Promise<boolean> {
    const { phone, behaviour } = this;
    if (await behaviour.interrupt(phone)) return false;
    if (phone.activeRide) return this.follow(phone.activeRide);
    if (phone.ride && phone.ride.id !== this.lastEndedId) {
      this.lastEndedId = phone.ride.id;
      await behaviour.afterRide(phone.ride, phone);
    }
    const plan = behaviour.nextTrip();
    return plan !== null && this.book(plan);
  }

  /** Resolves to whether the rider knows that they have a ride. */
  async book({ pickup, dropoff, choose, payment = { method: 'cash' } }: TripPlan): Promise<boolean> {
    const { phone } = this;
    const quote = await phone.call('createQuote', { pickup, dropoff });
    const option = quote && choose(quote.options);
    if (!quote || !option) return false;
    const ride = await phone.call('bookRide', {
      quoteId: quote.id,
      optionId: option.optionId,
      payment,
      key: phone.newKey(),
    });
    phone.update(ride);
    return ride !== undefined;
  }

  private async follow(ride: Ride): Promise<boolean> {
    const dropoff = this.behaviour.newDropoff(ride);
    if (dropoff) await this.changeDropoff(ride.id, dropoff);
    else if (this.behaviour.cancels(ride)) await this.phone.tap('cancelRide', ride);
    else return false;
    return true;
  }

  private async changeDropoff(rideId: string, dropoff: Stop): Promise<void> {
    const { phone } = this;
    const quote = await phone.call('quoteDropoff', { rideId, dropoff });
    if (quote) phone.update(await phone.call('changeDropoff', { rideId, quoteId: quote.id }));
  }
}
