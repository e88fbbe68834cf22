import { metresBetween, type LatLng } from '@ride/contract';
import type { OsmExtract } from '../osm/extract';
import { meanPoint } from '../osm/shapes';
import { categoryOf, type Category } from './categories';
import { streetAddress, type Directory, type Entry } from './directory';
import { Localities } from './localities';
import { PickupPoints } from './pickup-points';
import { groupBy } from './point-index';
import { namesOf, sitesOf, type Site } from './sites';
import { StreetFinder } from './street-finder';
import { withStreetTags } from './street-tags';
import { streetEntries } from './streets';
import { keyOf, wordsOf } from './words';

type NamedSite = Site & Category & { name: string };

/** A shop's point and its building, or the two sides of a bus stop, are one place. */
const SAME_PLACE_M = 150;
const NUMBER_FIRST_STREET = /^(rue|triq|chemin|đường) | (street|road|avenue|lane|drive)$/i;

function samePlaces(sameName: NamedSite[]): NamedSite[][] {
  const groups: NamedSite[][] = [];
  for (const site of sameName.sort((a, b) => b.fame - a.fame)) {
    const group = groups.find(([best]) => metresBetween(best, site) < SAME_PLACE_M);
    if (group) group.push(site);
    else groups.push([site]);
  }
  return groups;
}

function middleOfCity(entries: readonly Entry[], [west, south, east, north]: OsmExtract['bounds']): LatLng {
  if (entries.length === 0) return { lat: (south + north) / 2, lng: (west + east) / 2 };
  return meanPoint(entries);
}

export function buildDirectory(map: OsmExtract): Directory {
  const extract = withStreetTags(map);
  const sites = sitesOf(extract);
  const pickupPoints = new PickupPoints(sites);
  const localities = new Localities(sites);
  const streets = streetEntries(extract, sites, localities);
  const finder = new StreetFinder(streets);
  const numberFirst =
    streets.filter(({ name }) => NUMBER_FIRST_STREET.test(name)).length > streets.length / 4;

  const addressOf = (site: NamedSite, pickup?: LatLng): string => {
    if (site.kind === 'district') return localities.describe(site, { 'addr:suburb': '' });
    const street = site.tags['addr:street'] ?? finder.nearest(pickup ?? site, 120)?.street.name;
    const number = site.tags['addr:street'] && site.tags['addr:housenumber'];
    const firstLine = street && number ? streetAddress(street, number, numberFirst) : street;
    return [firstLine, localities.postal(site, site.tags)].filter(Boolean).join(', ');
  };

  const named = sites.flatMap((site): NamedSite[] => {
    const { name } = site.tags;
    const category = name ? categoryOf(site.tags) : undefined;
    return name && category ? [{ ...site, ...category, name }] : [];
  });
  const places = groupBy(named, ({ name }) => keyOf(name))
    .flatMap(samePlaces)
    .map((group): Entry => {
      const [{ name, kind, fame, lat, lng }] = group;
      const pickup = pickupPoints.of(group);
      const address = addressOf(group[0], pickup);
      return {
        name,
        kind,
        address,
        lat,
        lng,
        pickup,
        fame,
        names: namesOf(
          name,
          group.map(({ tags }) => tags),
        ),
        kindWords: wordsOf(group.map(({ words }) => words).join(' ')),
        areaWords: wordsOf(`${address} ${localities.describe({ lat, lng })}`),
      };
    });

  const entries = [...places, ...streets].map((entry) => ({
    ...entry,
    kindWords: [...new Set(entry.kindWords)],
    areaWords: [...new Set(entry.areaWords)],
  }));
  return { centre: middleOfCity(entries, extract.bounds), numberFirst, entries };
}
