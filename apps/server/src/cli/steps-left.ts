import { existsSync } from 'node:fs';
import { databasePlace } from '../config/config';
import type { Context } from '../context';

/** What a new service's operator has yet to do. */
export async function stepsLeft({
  db,
  config,
  city,
  rideOptions,
  service,
  site,
}: Context): Promise<string[]> {
  const operator = await db
    .selectFrom('users')
    .select('id')
    .where('isOperator', '=', true)
    .limit(1)
    .executeTakeFirst();
  const unbuilt = [config.appDir, config.consoleDir].filter((folder) => !existsSync(folder));
  const effect = service.startingFaresApply(city.info.currency)
    ? 'riders pay the starting figures'
    : 'those rides can’t be booked';
  return [
    unbuilt.length > 0 &&
      `There are no pages in ${unbuilt.join(' or ')}. In a checkout, run "npm run build".`,
    !operator &&
      `There is no operator ${databasePlace(config)} yet. Run "bike-car-ride operator add EMAIL" with the same --data or DATABASE_URL.`,
    !rideOptions.areFaresConfirmed &&
      `The fares in ${city.info.currency} are not confirmed, so ${effect}. Set them at ${site.origin}/console/fares`,
  ].filter((step) => typeof step === 'string');
}
