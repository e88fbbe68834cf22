import {
  daysAfter,
  driverStatusSchema,
  fileRoutes,
  type RouteInput,
  type RouteName,
  type RouteReply,
} from '@ride/contract';
import { HOOK_TOKEN } from '../instrumented/instrumented-server';
import type { History } from '../instrumented/clone-history';
import { detailsOf } from '../instrumented/clone-people';
import { RideScene } from './ride-scene';
import { type Tour, TourUser } from './tour';

const DAY_MS = 86_400_000;
const HOUR_MS = 3_600_000;

/** A server with a past, and the people who have the most of it. */
export interface SeededHistory {
  history: History;
  operator: TourUser;
  heavyRider: TourUser;
  heavyDriver: TourUser;
}

/** Plays a few real rides, then has them cloned: of 21, one is cancelled and flagged, and one refunded and rated low. */
export async function seedHistory(tour: Tour, rides: number, agedPings = 0): Promise<SeededHistory> {
  const operator = await tour.user('operator');
  const completed = (method: 'cash' | 'card'): Promise<RideScene> =>
    RideScene.play(tour, async (scene) => {
      await scene.driver.api.startTrip(await scene.bookAndArrive(method));
      await scene.complete();
      return scene;
    });
  const [cash, card, refunded] = [await completed('cash'), await completed('card'), await completed('cash')];
  await operator.api.refundRide({ ...refunded.tap(), amount: 100, reason: 'A detour' });
  await refunded.rider.api.rateRide({ ...refunded.id, stars: 1, comment: 'He drove in circles' });
  const cancelled = await RideScene.play(tour, (scene) => scene.cancelOnTheWay().then(() => scene));

  const scenes = [cancelled, refunded, ...Array.from({ length: 19 }, (_, turn) => (turn % 2 ? card : cash))];
  const models = scenes.map(({ ride }) => ride.id);
  const history = await tour.server.addHistory({
    rides,
    models,
    modelDriverId: cash.driver.account.id,
    agedPings,
  });
  const heavy = async (role: 'rider' | 'driver'): Promise<TourUser> => {
    const details = detailsOf(role, 0);
    return new TourUser(tour, { ...details, token: await tour.server.tokenFor(details.id) });
  };
  return { history, operator, heavyRider: await heavy('rider'), heavyDriver: await heavy('driver') };
}

/** Somewhere else in each round, so that the pages are not always those that were just read. */
function somewhereDeep({ span: [first, last] }: History): number {
  return Math.round(first + (last - first) * (0.5 + 0.3 * Math.random()));
}

/** The first read of an old page may come from the disk. The second shows the query's own cost. */
async function readTwice<Name extends RouteName>(
  reader: TourUser,
  name: Name,
  input: RouteInput<Name>,
  variant: string,
): Promise<RouteReply<Name>> {
  await reader.call(name, input, variant);
  return reader.call(name, input, `${variant}, again`);
}

async function tourOwnLists({ history, heavyRider, heavyDriver }: SeededHistory): Promise<void> {
  const at = somewhereDeep(history);
  const cursor = `${at}:`;
  await heavyRider.call('listTrips', {}, 'rider');
  const { items } = await readTwice(heavyRider, 'listTrips', { cursor }, 'rider, deep page');
  await heavyRider.call('getReceipt', { rideId: items[0].id }, 'an old ride');
  await heavyRider.call('listPlaces', {});
  await heavyDriver.call('listTrips', {}, 'driver');
  await readTwice(heavyDriver, 'listTrips', { cursor }, 'driver, deep page');
  await heavyDriver.call('getSnapshot', {}, 'driver with a past');
  await heavyDriver.call('getEarnings', {
    date: new Date(history.span[1] - 4 * DAY_MS).toISOString().slice(0, 10),
  });
  await heavyDriver.call('listEarnings', {});
  await readTwice(heavyDriver, 'listEarnings', { cursor }, 'deep page');
  await heavyDriver.call('listStatement', {});
  await readTwice(heavyDriver, 'listStatement', { cursor: `${cursor}0_0` }, 'deep page');
}

async function tourRideLists({ history, operator, heavyRider, heavyDriver }: SeededHistory): Promise<void> {
  const cursor = `${somewhereDeep(history)}:`;
  const { items } = await readTwice(operator, 'listRides', { cursor }, 'all, deep page');
  await operator.call('getRideRecord', { rideId: items[0].id }, 'an old ride');
  await operator.call('listRides', { query: items[1].id }, 'by id');
  await operator.call('listRides', { query: '3F9A-12C4' }, 'by ride number');
  await operator.call('listRides', { query: heavyRider.account.phone }, 'by phone');
  await readTwice(operator, 'listRides', { queue: 'flagged', cursor }, 'flagged, deep page');
  for (const queue of ['all', 'active', 'flagged', 'refunds', 'ratings'] as const) {
    await operator.call('listRides', { queue }, queue);
    await operator.call('listRides', { queue, query: heavyDriver.account.email }, `${queue}, by email`);
  }
}

async function tourPeopleLists({ history, operator }: SeededHistory): Promise<void> {
  const someone = detailsOf('rider', 1 + 3 * Math.floor((Math.random() * (history.riders - 2)) / 3));
  const searches: Record<string, RouteInput<'listUsers'>> = {
    all: {},
    'deep page': { cursor: `${history.span[1] - history.riders * 30_000}:` },
    'by id': { query: someone.id },
    'by email': { query: someone.email },
    'by phone': { query: someone.phone },
    'by part of a phone': { query: someone.phone.slice(-6) },
    'by a rare name': { query: someone.name },
    'by a common name': { query: 'Anna Müller' },
    'by one letter': { query: 'm' },
    'by a name that nobody has': { query: 'Anna Quarz' },
  };
  for (const [variant, input] of Object.entries(searches)) {
    const { nextCursor } = await operator.call('listUsers', input, variant);
    if (input.query === 'm' && nextCursor) {
      await operator.call('listUsers', { ...input, cursor: nextCursor }, `${variant}, next page`);
    }
  }
  for (const status of driverStatusSchema.options) await operator.call('listDrivers', { status }, status);
  const middle = Math.floor(history.drivers / 4);
  const cursor = `${history.span[1] - middle * 60_000}:`;
  await operator.call('listDrivers', { status: 'approved', cursor }, 'deep page');
  await operator.call('listRideOutcomes', {});
  await operator.call('listBalances', {});
  await operator.call('listBalances', { cursor: `0:${detailsOf('driver', middle).id}` }, 'deep page');
}

async function tourDaysWork(tour: Tour, { history, operator, heavyDriver }: SeededHistory): Promise<void> {
  const to = new Date(history.span[1] - 3 * DAY_MS).toISOString().slice(0, 10);
  const userId = heavyDriver.account.id;
  await operator.call('getToday', {});
  await operator.call('getToday', { from: daysAfter(to, -29), to }, '30 days');
  for (const status of ['completed', 'cancelled', 'unserved', 'no_driver', 'in_progress'] as const)
    await operator.call('listRides', { status }, status);
  const { items } = await operator.call(
    'listRides',
    { status: 'completed', from: to, to },
    'completed, one day',
  );
  await operator.call('listRides', { queue: 'flagged', from: to, to }, 'flagged, one day');
  await operator.call('listRides', { query: 'c-0' }, 'by plate');
  await operator.call('listRideRatings', { rideId: items[0]?.id ?? userId });
  await operator.call('listUserRatings', { userId });
  await operator.call('listUsers', { query: 'c-0' }, 'by plate');
  await operator.call('listUsers', { query: 'Mueller' }, 'by another spelling');
  await operator.call('setLicenceExpiry', { userId, licenceExpiresOn: daysAfter(to, 20) });
  await operator.call('listDrivers', { status: 'expiring' }, 'expiring');
  await operator.call('listDrivers', { status: 'approved', query: 'c-0' }, 'by plate');
  await operator.call('listBalances', { query: heavyDriver.account.email }, 'by email');
  for (const sort of ['owes_most', 'owed_most'] as const) await operator.call('listBalances', { sort }, sort);
  await operator.call('getBalanceTotals', {});
  const workbook = `${fileRoutes.getLedgerXlsx.path}?from=${to}&to=${to}`;
  await tour.fetch('getLedgerXlsx: one day', workbook, { headers: operator.headers });
}

export async function tourLists(tour: Tour, archive: SeededHistory): Promise<void> {
  const { history, operator } = archive;
  await tourOwnLists(archive);
  await tourRideLists(archive);
  await tourPeopleLists(archive);
  await tourDaysWork(tour, archive);
  await operator.call('getOverview', {});
  for (const status of ['open', 'closed'] as const) await operator.call('listReports', { status }, status);
  await readTwice(
    operator,
    'listReports',
    { status: 'closed', cursor: `${somewhereDeep(history)}:` },
    'deep page',
  );
  await operator.call('listActions', {});
  await operator.call('listActions', { action: 'report.closed' }, 'of one kind');
  await operator.call('listActions', { operatorId: operator.account.id }, 'by one operator');
  await operator.call('listActions', { cursor: `${history.rides / 40}:` }, 'deep page');

  const day = new Date(history.span[1] - 3 * DAY_MS).toISOString().slice(0, 10);
  const ledger = `${fileRoutes.getLedgerCsv.path}?from=${day}&to=${day}`;
  await tour.fetch('getLedgerCsv: one day', ledger, { headers: operator.headers });
  await tour.fetch('GET /health', '/health');
  await tour.fetch('GET /metrics', '/metrics', { headers: { authorization: `Bearer ${HOOK_TOKEN}` } });
  await tour.time('every timer, once', () => tour.server.skip(HOUR_MS));
}
