import { shifted } from '@ride/contract';
import { Phone, RoadMovement, SimulatedDriver, SimulatedRider } from '@ride/simulator';
import { applicationOf } from '@ride/test-kit/sample-application';
import { createAccount, enrolDriver, testCards } from '../../src';
import { extraOptions } from '../../src/demo/ride-options';
import { enterTestCard } from '../../src/features/payments/local-gateway';

export const DEBT_LIMIT = 1000;
const PHONE_PREFIX = '+49151234';
const SPEED_MPS = 16;
const PATIENCE_MS = 150_000;
/** With no minimum and a low base, a short trip's fare shows what is done to its distance and time. */
const KEEN_FARES = { base: 100, minimum: 0 };

export const somewhere = (world, near = world.ctx.city.info.centre) => ({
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

  async call(name, input) {
    this.world.witness.noteRequest(this, name, input);
    const reply = await this.world.call(this, name, input);
    if (name === 'createQuote' || name === 'quoteDropoff') this.lastQuote = reply;
    return reply;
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

/** `numberOfPhone` is another person's, for an account that shares their phone number. */
export async function addPhone(world, role, numberOfPhone?) {
  const number = ++world.peopleMade;
  const profile = {
    name: `${role} ${number}`,
    phone: PHONE_PREFIX + String(numberOfPhone ?? number).padStart(5, '0'),
  };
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

export async function addCard(world, phone, card) {
  const { setupId, url } = await phone.call('startCardSetup', { returnTo: 'web' });
  await enterTestCard(world.ctx.db, url.split('/').at(-1), card);
  return (await phone.call('finishCardSetup', { setupId })).addedCardId;
}

export async function addRider(world) {
  const phone = await addPhone(world, 'rider');
  const cardId = await addCard(world, phone, testCards[phone.number % testCards.length]);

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
    cancels: ({ acceptedAt, startedAt }) =>
      world.fault(1) || (acceptedAt && !startedAt && world.time.now() - acceptedAt > PATIENCE_MS),
    async afterRide({ id }) {
      phone.earlierRideId = id;
      if (world.fault(20)) await phone.call('payBalance', { cardId, amount: 1 + world.below(1000) });
    },
  });
}

/** `cheat` makes the behaviour that a dishonest driver has on top of the usual one. */
export async function addDriver(world, cheat?) {
  const phone = await addPhone(world, 'driver');
  const { number } = phone;
  const vehicleType = number % 3 || cheat ? 'car' : 'bike';
  const optionIds = vehicleType === 'car' ? ['car', number % 2 ? 'comfort' : 'xl'] : ['bike'];
  world.allowedOptions.set(phone.caller.id, optionIds);
  const application = applicationOf(vehicleType, `B ${number}`);
  await enrolDriver(world.ctx, world.ctx.db, phone.caller.id, application, { status: 'approved', optionIds });
  const movement = world.witness.watch(new RoadMovement(world.town, vehicleType, SPEED_MPS, 'park'));
  const now = () => world.time.now();
  let silentUntil = 0;
  let unpaidRideId = null;

  const usual = {
    async interrupt() {
      if (world.fault(1) && world.chance(50)) silentUntil = now() + world.below(100_000);
      if (now() < silentUntil) return true;
      if (world.fault(1))
        await phone.call('takeOptions', { optionIds: optionIds.slice(world.below(optionIds.length)) });
      const goesOffline = world.fault(1);
      if (goesOffline) await phone.call('goOffline');
      return goesOffline;
    },
    idlePingMs: 10_000,
    answer: () => (world.chance(15) ? 'decline' : 'accept'),
    cancelReason: () => (world.fault(1) && world.chance(50) ? 'vehicle_problem' : null),
    enteredPin(heard, ride) {
      if (world.fault(15)) return heard === '0000' ? '1111' : '0000';
      world.toldPin.add(ride.id);
      return heard;
    },
    afterTrip({ id, paymentMethod }) {
      if (paymentMethod === 'cash' && world.witness.runsOff(id)) unpaidRideId = id;
    },
  };
  const behaviour = cheat ? { ...usual, idlePingMs: 0, ...cheat(movement, phone) } : usual;
  // A cheat with tricks of their own still says when a rider has not paid.
  async function interrupt() {
    if (unpaidRideId && (await phone.call('recordCash', { rideId: unpaidRideId, amount: 0 })))
      unpaidRideId = null;
    return behaviour.interrupt(phone);
  }
  const driver = new SimulatedDriver(phone, world.town, movement, { ...behaviour, interrupt });
  return Object.assign(driver, { vehicle: movement });
}

const OPERATOR_ACTIONS = [
  'refundRide',
  'refundRide',
  'refundRide',
  'waiveBalance',
  'billDistance',
  'endRide',
  'recordBalancePaid',
  'correctFare',
];

export async function addOperator(world, riders) {
  const phone = await addPhone(world, 'operator');
  for (const { option, fares } of extraOptions) {
    await phone.call('saveRideOption', { ...option, enabled: true });
    await phone.call('saveOptionFares', { ...fares, optionId: option.optionId });
  }
  for (const { optionId, fares } of (await phone.call('listRideOptionRecords')).options)
    await phone.call('saveOptionFares', { ...fares, ...KEEN_FARES, optionId });
  await phone.call('saveDebtLimit', { amount: DEBT_LIMIT });

  async function collectFromDriver() {
    const owing = (await phone.call('listBalances'))?.items.find(({ balance }) => balance < 0);
    if (!owing) return;
    const { userId, balance } = owing;
    await phone.call('recordSettlement', {
      userId,
      direction: 'received',
      amount: -balance,
      key: phone.newKey(),
    });
  }

  async function takeTurn() {
    if (world.fault(1) && world.chance(10)) await collectFromDriver();
    const rider = world.pick(riders).phone;
    const rideId = world.chance(50) ? rider.ride?.id : rider.earlierRideId;
    if (!rideId || !world.fault(30)) return;
    const outcome = world.pick(['complete', 'cancel']);
    const amount = 1 + world.below(600);
    const action = world.pick(OPERATOR_ACTIONS);
    const record = await phone.call('getRideRecord', { rideId });
    if (!record || (action === 'recordBalancePaid' && record.riderBalanceDue === 0)) return;
    await phone.call(action, {
      rideId,
      reason: 'Simulated',
      amount: action === 'recordBalancePaid' ? 1 : amount,
      outcome,
      paidTo: 'operator',
      fare: amount,
      from: record.ride.finalFare ?? 0,
      key: phone.newKey(),
    });
  }
  return { phone, takeTurn };
}
