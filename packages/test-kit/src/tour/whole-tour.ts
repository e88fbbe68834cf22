import { fileRoutes, routes, serverEventSchemas } from '@ride/contract';
import { tourAccounts } from './accounts';
import { type SeededHistory, tourLists } from './lists';
import { tourMap } from './map';
import { tourRides } from './rides';
import { tourSignIn } from './sign-in';
import type { Tour } from './tour';

/** The rest are pages and built files. */
const INTERFACE = /^(?!HEAD|OPTIONS)\w+ \/(v1|auth|hooks|health|metrics)\b/;

/** Every route and socket event at least once. */
export async function tourEverything(tour: Tour, archive: SeededHistory): Promise<void> {
  const { operator } = archive;
  const link = await operator.connect();
  try {
    await tourSignIn(tour);
    await tourAccounts(tour, operator);
    await tourMap(tour, operator);
    await tourRides(tour, operator);
    await tourLists(tour, archive);
    await tour.fetch('GET /v1/openapi.json', '/v1/openapi.json');
  } finally {
    link.close();
  }
}

/** What the contract names, or the server serves, and no label covers. */
export async function leftOut(tour: Tour, labels: Iterable<string>): Promise<string[]> {
  const contract = Object.entries({ ...routes, ...fileRoutes });
  const named = new Set(contract.map(([, { method, path }]) => `${method} ${path}`));
  const unnamed = (await tour.server.listEndpoints()).filter(
    (each) => INTERFACE.test(each) && !named.has(each),
  );
  const events = [...Object.keys(serverEventSchemas), 'ping'].map((name) => `event ${name}`);
  const covered = new Set(Array.from(labels, (label) => label.split(': ')[0]));
  return [...contract.map(([name]) => name), ...unnamed, ...events].filter((each) => !covered.has(each));
}
