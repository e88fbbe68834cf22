import { expect, onTestFinished, test } from 'vitest';
import { type Context, loadConfig, startServer } from '../../src';
import {
  acceptNext,
  book,
  driverAt,
  fixAt,
  positionsAlong,
  startRideServer,
  station,
  tapOn,
} from '../support/ride-steps';
import { checkedApi } from '../support/test-person';

/** Passes what one server publishes to the other, later and as JSON, as a network would. */
function linkBuses(contexts: Context[]) {
  const local = contexts.map(({ bus }) => bus.publish);
  contexts.forEach((ctx, i) => {
    ctx.bus.publish = (topic, message) => {
      local[i](topic, message);
      const sent = JSON.stringify(message);
      ctx.clock.spawn(() => Promise.resolve().then(() => local[1 - i](topic, JSON.parse(sent))));
    };
  });
}

// Two servers share a database only on PostgreSQL.
test.runIf(process.env.TEST_DATABASE_URL)(
  'one server tracks and bills a driver whose pings go to another',
  async () => {
    const server = await startRideServer();
    const { config, city } = server.ctx;
    const settings = { dataDir: config.dataDir, databaseUrl: config.databaseUrl, port: 0, rateLimits: false };
    const other = await startServer(loadConfig({ ...settings, logLevel: 'error' }), {
      city,
      time: server.time,
    });
    onTestFinished(() => other.close());
    linkBuses([server.ctx, other.ctx]);

    const [driver, rider] = [await driverAt(server, station), await server.rider()];
    const { id: rideId, planned } = await book(server, rider);
    const ride = await acceptNext(driver);
    await driver.api.markArrived(tapOn(ride));
    await driver.api.startTrip({ ...tapOn(ride), pin: (await rider.api.getRide({ rideId })).pin! });

    const elsewhere = checkedApi(other.url, driver.token);
    const positions = positionsAlong(planned.polyline, 60);
    for (const position of positions) {
      await server.time.jump(3000);
      await elsewhere.sendPing({ fixes: [fixAt(position)] });
    }
    const { lat, lng } = positions.at(-2)!;
    expect((await rider.api.getSnapshot()).location).toMatchObject({ lat, lng });

    await driver.api.completeTrip(tapOn(ride));
    expect(await server.ctx.db.selectFrom('location_pings').select('id').execute()).toHaveLength(
      positions.length,
    );
    const { actual } = await rider.api.getReceipt({ rideId });
    expect(Math.abs(actual!.distanceM / planned.distanceM - 1)).toBeLessThan(0.01);
  },
);
