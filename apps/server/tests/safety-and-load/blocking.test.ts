import { cancelCost, timing } from '@ride/contract';
import { drive, positionsAlong, refused, rideIn, tapOn } from '@ride/test-kit/ride-steps';
import { PASSWORD, signInSteps } from '@ride/test-kit/sign-in-steps';
import { eventually, startTestServer } from '@ride/test-kit/test-server';
import { describe, expect, test } from 'vitest';
import { issueTokens } from '../../src';

const tokenOf = (url) => ({ token: url.split('/').at(-1) });

describe.each(['rider', 'driver'] as const)('a %s who is blocked during a trip', (side) => {
  async function blockedOnTrip() {
    const scene = await rideIn('in_progress');
    const operator = await (await scene.server.operator()).connect();
    const record = await operator.api.setUserBlocked({ userId: scene[side].id, blocked: true });
    await scene.server.settle();
    return { ...scene, operator, record, blocked: scene[side] };
  }

  test('is tracked, can send an SOS and sees the trip to its end, and is then shut out', async () => {
    const { server, rider, driver, blocked, operator, ride, record } = await blockedOnTrip();
    expect(record).toMatchObject({ blocked: true, onTrip: true });
    const { tripUrl } = await blocked.api.raiseSos({ ...tapOn(ride), position: null });
    expect(await operator.next('report.raised')).toMatchObject({ reporterId: blocked.id });

    // As an app that was closed and opened again.
    await blocked.connect();
    await blocked.api.getAccount();
    const positions = positionsAlong(ride.planned.polyline, 60);
    await drive(server, driver, positions);
    expect(rider.received('driver.location').at(-1)).toMatchObject({ lat: positions.at(-1).lat });
    expect((await server.stranger.getSharedTrip(tokenOf(tripUrl))).location).toMatchObject({
      lat: positions.at(-1).lat,
    });

    const tap = tapOn(ride);
    await driver.api.completeTrip(tap);
    expect((await driver.api.completeTrip(tap)).status).toBe('completed');
    const { actual } = await blocked.api.getReceipt({ rideId: ride.id });
    expect(actual.distanceM / ride.planned.distanceM).toBeCloseTo(1, 1);

    await server.advance(12 * 60_000);
    await expect(blocked.api.getAccount()).rejects.toMatchObject(refused('account_blocked'));
    await eventually(() => expect(blocked.signedOut).toBe(true));
  });

  test('costs the rider nothing to leave, and the app is told so', async () => {
    const { server, rider, ride } = await blockedOnTrip();
    await server.time.jump(2 * timing.freeCancelMs);
    const shown = rider.received('ride.status').at(-1);
    expect(cancelCost(shown.acceptedAt, shown.rates.cancelFee, server.now())).toBe(0);
    expect(await rider.api.cancelRide(tapOn(ride))).toMatchObject({ status: 'cancelled', cancelCharge: 0 });
  });

  test('can do nothing else', async () => {
    const { blocked, ride } = await blockedOnTrip();
    for (const call of [
      () => blocked.api.sendMessage({ ...tapOn(ride), text: 'Hello' }),
      () => blocked.api.getCallRoute({ rideId: ride.id }),
      () => blocked.api.saveProfile({ name: 'Someone Else', phone: '+4915112345678' }),
      () => blocked.api.createQuote({ pickup: ride.pickup, dropoff: ride.dropoff }),
      () => blocked.api.deleteAccount(),
    ]) {
      await expect(call()).rejects.toMatchObject(refused('account_blocked'));
    }
  });

  test('is not signed out on the way by an Unblock', async () => {
    const { blocked, operator, ride } = await blockedOnTrip();
    await expect(operator.api.setUserBlocked({ userId: blocked.id, blocked: false })).rejects.toMatchObject(
      refused('ride_active'),
    );
    await blocked.api.raiseSos({ ...tapOn(ride), position: null });
  });
});

test('a blocked operator on a trip is no operator any more', async () => {
  const { server, rider } = await rideIn('in_progress');
  await server.ctx.db.updateTable('users').set({ isOperator: true }).where('id', '=', rider.id).execute();
  server.ctx.access.invalidate(rider.id);
  await rider.connect();
  await (await server.operator()).api.setUserBlocked({ userId: rider.id, blocked: true });
  await server.settle();
  await expect(rider.api.listUsers({})).rejects.toMatchObject(refused('account_blocked'));
  expect(server.ctx.realtime.operatorPeers()).toEqual([]);
});

describe('what opened an account before', () => {
  async function account(options = {}) {
    const server = await startTestServer(options);
    const [rider, { api }] = [await server.rider({ password: PASSWORD }), await server.operator()];
    const steps = signInSteps(server);
    const works = async (link) => {
      const token = new URL(link).searchParams.get('token');
      return (await steps.post('/auth/check-reset-link', { token })).ok;
    };
    const newLink = async () => (await api.issueResetLink({ userId: rider.id })).url;
    return { server, rider, api, steps, works, newLink };
  }

  test('is dead after Block and Unblock, but a link issued in between works', async () => {
    const { server, rider, api, steps, works, newLink } = await account();
    const { refreshToken } = await issueTokens(server.ctx, rider.id);
    const code = await steps.getCode(rider.details.email);
    const before = await newLink();
    await api.setUserBlocked({ userId: rider.id, blocked: true });
    expect(await works(before)).toBe(false);
    const between = await newLink();
    await api.setUserBlocked({ userId: rider.id, blocked: false });

    await expect(rider.api.getAccount()).rejects.toMatchObject(refused('signed_out'));
    expect((await steps.refresh(refreshToken)).ok).toBe(false);
    expect((await steps.exchange(code)).ok).toBe(false);
    expect(await works(between)).toBe(true);
  });

  test('is dead after a newer reset link, from an operator or by mail', async () => {
    const mails = [];
    const { server, rider, steps, works, newLink } = await account({
      mailer: { send: async ({ text }) => mails.push(text) },
    });
    async function mailedLink() {
      await steps.post('/auth/request-password-reset', { email: rider.details.email });
      await server.settle();
      return mails.at(-1).match(/http\S+/)[0];
    }
    let previous = await newLink();
    for (const issue of [newLink, mailedLink, mailedLink, newLink]) {
      const link = await issue();
      expect([await works(previous), await works(link)]).toEqual([false, true]);
      previous = link;
    }
  });
});
