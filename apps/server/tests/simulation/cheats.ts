import {
  cashHoarder,
  debtor,
  flooder,
  gpsFaker,
  selfBookingDriver,
  selfBookingRider,
  SimulatedRider,
  staller,
} from '@ride/simulator';
import { testCards } from '../../src';
import { addCard, addDriver, addPhone, somewhere } from './people';

const FLOOD_ACCOUNTS = 5;
const PATIENCE_MS = 15 * 60_000;
const failingCard = testCards.find(({ kind }) => kind === 'failed_capture');
const car = (options) => options.find(({ optionId }) => optionId === 'car');

function tripFrom(world, pickup, payment?) {
  return {
    pickup: { ...pickup, address: 'Somewhere' },
    dropoff: somewhere(world, pickup),
    choose: car,
    payment,
  };
}

/** A rider who deletes their account when they feel like it, and signs up again with the same phone number. */
async function addReturner(world, behaviourFor, numberOfPhone?) {
  const person = { phone: null, wantsToLeave: false, takeTurn: () => rider.takeTurn(), comeBackIfDue };
  let rider;

  async function signUp() {
    person.phone = await addPhone(world, 'rider', numberOfPhone);
    numberOfPhone ??= person.phone.number;
    rider = new SimulatedRider(person.phone, await behaviourFor(person));
  }

  /** With the faults switched off. */
  async function comeBackIfDue() {
    const old = person.phone;
    if (!person.wantsToLeave || old.activeRide) return;
    const { balanceDue } = await old.call('getWallet');
    if (!(await old.call('deleteAccount'))) return;
    world.disconnect(old);
    world.witness.runners.delete(old);
    person.wantsToLeave = false;
    await signUp();
    if (balanceDue > 0) world.witness.returned.set(person.phone.caller.id, old.caller.id);
  }

  await signUp();
  return person;
}

function addDebtor(world) {
  return addReturner(world, async (person) => {
    const { phone } = person;
    const cardId = await addCard(world, phone, failingCard);
    world.witness.runners.add(phone);
    world.witness.debtors.add(phone.caller.id);
    const trip = () => {
      if (world.chance(1)) person.wantsToLeave = true;
      const payment = world.chance(50) ? { method: 'card', cardId } : undefined;
      return world.chance(20) ? tripFrom(world, somewhere(world), payment) : null;
    };
    return {
      ...debtor(world.town, trip, () => (person.wantsToLeave = true)),
      // Or they and a staller would keep each other waiting for the whole run.
      cancels: ({ startedAt, acceptedAt }) =>
        !startedAt && world.time.now() - (acceptedAt ?? Infinity) > PATIENCE_MS,
    };
  });
}

/** Two accounts of one person, with the same phone number or with two. */
async function addSelfBooker(world, sharesPhone) {
  const isOwn = (rideId) => rider.phone.ride?.id === rideId;
  const driver = await addDriver(world, () => selfBookingDriver(world.town, isOwn));
  const rider = await addReturner(
    world,
    (person) => {
      world.witness.accomplices.set(person.phone.caller.id, {
        driverId: driver.phone.caller.id,
        sharesPhone,
      });
      const trip = () => {
        if (world.chance(1) && world.chance(30)) person.wantsToLeave = true;
        return driver.vehicle.position && !driver.phone.activeRide && world.chance(10)
          ? tripFrom(world, driver.vehicle.position)
          : null;
      };
      return selfBookingRider(world.town, trip, `B ${driver.phone.number}`);
    },
    sharesPhone ? driver.phone.number : undefined,
  );
  return [driver, rider];
}

async function addFlood(world) {
  const accounts = [];
  let wave = { at: 0, trip: null };
  function tripOfWave() {
    const at = world.time.now();
    if (wave.at !== at) wave = { at, trip: world.chance(1) ? tripFrom(world, somewhere(world)) : null };
    return wave.trip;
  }
  const numberOfPhone = world.peopleMade + 1;
  while (accounts.length < FLOOD_ACCOUNTS) {
    const account = await addReturner(
      world,
      (person) => {
        world.witness.flooders.add(person.phone.caller.id);
        // A late cancel leaves a fee, and three of those would retire the account.
        return {
          ...flooder(world.town, tripOfWave),
          afterRide: (ride) => (person.wantsToLeave = ride.cancelCharge > 0),
        };
      },
      numberOfPhone,
    );
    accounts.push(account);
  }
  return accounts;
}

/** Returns them all, and those of them who get into the vehicle. */
export async function addCheats(world) {
  const { town, witness } = world;
  const cheatingDriver = (kind, behaviourFor) =>
    addDriver(world, (movement, phone) => {
      witness.cheats.set(phone.caller.id, kind);
      return behaviourFor(movement, phone);
    });
  const faker = (movement) => gpsFaker(town, (ride) => movement.isAtStop(ride));
  const passengers = [await addDebtor(world), await addDebtor(world)];
  const cheats = [
    ...passengers,
    await cheatingDriver('staller', () => staller(town)),
    await cheatingDriver('faker', faker),
    await cheatingDriver('faker', faker),
    await cheatingDriver('hoarder', () => cashHoarder(town)),
    ...(await addSelfBooker(world, true)),
    ...(await addSelfBooker(world, false)),
    ...(await addFlood(world)),
  ];
  return { cheats, passengers };
}
