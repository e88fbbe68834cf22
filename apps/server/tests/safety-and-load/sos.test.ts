import { book, refused, rideIn, station, tapOn } from '@ride/test-kit/ride-steps';
import { postgresUrl } from '@ride/test-kit/test-database';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';

async function watchedTrip() {
  const scene = await rideIn('in_progress');
  const operator = await (await scene.server.operator()).connect();
  const open = async () => (await operator.api.listReports({ status: 'open' })).items;
  const sos = (person, position = null) => person.api.raiseSos({ ...tapOn(scene.ride), position });
  return { ...scene, operator, open, sos };
}

test('600 of them from one person are one report and one alarm, beside that of the other side', async () => {
  const { server, rider, driver, operator, open, sos } = await watchedTrip();
  for (let batch = 0; batch < 30; batch++) await Promise.all(Array.from({ length: 20 }, () => sos(driver)));
  await sos(rider);
  await server.settle();
  expect((await open()).map(({ reporterId }) => reporterId).sort()).toEqual([rider.id, driver.id].sort());
  expect(operator.received('report.raised')).toHaveLength(2);
});

test('a repeat brings the position up to date and sounds again, and after closing it is a new report', async () => {
  const { server, rider, operator, ride, open, sos } = await watchedTrip();
  const { reportId } = await sos(rider);
  await server.advance(60_000);
  const position = { lat: 53.55, lng: 13.27 };
  await sos(rider, position);
  await rider.api.raiseSos({ ...tapOn(ride), position: { lat: 53.5, lng: 13.2 }, positionAgeMs: 20_000 });
  await server.settle();
  const updated = { id: reportId, position, positionAt: server.now(), repeatedAt: server.now() };
  expect(await open()).toMatchObject([updated]);
  expect(operator.received('report.raised')).toMatchObject([{ repeatedAt: null }, updated]);

  await operator.api.setReportStatus({ reportId, status: 'closed' });
  expect((await sos(rider)).reportId).not.toBe(reportId);
});

test('one on each of many rides leaves three open, and the latest ride is among them', async () => {
  const { server, open } = await watchedTrip();
  const flooder = await server.rider();
  let ride;
  for (let count = 0; count < 6; count++) {
    ride = await book(server, flooder);
    await flooder.api.raiseSos({ ...tapOn(ride), position: null });
    await flooder.api.cancelRide(tapOn(ride));
    await server.advance(1000);
  }
  expect(await open()).toMatchObject([{ rideId: ride.id }, {}, {}]);
});

test.skipIf(postgresUrl)(
  'on a full disk it reaches open consoles, and is stored once there is room',
  async () => {
    const { server, rider, operator, ride, open } = await watchedTrip();
    const stranger = await server.rider();
    const { db } = server.ctx;
    await sql`pragma max_page_count = 1`.execute(db);
    // Uses up the room that is left in the table's pages.
    const report = { category: 'other', text: 'x' } as const;
    const fill = () => stranger.api.sendReport({ ...report, key: tapOn(ride).key }).catch(() => null);
    while (await fill());

    const sos = { ...tapOn(ride), position: null };
    await expect(rider.api.raiseSos(sos)).rejects.toMatchObject(refused('unavailable'));
    await expect(stranger.api.raiseSos(sos)).rejects.toMatchObject(refused('not_found'));
    expect(await operator.next('report.raised', ({ category }) => category === 'sos')).toMatchObject({
      unsaved: true,
      rideId: ride.id,
      reporterPhone: rider.details.phone,
      position: { lat: station.lat, lng: station.lng },
    });

    await sql`pragma max_page_count = 1000000`.execute(db);
    const { reportId } = await rider.api.raiseSos(sos);
    expect((await open())[0].id).toBe(reportId);
  },
);

test('with the database out of reach it still reaches open consoles, from memory', async () => {
  const { server, rider, operator, ride, sos } = await watchedTrip();
  const stranger = await server.rider();
  await stranger.api.getAccount();
  const lost = Object.assign(new Error('No database'), { code: 'ECONNREFUSED' });
  const outage = vi.spyOn(server.ctx.db.getExecutor(), 'provideConnection').mockRejectedValue(lost);
  await expect(sos(stranger)).rejects.toMatchObject(refused('not_found'));
  await expect(sos(rider)).rejects.toMatchObject(refused('unavailable'));
  outage.mockRestore();
  await server.settle();
  expect(operator.received('report.raised')).toMatchObject([
    { unsaved: true, rideId: ride.id, reporterId: rider.id, position: { lat: station.lat } },
  ]);
});
