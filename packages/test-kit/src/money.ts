import { randomUUID } from 'node:crypto';
import type { FareTable, PaymentChoice, Ride } from '@ride/contract';
import { expect } from 'vitest';
import { createLocalGateway, type GatewayAnswer, type PaymentGateway, withLocalGateway } from '@ride/server';
import { findMoneyFaults } from './money-audit';
import { fixAt, tapOn } from './ride-steps';
import { startTestServer, type TestOptions } from './test-server';

export { addCard, submitCard } from './cards';
export { fixAt, tapOn };

export const MINUTE = 60_000;
export const pickup = { address: 'Marktplatz', lat: 53.5572, lng: 13.2612 };
export const dropoff = { address: 'Juri-Gagarin-Ring', lat: 53.5587, lng: 13.2997 };
export const cash: PaymentChoice = { method: 'cash' };

export const refusal = (code: string) => expect.objectContaining({ code });

type Fault = (call: () => Promise<GatewayAnswer>) => Promise<unknown>;
export type MoneyCall = 'authorise' | 'capture' | 'void' | 'charge' | 'refund';

export const faults = {
  down: () => Promise.reject(new Error('Connection refused')),
  answerLost: (call) => call().then(() => Promise.reject(new Error('Timed out'))),
  unknownCode: async () => ({ status: 'code_4711', ref: 'x' }),
  declines: async () => ({ status: 'declined', reason: 'do_not_honour' }),
} satisfies Record<string, Fault>;

/** The local gateway, with whatever `broken` holds at the time in the way of each kind of call. */
function breakable(gateway: PaymentGateway, broken: Partial<Record<MoneyCall, Fault>>): PaymentGateway {
  const answered = new Set<string>();
  const calls = (['authorise', 'capture', 'void', 'charge', 'refund'] as const).map((kind) => [
    kind,
    (request: { key: string }) => {
      const call = () => (answered.add(request.key), gateway[kind](request as never));
      // No gateway may decline what it has already carried out.
      const fault = broken[kind] === faults.declines && answered.has(request.key) ? undefined : broken[kind];
      return fault ? fault(call) : call();
    },
  ]);
  return { ...gateway, ...Object.fromEntries(calls) };
}

/** A rider, a car driver and an operator. A ride costs a flat 1000, at 20% commission, until `setFares`. */
export async function startMoneyScene(options: TestOptions = {}) {
  const broken: Partial<Record<MoneyCall, Fault>> = {};
  const server = await startTestServer(
    withLocalGateway({
      ...options,
      services: { gateway: (ctx) => breakable(createLocalGateway(ctx), broken) },
    }),
  );
  const [rider, driver, operator] = [await server.rider(), await server.driver(), await server.operator()];

  const scene = {
    server,
    rider,
    driver,
    operator,
    broken,

    async setFares(change: Partial<FareTable> = {}) {
      const table = {
        base: 1000,
        perKm: 0,
        perMin: 0,
        minimum: 0,
        cancelFee: 300,
        surgeCap: 1,
        commissionBp: 2000,
      };
      await operator.api.saveFareTable({ vehicleType: 'car', ...table, ...change });
    },

    async book(payment: PaymentChoice, key: string = randomUUID()) {
      const quote = await rider.api.createQuote({ pickup, dropoff });
      const ride = await rider.api.bookRide({ quoteId: quote.id, vehicleType: 'car', payment, key });
      await server.settle();
      return ride;
    },

    async accept(by = driver) {
      await by.api.goOnline({ fix: fixAt(pickup) });
      await server.settle();
      if (!(await by.api.getSnapshot()).offer) await server.advance(2000);
      const ride = await by.api.acceptOffer({ offerId: (await by.api.getSnapshot()).offer!.id });
      await by.api.goOffline();
      return ride;
    },

    async match(payment: PaymentChoice) {
      await scene.book(payment);
      return scene.accept();
    },

    async start(payment: PaymentChoice) {
      const ride = await scene.match(payment);
      await driver.api.markArrived(tapOn(ride));
      const { pin } = await rider.api.getRide({ rideId: ride.id });
      return driver.api.startTrip({ ...tapOn(ride), pin: pin! });
    },

    async complete(ride: Ride) {
      await driver.api.sendPing({ fixes: [fixAt(dropoff)] });
      const completed = await driver.api.completeTrip({ ...tapOn(ride), confirmed: true });
      await server.settle();
      return completed;
    },

    async ride(payment: PaymentChoice, { takesMs = 0 } = {}) {
      const ride = await scene.start(payment);
      await scene.skip(takesMs);
      return scene.complete(ride);
    },

    async cancelLate(payment: PaymentChoice, { afterMs = 3 * MINUTE } = {}) {
      const ride = await scene.match(payment);
      await scene.skip(afterMs);
      await driver.api.sendPing({ fixes: [fixAt(pickup)] });
      const cancelled = await rider.api.cancelRide(tapOn(ride));
      await server.settle();
      return cancelled;
    },

    /** Whatever falls due meanwhile runs once, at the end. */
    async skip(ms: number) {
      await server.settle();
      await server.time.jump(ms);
      await server.settle();
    },

    paymentOf: async (ride: Ride) => (await rider.api.getReceipt({ rideId: ride.id })).payment,
    recordOf: (ride: Ride) => operator.api.getRideRecord({ rideId: ride.id }),
    balanceDue: async () => (await rider.api.getWallet()).balanceDue,
    driverBalance: async () => (await driver.api.getEarnings({})).balance,

    /** What the gateway itself approved, such as `capture 1000`, sorted. */
    async atGateway() {
      const calls = server.ctx.db
        .selectFrom('local_gateway_calls')
        .selectAll()
        .where('declinedFor', 'is', null);
      return (await calls.execute()).map(({ kind, amount }) => (amount ? `${kind} ${amount}` : kind)).sort();
    },

    async expectSoundBooks({ settled = true } = {}) {
      await server.settle();
      expect(await findMoneyFaults(server.ctx.db, { settled })).toEqual([]);
    },
  };
  await scene.setFares();
  return scene;
}

export type MoneyScene = Awaited<ReturnType<typeof startMoneyScene>>;
