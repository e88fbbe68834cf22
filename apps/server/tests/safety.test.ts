import { limits } from '@ride/contract';
import { describe, expect, test } from 'vitest';
import { loadConfig } from '../src';
import { cash, fixAt, MINUTE, pickup, refusal, startMoneyScene, tapOn } from '@ride/test-kit/money';

const tokenOf = (url: string | null) => ({ token: url!.split('/trip/')[1] });

describe('a trip link', () => {
  test('follows a re-match, shows no PIN or phone, and no position after the end', async () => {
    const scene = await startMoneyScene();
    const { server, rider, driver } = scene;
    const second = await server.driver();
    const ride = await scene.match(cash);
    const link = tokenOf((await rider.api.shareTrip({ rideId: ride.id })).url);
    const look = async () => {
      const trip = await server.stranger.getSharedTrip(link);
      const { pin } = await rider.api.getRide({ rideId: ride.id });
      for (const secret of [
        `"${pin}"`,
        ride.id,
        ...[rider, driver, second].map(({ details }) => details.phone.slice(3)),
      ]) {
        expect(JSON.stringify(trip)).not.toContain(secret);
      }
      return trip;
    };

    await driver.api.sendPing({ fixes: [fixAt(pickup)] });
    expect(await look()).toMatchObject({
      status: 'matched',
      driver: { name: driver.details.name },
      pickup,
      location: { lat: pickup.lat },
    });
    await driver.api.cancelRide({ ...tapOn(ride), reason: 'other' });
    expect(await look()).toMatchObject({ status: 'requested', driver: null, location: null, route: null });
    await scene.accept(second);
    expect(await look()).toMatchObject({ status: 'matched', driver: { name: second.details.name } });

    await rider.api.cancelRide(tapOn(ride));
    await second.api.sendPing({ fixes: [fixAt(pickup)] });
    expect(await look()).toMatchObject({
      status: 'cancelled',
      pickup: null,
      dropoff: null,
      route: null,
      location: null,
    });
    await expect(rider.api.shareTrip({ rideId: ride.id })).rejects.toEqual(refusal('ride_ended'));
    expect(server.logs.join()).not.toContain(link.token);
    await scene.skip(25 * 60 * MINUTE);
    await expect(server.stranger.getSharedTrip(link)).rejects.toEqual(refusal('not_found'));
  });

  test('stays the same until it is revoked, and never comes back', async () => {
    const scene = await startMoneyScene();
    const { rider, driver, server } = scene;
    const { id: rideId } = await scene.match(cash);
    const [{ url }, again] = await Promise.all([1, 2].map(() => rider.api.shareTrip({ rideId })));
    expect(again.url).toBe(url);
    expect(tokenOf(url).token).toHaveLength(32);
    expect((await rider.api.getRide({ rideId })).shared).toBe(true);
    await expect((await server.rider()).api.shareTrip({ rideId })).rejects.toEqual(refusal('not_found'));
    await driver.api.stopSharing({ rideId });
    expect((await server.stranger.getSharedTrip(tokenOf(url))).status).toBe('matched');

    await rider.api.stopSharing({ rideId });
    expect((await rider.api.getRide({ rideId })).shared).toBe(false);
    expect((await rider.api.shareTrip({ rideId })).url).not.toBe(url);
    await expect(server.stranger.getSharedTrip(tokenOf(url))).rejects.toEqual(refusal('not_found'));
  });

  test('can be revoked after the ride, without troubling the driver', async () => {
    const scene = await startMoneyScene();
    const ride = await scene.start(cash);
    const { url } = await scene.rider.api.shareTrip({ rideId: ride.id });
    await scene.complete(ride);
    await scene.driver.connect();
    await scene.rider.api.stopSharing({ rideId: ride.id });
    await scene.server.settle();

    await expect(scene.server.stranger.getSharedTrip(tokenOf(url))).rejects.toEqual(refusal('not_found'));
    expect(scene.driver.received('ride.status')).toEqual([]);
  });

  test("of a driver's ends when they leave the ride", async () => {
    const scene = await startMoneyScene();
    const ride = await scene.match(cash);
    const { url } = await scene.driver.api.shareTrip({ rideId: ride.id });
    await scene.driver.api.cancelRide({ ...tapOn(ride), reason: 'unsafe' });

    await expect(scene.server.stranger.getSharedTrip(tokenOf(url))).rejects.toEqual(refusal('not_found'));
    expect((await scene.driver.api.raiseSos({ ...tapOn(ride), position: null })).tripUrl).toBeNull();
  });
});

describe('reports', () => {
  test('an SOS reaches operators at once and only once, and the other side never', async () => {
    const scene = await startMoneyScene();
    const { rider, driver, operator, server } = scene;
    const ride = await scene.start(cash);
    await driver.api.sendPing({ fixes: [fixAt(pickup)] });
    await Promise.all([operator.connect(), driver.connect()]);
    const sos = { ...tapOn(ride), position: null };
    const [first, repeat] = await Promise.all([rider.api.raiseSos(sos), rider.api.raiseSos(sos)]);
    await server.settle();

    expect(repeat).toEqual(first);
    expect(operator.received('report.raised')).toMatchObject([
      {
        id: first.reportId,
        category: 'sos',
        reporterPhone: rider.details.phone,
        position: { lat: pickup.lat, lng: pickup.lng },
      },
    ]);
    expect(driver.received('report.raised')).toEqual([]);
    expect(driver.received('ride.status').some(({ shared }) => shared)).toBe(false);
    expect((await server.stranger.getSharedTrip(tokenOf(first.tripUrl))).status).toBe('in_progress');
  });

  test('are listed SOS first, then newest first, and can be closed and reopened', async () => {
    const scene = await startMoneyScene();
    const { rider, operator } = scene;
    const { reportId } = await scene.driver.api.raiseSos({
      ...tapOn(await scene.ride(cash)),
      position: { lat: 1, lng: 2 },
    });
    const newer = [];
    for (let count = 0; count < limits.pageSize; count++) {
      await scene.skip(1);
      newer.unshift(
        (await rider.api.sendReport({ category: 'other', text: 'Hello', key: `report-${count}` })).reportId,
      );
    }
    const first = await operator.api.listReports({ status: 'open' });
    const second = await operator.api.listReports({ status: 'open', cursor: first.nextCursor! });
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([reportId, ...newer]);

    await operator.api.setReportStatus({ reportId, status: 'closed' });
    expect((await operator.api.listReports({ status: 'closed' })).items).toMatchObject([
      { position: { lat: 1, lng: 2 } },
    ]);
    await operator.api.setReportStatus({ reportId, status: 'open' });
    expect((await operator.api.listActions({})).items.slice(0, 2)).toMatchObject([
      { action: 'report.reopened' },
      { action: 'report.closed' },
    ]);
    await expect(operator.api.setReportStatus({ reportId: 'none', status: 'open' })).rejects.toEqual(
      refusal('not_found'),
    );
  });

  test("a wrong driver opens one, and a stranger can't report on the ride", async () => {
    const scene = await startMoneyScene();
    const ride = await scene.match(cash);
    await scene.rider.api.cancelRide({ ...tapOn(ride), reason: 'driver_mismatch' });
    const { api } = await scene.server.rider();

    await expect(api.sendReport({ ...tapOn(ride), category: 'other', text: 'x' })).rejects.toEqual(
      refusal('not_found'),
    );
    await expect(api.raiseSos({ ...tapOn(ride), position: null })).rejects.toEqual(refusal('not_found'));
    expect((await scene.operator.api.listReports({ status: 'open' })).items).toMatchObject([
      { category: 'driver_mismatch', rideId: ride.id },
    ]);
  });

  test("a deleted user's words stay only while the report is open", async () => {
    const { rider, operator } = await startMoneyScene();
    const send = (key: string) => rider.api.sendReport({ category: 'other', text: 'Something private', key });
    const [closed, open] = [await send('first-key'), await send('second-key')];
    await operator.api.setReportStatus({ ...closed, status: 'closed' });
    await rider.api.deleteAccount();

    expect((await operator.api.listReports({ status: 'closed' })).items).toMatchObject([{ text: '' }]);
    expect((await operator.api.listReports({ status: 'open' })).items).toMatchObject([
      { text: 'Something private', reporterName: null, reporterPhone: null },
    ]);
    expect((await operator.api.setReportStatus({ ...open, status: 'closed' })).text).toBe('');
  });
});

describe('a masked call', () => {
  const callHookToken = 'a-token-that-is-long-enough-for-the-hook';
  const callNumbers = '+49 30 12345678, +49 30 87654321';

  test('is unavailable unless the operator has set it up', async () => {
    const scene = await startMoneyScene();
    const { id: rideId } = await scene.match(cash);
    await expect(scene.rider.api.getCallRoute({ rideId })).rejects.toMatchObject({
      message: 'Call unavailable',
    });
    expect(() => loadConfig({ callNumbers })).toThrow('CALL_HOOK_TOKEN');
    expect(() => loadConfig({ callNumbers: '12345', callHookToken })).toThrow('CALL_NUMBERS');
  });

  test('connects the two sides of a ride, for as long as they are on it', async () => {
    const scene = await startMoneyScene({ config: { callNumbers, callHookToken } });
    const { rider, driver, operator, server } = scene;
    const ride = await scene.match(cash);
    const { number } = await rider.api.getCallRoute({ rideId: ride.id });
    const ask = async (from: string, token = callHookToken) => {
      const headers = { authorization: `Bearer ${token}` };
      const body = new URLSearchParams({ from, to: number });
      return (await fetch(`${server.url}/hooks/calls`, { method: 'POST', headers, body })).json();
    };

    expect(['+493012345678', '+493087654321']).toContain(number);
    expect(await driver.api.getCallRoute({ rideId: ride.id })).toEqual({ number });
    expect(await ask(rider.details.phone)).toEqual({ connectTo: driver.details.phone, callerId: number });
    expect(await ask(driver.details.phone.replace('+49', '0'))).toMatchObject({
      connectTo: rider.details.phone,
    });
    expect(await ask(rider.details.phone, rider.token)).toEqual(refusal('forbidden'));
    for (const from of [operator.details.phone, 'anonymous'])
      expect(await ask(from)).toEqual(refusal('call_unavailable'));

    await driver.api.cancelRide({ ...tapOn(ride), reason: 'other' });
    for (const { api, details } of [rider, driver]) {
      expect(await ask(details.phone)).toEqual(refusal('call_unavailable'));
      await expect(api.getCallRoute({ rideId: ride.id })).rejects.toEqual(refusal('call_unavailable'));
    }
  });
});
