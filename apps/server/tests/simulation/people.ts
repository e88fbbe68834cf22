import { shifted } from '@ride/contract';
import { Phone, SimulatedDriver, SimulatedRider, StraightMovement } from '@ride/simulator';
import { applicationOf } from '@ride/test-kit/sample-application';
import { createAccount, enrolDriver, testCards } from '../../src';
import { extraOptions } from '../../src/demo/ride-options';
import { enterTestCard } from '../../src/features/payments/local-gateway';

const PHONE_PREFIX = '+49151234';
const METRES_A_STEP = 150;

const somewhere = (world, near = world.ctx.city.info.centre) => ({
  address: 'Somewhere',
  ...shifted(near, world.below(1200) - 600, world.below(1200) - 600),
});

/** A phone on the faulty network, which also checks that nothing private reaches it. */
class FaultyPhone extends Phone {
  keys = 0;

  constructor(
    readonly world,
    readonly caller,
    readonly role,
    readonly number,
  ) {
    super();
  }

  call(name, input) {
    return this.world.call(this, name, input);
  }

  newKey() {
    return `key-${this.number}-${++this.keys}-tap`;
  }

  inspect(message) {
    const { world, role, number } = this;
    const text = JSON.stringify(message);
    if (role !== 'operator' && text.includes(PHONE_PREFIX))
      world.broken.push(`A phone number reached ${role} ${number}`);
    if (role === 'driver' && text.includes('"pin":"')) world.broken.push(`A PIN reached driver ${number}`);
    return message;
  }

  hear(event, payload) {
    if (event === 'ride.status') this.update(payload);
    if (event === 'snapshot') this.update(payload.ride);
    if (event === 'offer') this.update(null, payload);
  }

  /** What the app does when its socket comes back. */
  async resync() {
    await this.refresh();
    await this.world.connect(this);
  }
}

async function addPhone(world, number, role) {
  const profile = { name: `${role} ${number}`, phone: PHONE_PREFIX + String(number).padStart(5, '0') };
  const isOperator = role === 'operator';
  const { id } = await createAccount(world.ctx, {
    email: `${number}@example.org`,
    profile,
    operator: isOperator,
  });
  const phone = new FaultyPhone(world, { id, isOperator, signInId: id }, role, number);
  await world.connect(phone);
  return phone;
}

export async function addRider(world, number) {
  const phone = await addPhone(world, number, 'rider');
  const { setupId, url } = await phone.call('startCardSetup', { returnTo: 'web' });
  await enterTestCard(world.ctx.db, url.split('/').at(-1), testCards[number % testCards.length]);
  const { addedCardId: cardId } = await phone.call('finishCardSetup', { setupId });

  return new SimulatedRider(phone, {
    nextTrip() {
      if (!world.faulty) return null;
      const pickup = somewhere(world);
      const payment = world.chance(70) ? { method: 'card', cardId } : { method: 'cash' };
      return { pickup, dropoff: somewhere(world, pickup), choose: world.pick, payment };
    },
    newDropoff({ id, pickup }) {
      if (!world.fault(1)) return null;
      world.changedDropoff.add(id);
      return somewhere(world, pickup);
    },
    cancels: () => world.fault(2),
    afterRide: ({ id }) => (phone.earlierRideId = id),
  });
}

/** `hearPin` is the rider saying it aloud. */
export async function addDriver(world, number, hearPin) {
  const phone = await addPhone(world, number, 'driver');
  const application = applicationOf(number % 3 ? 'car' : 'bike', `B ${number}`);
  const optionIds = number % 3 ? ['car', number % 2 ? 'comfort' : 'xl'] : ['bike'];
  world.allowedOptions.set(phone.caller.id, optionIds);
  await enrolDriver(world.ctx, world.ctx.db, phone.caller.id, application, { status: 'approved', optionIds });
  const now = () => world.time.now();
  let silentUntil = 0;

  return new SimulatedDriver(
    phone,
    { now, hearPin },
    new StraightMovement(somewhere(world), () => METRES_A_STEP),
    {
      async interrupt() {
        if (world.fault(1)) silentUntil = now() + world.below(100_000);
        if (now() < silentUntil) return true;
        if (world.fault(1))
          await phone.call('takeOptions', { optionIds: optionIds.slice(world.below(optionIds.length)) });
        const goesOffline = world.fault(1);
        if (goesOffline) await phone.call('goOffline');
        return goesOffline;
      },
      answer: () => (world.chance(15) ? 'decline' : 'accept'),
      cancelReason: () => (world.fault(1) ? 'vehicle_problem' : null),
      enteredPin(heard, ride) {
        if (world.fault(15)) return heard === '0000' ? '1111' : '0000';
        world.toldPin.add(ride.id);
        return heard;
      },
    },
  );
}

const OPERATOR_ACTIONS = [
  'refundRide',
  'refundRide',
  'refundRide',
  'waiveBalance',
  'billDistance',
  'endRide',
];

export async function addOperator(world, number, riders) {
  const phone = await addPhone(world, number, 'operator');
  for (const { option, fares } of extraOptions) {
    await phone.call('saveRideOption', { ...option, enabled: true });
    await phone.call('saveOptionFares', { ...fares, optionId: option.optionId });
  }
  async function takeTurn() {
    const rider = world.pick(riders).phone;
    const rideId = world.chance(50) ? rider.ride?.id : rider.earlierRideId;
    if (!rideId || !world.fault(30)) return;
    const outcome = world.pick(['complete', 'cancel']);
    const amount = 1 + world.below(600);
    await phone.call(world.pick(OPERATOR_ACTIONS), {
      rideId,
      reason: 'Simulated',
      amount,
      outcome,
      key: phone.newKey(),
    });
  }
  return { phone, takeTurn };
}
