import { storePhoto, withLocalGateway } from '../../src';
import { demoFeature } from '../../src/demo/demo-feature';
import { endRide } from '../../src/features/back-office/ride-actions';
import { picture } from '@ride/test-kit/applications';
import { addCard } from '@ride/test-kit/cards';
import { acceptNext, book, driverAt, fixAt, hospital, station, tapOn } from '@ride/test-kit/ride-steps';
import { PASSWORD, signInSteps } from '@ride/test-kit/sign-in-steps';
import { type TestOptions, TestServer } from '@ride/test-kit/test-server';
import { builtPages } from '@ride/test-kit/built-pages';

export const SERVICE_TOKEN = 'the-token-of-the-operators-own-systems';
export const PROXY_NUMBER = '+493012345678';

/** A server with every optional route turned on, and one operator who is signed in to the console too. */
export async function openFullServer(options: TestOptions = {}) {
  const pages = builtPages();
  const mails: string[] = [];
  const demo = demoFeature({ simulation: false, accountId: async () => (await server.rider()).id });
  const config = { metricsToken: SERVICE_TOKEN, callHookToken: SERVICE_TOKEN, callNumbers: PROXY_NUMBER };
  const server: TestServer = await TestServer.start(
    withLocalGateway({
      ...options,
      config: { ...config, ...pages.config, ...options.config },
      mailer: { send: async ({ text }) => mails.push(text) },
      extraFeatures: [demo],
    }),
  );
  const steps = signInSteps(server);
  const { email } = (await server.operator({ password: PASSWORD })).details;
  const cookie = await steps.consoleCookie(email);
  return { server, steps, mails, email, cookie, close: () => server.close().then(pages.remove) };
}
export type FullServer = Awaited<ReturnType<typeof openFullServer>>;

/** How far the rider's ride has come. `cut_short` is a cash ride that the rider cancelled, late, on the way. */
export type Stage =
  'idle' | 'offered' | 'matched' | 'arrived' | 'started' | 'completed' | 'paid_in_cash' | 'cut_short';

async function playRide({ server }: FullServer, rider, driver, stage: Stage) {
  const payment = stage === 'completed' ? await addCard(rider) : undefined;
  const ride = await book(server, rider, { payment });
  const pinOf = async () => (await rider.api.getRide({ rideId: ride.id })).pin;
  const steps = {
    offered: () => undefined,
    matched: () => acceptNext(driver),
    arrived: () => driver.api.markArrived(tapOn(ride)),
    started: async () => driver.api.startTrip({ ...tapOn(ride), pin: await pinOf() }),
  };
  for (const [reached, step] of Object.entries(steps)) {
    await step();
    if (reached === stage) return ride.id;
  }
  await server.time.jump(3 * 60_000);
  await driver.api.sendPing({ fixes: [fixAt(hospital)] });
  if (stage !== 'cut_short') await driver.api.completeTrip(tapOn(ride));
  else await rider.api.cancelRide(tapOn(ride));
  return ride.id;
}

export const newBystanders = async ({ server }: FullServer) => ({
  otherRider: await server.rider(),
  otherDriver: await server.driver(),
  operator: await server.operator(),
});

/** New people on a shared server. The rider and the driver own the ride, and the others have no part in it. */
export async function setScene(full: FullServer, stage: Stage = 'idle', bystanders = newBystanders(full)) {
  const { server } = full;
  const { otherRider, otherDriver, operator } = await bystanders;
  const rider = await server.rider();
  const driver = stage === 'idle' ? await server.driver() : await driverAt(server, station);
  const rideId = stage === 'idle' ? '' : await playRide(full, rider, driver, stage);
  await server.settle();
  return {
    ...full,
    ...{ rider, driver, otherRider, otherDriver, operator, rideId },
    ride: () => rider.api.getRide({ rideId }),
    photoOf: async ({ id }, kind) => storePhoto(server.ctx, id, kind, await picture().jpeg().toBuffer()),

    /** Leaves no ride or online driver that the next scene could be matched with. */
    async clear() {
      for (const person of [rider, driver, otherRider, otherDriver, operator]) {
        const live = server.ctx.liveRides.of(person.id);
        if (live)
          await endRide(
            server.ctx,
            { rideId: live.id, outcome: 'cancel', reason: 'The scene is over' },
            operator.id,
          );
        if (server.ctx.fleet.get(person.id)?.online) await person.api.goOffline();
        person.disconnect();
      }
      await server.settle();
    },
  };
}
export type Scene = Awaited<ReturnType<typeof setScene>>;
