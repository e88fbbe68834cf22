import { isActive, metresBetween, newerRide, pointBetween, shifted } from '@ride/contract';
import { createAccount, enrolDriver, testCards } from '../../src';
import { enterTestCard } from '../../src/features/payments/local-gateway';

const PHONE_PREFIX = '+49151234';
const METRES_A_STEP = 150;

const somewhere = (world, near = world.ctx.city.info.centre) => ({
  address: 'Somewhere',
  ...shifted(near, world.below(1200) - 600, world.below(1200) - 600),
});

async function addPerson(world, number, role) {
  const profile = { name: `${role} ${number}`, phone: PHONE_PREFIX + String(number).padStart(5, '0') };
  const isOperator = role === 'operator';
  const { id } = await createAccount(world.ctx, {
    email: `${number}@example.org`,
    profile,
    operator: isOperator,
  });
  let keys = 0;
  const person = {
    caller: { id, isOperator, signInId: id },
    ride: null,
    offer: null,
    newKey: () => `key-${number}-${++keys}-tap`,
    get active() {
      return person.ride && isActive(person.ride.status) ? person.ride : null;
    },
    inspect(message) {
      const text = JSON.stringify(message);
      if (!isOperator && text.includes(PHONE_PREFIX))
        world.broken.push(`A phone number reached ${role} ${number}`);
      if (role === 'driver' && text.includes('"pin":"')) world.broken.push(`A PIN reached driver ${number}`);
      return message;
    },
    hear(event, payload) {
      if (event === 'ride.status') person.keep(payload);
      if (event === 'snapshot') person.keep(payload.ride);
      if (event === 'offer') person.offer = payload;
    },
    keep(ride) {
      if (ride) person.ride = newerRide(person.ride, ride);
    },
    /** What the app does when its socket comes back. */
    async resync() {
      if (person.active) person.keep(await world.call(person, 'getRide', { rideId: person.active.id }));
      await world.connect(person);
    },
    async tap(name, more = {}) {
      person.keep(await world.call(person, name, { rideId: person.ride.id, key: person.newKey(), ...more }));
    },
  };
  await world.connect(person);
  return person;
}

export async function addRider(world, number) {
  const rider = await addPerson(world, number, 'rider');
  const { setupId, url } = await world.call(rider, 'startCardSetup', { returnTo: 'web' });
  await enterTestCard(world.ctx.db, url.split('/').at(-1), testCards[number % testCards.length]);
  const { addedCardId: cardId } = await world.call(rider, 'finishCardSetup', { setupId });

  async function changeDropoff({ id: rideId, pickup }) {
    const quote = await world.call(rider, 'quoteDropoff', { rideId, dropoff: somewhere(world, pickup) });
    if (!quote) return;
    world.changedDropoff.add(rideId);
    rider.keep(await world.call(rider, 'changeDropoff', { rideId, quoteId: quote.id }));
  }

  rider.act = async () => {
    if (rider.active && world.fault(1)) return changeDropoff(rider.active);
    if (rider.active) return world.fault(2) && rider.tap('cancelRide');
    if (!world.faulty) return;
    const pickup = somewhere(world);
    const quote = await world.call(rider, 'createQuote', { pickup, dropoff: somewhere(world, pickup) });
    if (!quote) return;
    rider.earlierRideId = rider.ride?.id;
    const payment = world.chance(70) ? { method: 'card', cardId } : { method: 'cash' };
    const { vehicleType } = world.pick(quote.options);
    rider.keep(
      await world.call(rider, 'bookRide', { quoteId: quote.id, vehicleType, payment, key: rider.newKey() }),
    );
  };
  return rider;
}

/** `askPin` is the rider saying it aloud. */
export async function addDriver(world, number, askPin) {
  const driver = await addPerson(world, number, 'driver');
  const photos = { licence: 'none', registration: 'none', selfie: 'none' };
  const application = {
    vehicleType: number % 2 ? 'bike' : 'car',
    make: 'Any',
    plate: `B ${number}`,
    licenceNo: `L${number}`,
    photos,
  };
  await enrolDriver(world.ctx, world.ctx.db, driver.caller.id, application, { status: 'approved' });
  let position = somewhere(world);
  let silentUntil = 0;

  async function drive(ride) {
    const target = ride.status === 'in_progress' ? ride.dropoff : ride.pickup;
    const share = Math.min(1, METRES_A_STEP / metresBetween(position, target));
    position = pointBetween(position, target, share);
    if (world.fault(1)) return driver.tap('cancelRide', { reason: 'vehicle_problem' });
    if (share < 1) return;
    if (ride.status === 'matched') return driver.tap('markArrived', { confirmed: true });
    if (ride.status === 'in_progress') return driver.tap('completeTrip', { confirmed: true });
    const pin = askPin(ride.id);
    if (pin && !world.fault(15)) {
      world.toldPin.add(ride.id);
      return driver.tap('startTrip', { pin });
    }
    if (pin) await driver.tap('startTrip', { pin: pin === '0000' ? '1111' : '0000' });
  }

  driver.act = async () => {
    if (world.fault(1)) silentUntil = world.time.now() + world.below(100_000);
    if (world.time.now() < silentUntil) return;
    if (world.fault(1)) return world.call(driver, 'goOffline');
    const fix = { lat: position.lat, lng: position.lng, heading: null, accuracyM: 8, ageMs: 0 };
    const reply = await world.call(driver, 'sendPing', { fixes: [fix] });
    driver.keep(reply?.ride);
    if (reply && !reply.online) await world.call(driver, 'goOnline', { fix });
    if (driver.active) return drive(driver.active);
    const offerId = (reply?.offer ?? driver.offer)?.id;
    driver.offer = null;
    if (offerId && world.chance(15)) await world.call(driver, 'declineOffer', { offerId });
    else if (offerId) driver.keep(await world.call(driver, 'acceptOffer', { offerId }));
  };
  return driver;
}

export async function addOperator(world, number, riders) {
  const operator = await addPerson(world, number, 'operator');
  operator.act = async () => {
    const rider = world.pick(riders);
    const rideId = world.chance(50) ? rider.ride?.id : rider.earlierRideId;
    if (!rideId || !world.fault(30)) return;
    const action = world.pick([
      'refundRide',
      'refundRide',
      'refundRide',
      'waiveBalance',
      'billDistance',
      'endRide',
    ]);
    const outcome = world.pick(['complete', 'cancel']);
    const amount = 1 + world.below(600);
    await world.call(operator, action, {
      rideId,
      reason: 'Simulated',
      amount,
      outcome,
      key: operator.newKey(),
    });
  };
  return operator;
}
