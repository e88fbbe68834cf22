import { randomUUID } from 'node:crypto';
import { limits, timing } from '@ride/contract';
import {
  acceptNext,
  bookingFor,
  driverAt,
  northOfStation,
  refused,
  rideIn,
  startRideServer,
  station,
  tapOn,
} from '@ride/test-kit/ride-steps';
import { eventually } from '@ride/test-kit/test-server';
import { expect, test } from 'vitest';

const say = (person, ride, text) => person.api.sendMessage({ ...tapOn(ride), text });
const textsOf = async (person, ride) =>
  (await person.api.listMessages({ rideId: ride.id })).messages.map(({ text }) => text);
const stored = (server) =>
  server.ctx.db.selectFrom('ride_messages').select('text').orderBy('position').execute();

async function bookWithNote(note) {
  const server = await startRideServer();
  const driver = await driverAt(server, station);
  const rider = await server.rider();
  const ride = await rider.api.bookRide({ ...(await bookingFor(rider)), note });
  await server.settle();
  return { server, driver, rider, ride };
}

test('the driver sees the note from accepting until the end, with its phone number hidden', async () => {
  const { server, driver, rider, ride } = await bookWithNote(
    ' North gate,\n<b>red</b> jacket, 0171 2345678 ',
  );
  const note = 'North gate, <b>red</b> jacket, •••';
  expect(ride.note).toBe(note);
  expect(JSON.stringify([driver.events, await driver.api.getSnapshot()])).not.toContain('North gate');
  expect((await acceptNext(driver)).note).toBe(note);
  const { url } = await rider.api.shareTrip({ rideId: ride.id });
  expect(JSON.stringify(await rider.api.getSharedTrip({ token: url.split('/').at(-1)! }))).not.toContain(
    'North gate',
  );

  await rider.api.cancelRide(tapOn(ride));
  expect((await driver.api.getRide({ rideId: ride.id })).note).toBeNull();
  expect((await (await server.operator()).api.getRideRecord({ rideId: ride.id })).ride.note).toBe(note);
});

test.each([undefined, null, '', ' \u200B '])('a note of %j is none', async (note) => {
  expect((await bookWithNote(note)).ride.note).toBeNull();
});

test('messages go both ways in order, and are marked when seen', async () => {
  const { server, rider, driver, ride } = await rideIn('matched');
  const first = await say(rider, ride, '  I’m at the\nkiosk, call +49 171 2345678 ');
  expect(first).toMatchObject({
    from: 'rider',
    text: 'I’m at the kiosk, call •••',
    phrase: null,
    seenAt: null,
  });
  expect(await driver.next('ride.messages')).toMatchObject({
    rideId: ride.id,
    revision: 1,
    messages: [first],
  });
  const second = await driver.api.sendMessage({ ...tapOn(ride), phrase: 'on_my_way' });
  expect(second).toMatchObject({ from: 'driver', phrase: 'on_my_way', text: 'I’m on my way' });
  const third = await say(rider, ride, 'Thanks');

  const seen = await driver.api.markMessagesSeen({ rideId: ride.id, upTo: second.position });
  const seenFirst = { ...first, seenAt: server.ctx.clock.now() };
  expect(seen.messages).toEqual([seenFirst, second, third]);
  await eventually(() =>
    expect(rider.events.at(-1)).toMatchObject({ payload: { revision: 4, messages: [seenFirst] } }),
  );
  expect(await driver.api.markMessagesSeen({ rideId: ride.id, upTo: second.position })).toEqual(seen);
  expect(await rider.api.listMessages({ rideId: ride.id })).toEqual(seen);
  expect(JSON.stringify(await stored(server))).not.toContain('2345678');
});

test('a key is delivered once, also when sent in parallel or after the end', async () => {
  const { rider, driver, ride } = await rideIn('matched');
  const message = { ...tapOn(ride), text: 'Hello' };
  const replies = await Promise.all([1, 2, 3].map(() => rider.api.sendMessage(message)));
  await driver.api.sendMessage({ ...message, text: 'The same key, from the other side' });
  await rider.api.cancelRide(tapOn(ride));
  expect([...replies, await rider.api.sendMessage(message)]).toEqual(Array(4).fill(replies[0]));
  expect(await textsOf(driver, ride)).toEqual(['Hello', 'The same key, from the other side']);
  await expect(say(rider, ride, 'Too late')).rejects.toMatchObject(refused('ride_ended'));
});

test('a driver without a socket learns of a message from the reply to a ping, which is short otherwise', async () => {
  const { rider, driver, ride } = await rideIn('matched');
  const ping = { fixes: [], known: { rideId: ride.id, version: ride.version } };
  expect(await driver.api.sendPing(ping)).toMatchObject({ ride: null, rideUnchanged: true });
  await say(rider, ride, 'Hello');
  const reply = await driver.api.sendPing(ping);
  expect(reply.ride).toMatchObject({ id: ride.id, messageRevision: 1 });
  expect(reply.rideUnchanged).toBeUndefined();
});

test('nothing can be sent before the match, or empty, too long, or too often', async () => {
  const { server, rider, driver, ride } = await rideIn('requested');
  await expect(say(rider, ride, 'Anyone?')).rejects.toMatchObject(refused('wrong_ride_state'));
  await expect(say(driver, ride, 'Only offered')).rejects.toMatchObject(refused('not_found'));
  await acceptNext(driver);
  for (const [text, problem] of [
    [undefined, 'required'],
    [' \u200B\n', 'required'],
    ['x'.repeat(limits.messageLength + 1), 'too_long'],
  ])
    await expect(say(rider, ride, text)).rejects.toMatchObject({ fields: [{ field: 'text', problem }] });

  const burst = await Promise.allSettled(
    Array.from({ length: 15 }, (_, index) => say(rider, ride, `No. ${index}`)),
  );
  expect(burst.flatMap((sent) => sent.reason?.code ?? [])).toEqual(Array(5).fill('too_many_requests'));
  await say(driver, ride, 'The other side has its own limit');
  await server.time.jump(60_000);
  await say(rider, ride, 'Later');
  expect(await textsOf(rider, ride)).toHaveLength(12);
});

async function withSecondDriver() {
  const { server, rider, driver: first, ride } = await rideIn('matched');
  await say(rider, ride, 'To the first');
  await say(first, ride, 'From the first');
  const second = await driverAt(server, northOfStation(300));
  await server.time.jump(1000);
  await first.api.cancelRide({ ...tapOn(ride), reason: 'other' });
  await acceptNext(second);
  await say(rider, ride, 'To the second');
  return { server, rider, first, second, ride };
}

test('each driver has a conversation of their own, and operators read both', async () => {
  const { server, rider, first, second, ride } = await withSecondDriver();
  expect(await textsOf(second, ride)).toEqual(['To the second']);
  expect(await textsOf(rider, ride)).toEqual(['To the second']);
  expect(await textsOf(first, ride)).toEqual(['To the first', 'From the first']);
  await expect(say(first, ride, 'Still here')).rejects.toMatchObject(refused('ride_ended'));
  await first.api.markMessagesSeen({ rideId: ride.id, upTo: 99 });
  const waitedOffline = {
    rideId: ride.id,
    key: randomUUID(),
    text: 'For the first',
    acceptedAt: ride.acceptedAt!,
  };
  await expect(rider.api.sendMessage(waitedOffline)).rejects.toMatchObject(refused('wrong_ride_state'));
  await server.settle();
  expect(JSON.stringify(first.events)).not.toContain('To the second');
  expect(JSON.stringify(second.events)).not.toContain('the first');

  const { messages } = await (await server.operator()).api.getRideRecord({ rideId: ride.id });
  expect(messages).toMatchObject([
    { from: 'rider', text: 'To the first', driverName: first.details.name, seenAt: null },
    { from: 'driver', text: 'From the first' },
    { from: 'rider', text: 'To the second', driverName: second.details.name, seenAt: null },
  ]);
});

test('deleting an account removes both sides of its conversations, and no other', async () => {
  const { server, rider, first, ride } = await withSecondDriver();
  await first.api.deleteAccount();
  await eventually(async () => expect(await stored(server)).toEqual([{ text: 'To the second' }]));
  await rider.api.cancelRide(tapOn(ride));
  await rider.api.deleteAccount();
  await eventually(async () => expect(await stored(server)).toEqual([]));
});

test.each(['30 days', 'the rider’s deletion'])('the note and the messages go after %s', async (cause) => {
  const { server, rider, driver, ride } = await bookWithNote('Flat 12');
  await acceptNext(driver);
  await say(rider, ride, 'Hello');
  await rider.api.cancelRide(tapOn(ride));
  const left = async () => [
    await stored(server),
    await server.ctx.db.selectFrom('rides').select('note').execute(),
  ];
  if (cause === '30 days') {
    await server.time.jump(timing.pingRetentionMs - 180_000);
    await server.advance(61_000);
    expect(await left()).toEqual([[{ text: 'Hello' }], [{ note: 'Flat 12' }]]);
    await server.advance(180_000);
  } else await rider.api.deleteAccount();
  await eventually(async () => expect(await left()).toEqual([[], [{ note: null }]]));
});
