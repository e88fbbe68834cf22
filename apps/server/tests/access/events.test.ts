import { type ClientEvents, type ServerEventName, serverEventSchemas } from '@ride/contract';
import { Socket } from 'socket.io';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { rawSocket } from '@ride/test-kit/raw-socket';
import { acceptNext, book, fixAt, northOfStation, station, tapOn } from '@ride/test-kit/ride-steps';
import { eventually } from '@ride/test-kit/test-server';
import { headersOf, type Role, roles, users } from './rows';
import { type FullServer, openFullServer, setScene } from './scene';

/** Who is sent each event in the course of one ride, while the other driver is online nearby. */
const receivers: Record<ServerEventName, readonly Role[]> = {
  snapshot: users,
  offer: ['driver'],
  'offer.withdrawn': ['driver'],
  'ride.status': ['rider', 'driver'],
  'ride.route': ['rider', 'driver'],
  'ride.messages': ['rider', 'driver'],
  'driver.location': ['rider'],
  'driver.profile': ['driver'],
  'report.raised': ['operator'],
};

/** Whose event has an effect, during a ride. Anyone who has a socket may send one. */
const senders: Record<keyof ClientEvents, readonly Role[]> = { ping: ['driver'] };

let full: FullServer;
beforeAll(async () => void (full = await openFullServer()));
afterAll(() => full.close());

test('the tables list every event of the contract, and every event that the server listens for', async () => {
  expect(Object.keys(receivers).sort()).toEqual(Object.keys(serverEventSchemas).sort());

  const listen = vi.spyOn(Socket.prototype, 'on');
  onTestFinished(() => listen.mockRestore());
  await (await full.server.rider()).connect();
  const [socket] = listen.mock.contexts as Socket[];
  const heard = socket.eventNames().filter((name) => name !== 'error' && name !== 'disconnect');
  expect([...heard, ...socket.listenersAny()]).toEqual(Object.keys(senders));
});

test('only someone who is signed in gets a socket', async () => {
  const scene = await setScene(full);
  const outcomes = roles.map(async (role) => {
    return [role, await rawSocket(full.server.url, { extraHeaders: headersOf(scene, role) }).opened];
  });
  expect(Object.fromEntries(await Promise.all(outcomes))).toEqual({
    ...Object.fromEntries(users.map((user) => [user, 'connected'])),
    ...{ stranger: 'signed_out', tokenHolder: 'signed_out', otherSite: 'forbidden' },
  });
});

test('each event of a ride reaches those in the table, and nothing of the ride reaches the others', async () => {
  const { server } = full;
  const scene = await setScene(full);
  const { rider, driver, otherDriver } = scene;
  await otherDriver.api.goOnline({ fix: fixAt(northOfStation(900)) });
  // Bare sockets, which also hear events that the contract doesn't have.
  const sockets = Object.fromEntries(
    users.map((user) => [user, rawSocket(server.url, { auth: { token: scene[user].token } })]),
  );
  await Promise.all([driver.connect(), ...users.map((user) => sockets[user].opened)]);

  await driver.api.goOnline({ fix: fixAt(station) });
  const ride = await book(server, rider);
  await acceptNext(driver);
  await driver.link!.ping({ fixes: [fixAt(northOfStation(20))] });
  await driver.api.sendMessage({ ...tapOn(ride), text: `Call me on ${driver.details.phone}` });
  await driver.api.markArrived(tapOn(ride));
  const { pin } = await rider.api.getRide({ rideId: ride.id });
  await driver.api.startTrip({ ...tapOn(ride), pin: pin! });
  await rider.api.raiseSos({ ...tapOn(ride), position: null });
  await driver.api.completeTrip({ ...tapOn(ride), confirmed: true });
  await server.settle();
  await Promise.all(users.map((user) => sockets[user].socket.emitWithAck('ping', null)));

  const reached: Record<string, Role[]> = {};
  for (const user of users) {
    for (const name of new Set(sockets[user].events.map((event) => event.name)))
      (reached[name] ??= []).push(user);
  }
  expect(reached).toEqual(receivers);
  const heardBy = (user: Role) => JSON.stringify(sockets[user].events);
  expect(heardBy('otherRider') + heardBy('otherDriver')).not.toContain(ride.id);
  expect(users.filter((user) => heardBy(user).includes(`"${pin}"`))).toEqual(['rider']);
  expect(users.filter((user) => heardBy(user).includes('+49'))).toEqual(['operator']);
  await scene.clear();
});

test('only the ride’s own driver moves its marker, and a client can’t send the server’s events', async () => {
  const scene = await setScene(full, 'matched');
  const { rider, rideId, otherDriver } = scene;
  await otherDriver.api.goOnline({ fix: fixAt(station) });
  await rider.connect();
  const movers: Role[] = [];
  for (const user of users) {
    const { socket } = rawSocket(full.server.url, { auth: { token: scene[user].token } });
    await full.server.settle();
    const before = rider.events.length;
    const fix = { ...fixAt(northOfStation(20)), rideId, driverId: scene.driver.id };
    for (const name of Object.keys(receivers)) socket.emit(name, fix);
    await socket.emitWithAck('ping', { rideId, fixes: [fix] });
    await full.server.settle();
    if (rider.events.length > before) movers.push(user);
  }
  expect(movers).toEqual(senders.ping);
  await scene.clear();
});

test.each([
  ['sign-out', ({ otherDriver }) => otherDriver.api.signOut()],
  [
    'blocking',
    ({ operator, otherDriver }) => operator.api.setUserBlocked({ userId: otherDriver.id, blocked: true }),
  ],
  ['deletion', ({ otherDriver }) => otherDriver.api.deleteAccount()],
])('%s closes an open socket with no time passing, and it can’t be opened again', async (_way, end) => {
  const scene = await setScene(full);
  const auth = { token: scene.otherDriver.token };
  const { socket, opened } = rawSocket(full.server.url, { auth });
  await opened;
  await end(scene);
  await eventually(() => expect(socket.connected).toBe(false));
  expect(await rawSocket(full.server.url, { auth }).opened).toMatch(/signed_out|account_blocked/);
});

test('a suspension takes back the offer on an open socket, and its pings bring no other', async () => {
  const scene = await setScene(full, 'offered');
  const { driver, operator } = scene;
  const { id: offerId } = await driver.next('offer');
  await operator.api.suspendDriver({ userId: driver.id, reason: 'A complaint' });

  expect(await driver.next('offer.withdrawn')).toMatchObject({ offerId });
  await expect(driver.api.acceptOffer({ offerId })).rejects.toMatchObject({ code: 'offer_gone' });
  expect(await driver.link!.ping({ fixes: [fixAt(station)] })).toEqual({ online: false });
  await book(full.server, scene.otherRider);
  expect(driver.received('offer')).toHaveLength(1);
  await scene.clear();
});
