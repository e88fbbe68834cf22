import { limits, Refusal } from '@ride/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { draftApplication, dumpDatabase } from '@ride/test-kit/applications';
import { PASSWORD, signInSteps } from '@ride/test-kit/sign-in-steps';
import { eventually, startTestServer, TestServer } from '@ride/test-kit/test-server';

let server: TestServer;
beforeAll(async () => {
  server = await TestServer.start();
});
afterAll(() => server.close());

const gym = { label: 'Gym', address: 'Turmstraße 12', lat: 53.5571, lng: 13.2642 };

test.each([
  ['+49 030 12345678', '+493012345678'],
  ['+39 06 1234 5678', '+390612345678'],
  ['\u202A+49 151 23456789\u202C', '+4915123456789'],
  ['(0151) 234-56789', '+4915123456789'],
])('the phone number %j is stored as %s', async (typed, phone) => {
  const { api } = await server.rider({ profile: false });
  await api.saveProfile({ name: '  Mia   Berg ', phone: typed, emergencyContact: typed });
  expect(await api.getAccount()).toMatchObject({ name: 'Mia Berg', phone, emergencyContact: phone });
});

test('a number that is no phone number is refused by its field, and the profile stays', async () => {
  const { api, details } = await server.rider();
  await expect(api.saveProfile({ name: 'Mia', phone: '12345' })).rejects.toMatchObject({
    status: 400,
    fields: [{ field: 'phone', problem: 'phone_invalid' }],
  });
  expect(await api.getAccount()).toMatchObject(details);
});

test('a profile save can’t set roles, and the mode is remembered', async () => {
  const { api, details } = await server.rider();
  await api.saveProfile({ ...details, roles: ['admin'], isOperator: true } as never);
  await api.setMode({ mode: 'driver' });
  expect(await api.getAccount()).toMatchObject({ roles: ['rider'], activeMode: 'driver' });
  await expect(api.listUsers()).rejects.toMatchObject({ code: 'forbidden' });
});

test('AC12 a saved place is added, renamed and deleted, by its owner alone', async () => {
  const [{ api }, other] = [await server.rider(), await server.rider()];
  const { id: placeId } = await api.addPlace(gym);
  expect((await api.addPlace(gym)).id).toBe(placeId);
  await api.renamePlace({ placeId, label: 'Pool' });

  await expect(other.api.renamePlace({ placeId, label: 'Mine' })).rejects.toMatchObject({
    code: 'not_found',
  });
  await other.api.deletePlace({ placeId });
  expect((await api.listPlaces()).saved).toEqual([{ ...gym, id: placeId, label: 'Pool' }]);

  await api.deletePlace({ placeId });
  expect((await api.listPlaces()).saved).toEqual([]);
});

test('the limit on saved places holds under parallel requests', async () => {
  const { api } = await server.rider();
  const labels = Array.from({ length: limits.savedPlaces + 3 }, (_, index) => `Place ${index}`);
  const results = await Promise.allSettled(labels.map((label) => api.addPlace({ ...gym, label })));
  expect(results.filter(({ status }) => status === 'rejected')).toHaveLength(3);
  expect((await api.listPlaces()).saved).toHaveLength(limits.savedPlaces);
});

test('an operator finds a user by name, address, phone or id, and wildcards are plain text', async () => {
  const { api } = await server.operator();
  const user = await server.rider({
    name: 'Jürgen Ölmann',
    email: 'j.oel@example.net',
    phone: '+4917612345678',
  });
  const find = async (query: string) => (await api.listUsers({ query })).items.map(({ id }) => id);
  for (const query of ['ÖLMANN', 'olmann jurgen', 'J.Oel@example.net', 'j.oel@', '0176 12345678', user.id]) {
    expect(await find(query), query).toEqual([user.id]);
  }
  expect(await find('%')).toEqual([]);
  expect(await find("j_rgen'")).toEqual([]);
});

test('the list of users pages through everyone once', async () => {
  const { api } = await server.operator();
  for (let count = 0; count < limits.pageSize + 2; count++) await server.rider({ name: 'Paged Person' });
  const first = await api.listUsers({ query: 'paged' });
  const second = await api.listUsers({ query: 'paged', cursor: first.nextCursor! });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(limits.pageSize + 2);
  expect(second.nextCursor).toBeNull();
  await expect(api.listUsers({ cursor: 'nonsense' })).rejects.toMatchObject({
    fields: [{ field: 'cursor' }],
  });
});

test('blocking acts at once on requests, sockets and sign-in, is logged, and can be undone', async () => {
  const operator = await server.operator();
  const rider = await (await server.rider({ password: PASSWORD })).connect();
  await operator.api.setUserBlocked({ userId: rider.id, blocked: true });

  await expect(rider.api.getAccount()).rejects.toMatchObject({ code: 'account_blocked' });
  await eventually(() => expect(rider.signedOut).toBe(true));
  const signIn = await signInSteps(server).submit('sign-in', rider.details.email);
  expect(await signIn.json()).toMatchObject({ code: 'ACCOUNT_BLOCKED' });

  await operator.api.setUserBlocked({ userId: rider.id, blocked: false });
  await expect(rider.api.getAccount()).rejects.toMatchObject({ code: 'signed_out' });
  expect((await signInSteps(server).submit('sign-in', rider.details.email)).status).toBe(200);
  expect((await operator.api.listActions()).items.slice(0, 2)).toMatchObject([
    { action: 'user.unblocked', targetId: rider.id, operatorEmail: operator.details.email },
    { action: 'user.blocked' },
  ]);
  await expect(operator.api.setUserBlocked({ userId: operator.id, blocked: true })).rejects.toMatchObject({
    status: 403,
  });
});

test('a deletion leaves nothing personal in the database, and frees the address', async () => {
  const own = await startTestServer();
  const details = { name: 'Zelda Quarz', email: 'zelda@example.net', phone: '+4917698765432' };
  const [operator, person] = [await own.operator(), await own.rider({ ...details, password: PASSWORD })];
  const steps = signInSteps(own);
  await steps.exchange(await steps.getCode(details.email));
  await person.api.saveProfile({ ...details, emergencyContact: '+4917611122233' });
  await person.api.addPlace(gym);
  const application = await draftApplication(person);
  await person.api.applyToDrive(application);
  await operator.api.rejectDriver({ userId: person.id, reason: 'The licence does not say Zelda' });
  await person.connect();
  const traces = /zelda|quarz|98765432|11122233|turmstra|nb xy|nbxy|b072rre/;
  expect(await dumpDatabase(own)).toMatch(traces);

  await person.api.deleteAccount();

  expect(await dumpDatabase(own)).not.toMatch(traces);
  expect(await own.ctx.db.selectFrom('photos').select('id').execute()).toEqual([]);
  await expect(person.api.getAccount()).rejects.toMatchObject({ code: 'signed_out' });
  await eventually(() => expect(person.signedOut).toBe(true));
  expect((await steps.submit('sign-up', details.email)).status).toBe(200);
});

test('a deletion that one feature refuses changes nothing', async () => {
  const erase = () => Promise.reject(new Refusal('ride_active'));
  const { api, details } = await (await startTestServer({ extraFeatures: [{ erase }] })).driver();
  await expect(api.deleteAccount()).rejects.toMatchObject({ code: 'ride_active' });
  expect(await api.getAccount()).toMatchObject({ ...details, roles: ['rider', 'driver'] });
});
