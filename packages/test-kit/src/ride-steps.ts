import { randomUUID } from 'node:crypto';
import {
  type LatLng,
  MeasuredLine,
  type PaymentChoice,
  type RideStatus,
  shifted,
  type Stop,
  timing,
  type VehicleType,
} from '@ride/contract';
import { withLocalGateway } from '../../../apps/server/src/with-local-gateway';
import { addCard } from './cards';
import { fixAt } from './fix-at';
import { startTestServer, type TestOptions, type TestPerson, type TestServer } from './test-server';

export { fixAt };

export const station: Stop = { address: 'Am Bahnhof 1', lat: 53.5615, lng: 13.2614 };
export const hospital: Stop = { address: 'Salvador-Allende-Straße 30', lat: 53.546629, lng: 13.296006 };
export const market: Stop = { address: 'Marktplatz 1', lat: 53.55791, lng: 13.259559 };

export const northOfStation = (metres: number) => shifted(station, metres, 0);
export const refused = (code: string) => ({ code });
export const tapOn = (ride: { id: string }) => ({ rideId: ride.id, key: randomUUID() });

export const startRideServer = (options: TestOptions = {}) => startTestServer(withLocalGateway(options));

export async function driverAt(server: TestServer, point: LatLng, vehicleType: VehicleType = 'car') {
  const driver = await (await server.driver({ vehicleType })).connect();
  await driver.api.goOnline({ fix: fixAt(point) });
  await server.settle();
  return driver;
}

export const payByCard = (rider: TestPerson): Promise<PaymentChoice> => addCard(rider);

interface BookingOptions {
  payment?: PaymentChoice;
  vehicleType?: VehicleType;
  optionId?: string;
  pickup?: Stop;
}

export async function bookingFor(rider: TestPerson, options: BookingOptions = {}) {
  const { payment = { method: 'cash' }, vehicleType = 'car', optionId, pickup = station } = options;
  const quote = await rider.api.createQuote({ pickup, dropoff: hospital });
  return { quoteId: quote.id, vehicleType, optionId, payment, key: randomUUID() };
}

export async function book(server: TestServer, rider: TestPerson, options: BookingOptions = {}) {
  const ride = await rider.api.bookRide(await bookingFor(rider, options));
  await server.settle();
  return ride;
}

export async function acceptNext(driver: TestPerson) {
  return driver.api.acceptOffer({ offerId: (await driver.next('offer')).id });
}

/** Lets time pass while parked drivers keep saying that they are there. */
export async function wait(server: TestServer, ms: number, ...drivers: TestPerson[]) {
  for (let left = ms; left > 0; left -= timing.reachableMs) {
    await server.advance(Math.min(left, timing.reachableMs));
    await Promise.all(drivers.map((driver) => driver.api.sendPing({ fixes: [] })));
  }
}

/** The positions of a steady drive along a line, one for each ping. */
export function positionsAlong(polyline: string, metresPerPing = 30) {
  const line = MeasuredLine.fromPolyline(polyline);
  const count = Math.ceil(line.lengthM / metresPerPing);
  return Array.from({ length: count }, (_, i) => line.pointAt((i + 1) * metresPerPing));
}

export async function drive(server: TestServer, driver: TestPerson, positions: LatLng[]) {
  for (const position of positions) {
    await server.time.jump(timing.tripPingMs);
    await driver.link!.ping({ fixes: [fixAt(position)] });
  }
  await server.settle();
}

export async function flagsOf(server: TestServer, ride: { id: string }) {
  const rows = await server.ctx.db
    .selectFrom('ride_flags')
    .select('flag')
    .where('rideId', '=', ride.id)
    .execute();
  return rows.map((row) => row.flag).sort();
}

/** A server with one car ride from the station to the hospital, brought as far as a status. */
export async function rideIn(status: RideStatus, { card = false, driverFrom = station as LatLng } = {}) {
  const server = await startRideServer();
  const driver = await driverAt(server, driverFrom);
  const rider = await (await server.rider()).connect();
  const { id } = await book(server, rider, { payment: card ? await payByCard(rider) : undefined });
  const current = () => rider.api.getRide({ rideId: id });
  const receipt = async () => server.settle().then(() => rider.api.getReceipt({ rideId: id }));
  const steps = [
    () => acceptNext(driver),
    () => driver.api.markArrived(tapOn({ id })),
    async () => driver.api.startTrip({ ...tapOn({ id }), pin: (await current()).pin! }),
    async () => {
      await drive(server, driver, positionsAlong((await current()).planned.polyline, 60));
      await driver.api.completeTrip(tapOn({ id }));
    },
  ];
  for (const step of steps) if ((await current()).status !== status) await step();
  await server.settle();
  return { server, driver, rider, ride: await current(), current, receipt };
}
