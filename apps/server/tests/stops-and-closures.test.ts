import { decodeLine, MeasuredLine, metresBetween } from '@ride/contract';
import {
  acceptNext,
  book,
  drive,
  driverAt,
  fixAt,
  hospital,
  market,
  positionsAlong,
  refused,
  rideIn,
  startRideServer,
  station,
  tapOn,
} from '@ride/test-kit/ride-steps';
import { describe, expect, test } from 'vitest';

const inTheLake = { address: 'Tollensesee', lat: 53.505, lng: 13.21 };
const middleOf = (polyline: string) => decodeLine(polyline).at(decodeLine(polyline).length >> 1)!;
const carOption = async (rider, pickup = station) =>
  (await rider.api.createQuote({ pickup, dropoff: hospital })).options.find(
    ({ vehicleType }) => vehicleType === 'car',
  );

describe('a stop', () => {
  test('in the middle of a lake is refused, and naming the point says so first', async () => {
    const { api } = await (await startRideServer()).rider();
    expect(await api.namePoint(inTheLake)).toMatchObject({ inServiceArea: true, stopPoint: null });
    await expect(api.createQuote({ pickup: station, dropoff: inTheLake })).rejects.toMatchObject(
      refused('far_from_road'),
    );
  });

  test('after a long walk is where the quote began, and the driver is sent there', async () => {
    const server = await startRideServer();
    const [rider, driver] = [await server.rider(), await driverAt(server, market)];
    const inThePark = { address: 'Kulturpark', lat: 53.5495, lng: 13.252 };
    const [kerb] = decodeLine((await carOption(rider, inThePark)).polyline);
    expect(metresBetween(kerb, inThePark)).toBeGreaterThan(75);

    const { pickup } = await book(server, rider, { pickup: inThePark });
    expect(pickup.address).toBe('Kulturpark');
    expect(metresBetween(pickup, kerb)).toBeLessThan(1);
    await acceptNext(driver);
    await server.settle();
    expect(
      metresBetween(decodeLine(driver.received('ride.route').at(-1).polyline).at(-1), kerb),
    ).toBeLessThan(2);
  });
});

describe('a closed street', () => {
  async function scene() {
    const server = await startRideServer();
    const [rider, operator] = [await server.rider(), await server.operator()];
    const open = await carOption(rider);
    return {
      server,
      rider,
      operator,
      open,
      closure: { closureId: 'works', points: [middleOf(open.polyline)] },
    };
  }

  test('changes the next quote, until it is reopened, and both are logged', async () => {
    const { rider, operator, open, closure } = await scene();
    const closed = await operator.api.closeStreet(closure);
    expect(closed).toMatchObject(await operator.api.findStretch(closure));
    expect((await operator.api.listClosures()).closures).toEqual([closed]);
    const detour = await carOption(rider);
    expect(detour.polyline).not.toBe(open.polyline);
    expect(detour.distanceM).not.toBe(open.distanceM);

    await operator.api.reopenStreet(closure);
    expect((await carOption(rider)).polyline).toBe(open.polyline);
    const { items } = await operator.api.listActions({});
    expect(items.map(({ action }) => action).slice(0, 2)).toEqual(['street.reopened', 'street.closed']);
  });

  test('outlasts a restart, and opens by itself when its time is up', async () => {
    const { server, rider, operator, open, closure } = await scene();
    await operator.api.closeStreet({ ...closure, endsAt: server.ctx.clock.now() + 600_000 });
    server.ctx.city.setClosures([]);
    await server.restart();
    expect((await carOption(rider)).polyline).not.toBe(open.polyline);
    await server.time.jump(600_000);
    expect((await carOption(rider)).polyline).toBe(open.polyline);
    expect((await operator.api.listClosures()).closures).toEqual([]);
  });

  test('sends a driver who is under way round it', async () => {
    const { server, rider, operator } = await scene();
    const driver = await driverAt(server, hospital);
    await book(server, rider);
    await acceptNext(driver);
    await server.settle();
    const route = () => driver.received('ride.route').at(-1).polyline;
    const closed = await operator.api.closeStreet({ closureId: 'fire', points: [middleOf(route())] });
    const blocked = MeasuredLine.fromPolyline(closed.polyline).pointAt(closed.lengthM / 2);
    const passesAtM = () => MeasuredLine.fromPolyline(route()).locate(blocked).offM;
    expect(passesAtM()).toBeLessThan(1);

    await server.time.advance(3000);
    await driver.api.sendPing({ fixes: [fixAt(hospital)] });
    await server.settle();
    expect(passesAtM()).toBeGreaterThan(3);
  });

  test('is no pickup for a rider whose driver gave up there', async () => {
    const { server, driver, ride, current } = await rideIn('in_progress');
    const driven = positionsAlong(ride.planned.polyline, 60).slice(0, 25);
    await drive(server, driver, driven);
    const { api } = await server.operator();
    await api.closeStreet({ closureId: 'crash', points: [driven[24]] });
    await driver.api.cancelRide({ ...tapOn(ride), reason: 'vehicle_problem' });
    const { pickup, planned } = await current();
    expect(metresBetween(pickup, driven[24])).toBeGreaterThan(5);
    expect(metresBetween(pickup, decodeLine(planned.polyline)[0])).toBeLessThan(2);
  });

  test('needs a street, and an end that is still to come', async () => {
    const { server, operator, closure } = await scene();
    const close = (changes) => expect(operator.api.closeStreet({ ...closure, ...changes })).rejects;
    await close({ points: [inTheLake] }).toMatchObject(refused('no_street_there'));
    await close({ points: [{ lat: 0, lng: 0 }] }).toMatchObject(refused('outside_city'));
    await close({ endsAt: server.ctx.clock.now() }).toMatchObject(refused('invalid_input'));
    expect((await operator.api.listClosures()).closures).toEqual([]);
  });
});
