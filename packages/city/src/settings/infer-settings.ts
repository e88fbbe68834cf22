import { basename } from 'node:path';
import timeZoneAt from '@photostructure/tz-lookup';
import { type LatLng, withinBounds } from '@ride/contract';
import { getCountryForTimezone } from 'countries-and-timezones';
import currencies from 'country-to-currency';
import { CityError } from '../city-error';
import type { OsmExtract, OsmNode } from '../osm/extract';
import { checkSettings, type CitySettings } from './city-settings';
import { emergencyNumberOf } from './country-facts';

const PLACE_RANKS = ['village', 'town', 'city'];
const currencyOf: Partial<Record<string, string>> = currencies;

function mainSettlement({ nodes, bounds }: OsmExtract): OsmNode | undefined {
  const rank = ({ tags }: OsmNode): number => PLACE_RANKS.indexOf(tags.place ?? '');
  const population = ({ tags }: OsmNode): number => Number(tags.population?.replace(/\D/g, '') ?? 0);
  const isCapital = ({ tags }: OsmNode): number => Number(tags.capital === 'yes');
  return nodes
    .filter((node) => rank(node) >= 0 && node.tags.name && withinBounds(node, bounds))
    .sort((a, b) => rank(b) - rank(a) || isCapital(b) - isCapital(a) || population(b) - population(a))[0];
}

/** A point on the street nearest the middle of all streets; the middle of the bounds may be in the sea. */
function middleOfStreets({ ways, position }: OsmExtract): LatLng {
  const points = ways
    .filter(({ tags }) => tags.highway !== undefined)
    .flatMap(({ nodeIds }) => nodeIds.map(position).find(Boolean) ?? []);
  const median = (key: keyof LatLng): number =>
    Float64Array.from(points, (point) => point[key]).sort()[points.length >> 1];
  const [lat, lng] = [median('lat'), median('lng')];
  const away = (point: LatLng): number => Math.hypot(point.lat - lat, point.lng - lng);
  return points.reduce((best, point) => (away(point) < away(best) ? point : best));
}

/** Addresses know better than the time zone, which is coarse near borders. */
function countryOfAddresses({ nodes, ways }: OsmExtract): string | undefined {
  const counts = new Map<string, number>();
  for (const { tags } of [...nodes, ...ways]) {
    const country = tags['addr:country'];
    if (country && Object.hasOwn(currencies, country)) counts.set(country, (counts.get(country) ?? 0) + 1);
  }
  const [commonest] = [...counts].sort((a, b) => b[1] - a[1]);
  return commonest?.[1] >= 10 ? commonest[0] : undefined;
}

/** Fills in the settings that were not chosen from what the map shows. */
export function inferSettings(
  extract: OsmExtract,
  file: string,
  chosen: Partial<CitySettings>,
): CitySettings {
  const settlement = mainSettlement(extract);
  const { lat, lng } = chosen.centre ?? settlement ?? middleOfStreets(extract);
  const localZone = timeZoneAt(lat, lng);
  const country = chosen.country ?? countryOfAddresses(extract) ?? getCountryForTimezone(localZone)?.id;
  if (!country) throw new CityError("The map doesn't show which country it is in. Name it with --country.");
  const currency = chosen.currency ?? currencyOf[country];
  if (!currency) throw new CityError(`The currency of ${country} is not known. Name it with --currency.`);
  const fileTitle = basename(file).replace(/(-latest)?(\.osm)?\.pbf$/i, '') || 'City';
  return checkSettings({
    name:
      chosen.name ?? (settlement?.tags.name ?? fileTitle[0].toUpperCase() + fileTitle.slice(1)).slice(0, 100),
    country,
    currency,
    ...(chosen.smallestCoin !== undefined && { smallestCoin: chosen.smallestCoin }),
    timeZone: chosen.timeZone ?? localZone,
    emergencyNumber: chosen.emergencyNumber ?? emergencyNumberOf(country),
    centre: { lat, lng },
    trafficFactor: chosen.trafficFactor ?? 1,
  });
}
