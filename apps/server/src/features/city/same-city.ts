import { metresBetween } from '@ride/contract';
import { databasePlace } from '../../config/config';
import { SetupError } from '../../config/setup-error';
import type { CityDeps } from './deps';

/** A newer map of the same city may be cut smaller, and leave the latest pickup out. */
const SAME_CITY_M = 50_000;

/** Balances and the ledger name no currency, so in another city they would be read as that city's money. */
export async function assertSameCity({ db, city, config }: CityDeps): Promise<void> {
  const latest = await db
    .selectFrom('rides')
    .select(['currency', 'pickupLat as lat', 'pickupLng as lng'])
    .orderBy('requestedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!latest) return;
  const { name, currency, centre } = city.info;
  const rides = `The database ${databasePlace(config)} holds rides`;
  if (!city.contains(latest) && metresBetween(latest, centre) > SAME_CITY_M) {
    throw new SetupError(
      `${rides} of another city than ${name}. Name their city with --city or CITY_DIR, or give ${name} a database of its own.`,
    );
  }
  if (latest.currency !== currency) {
    throw new SetupError(
      `${rides} in ${latest.currency}, and ${name} is set to ${currency}. Set it back in the city's settings.json, or begin a new database.`,
    );
  }
}
