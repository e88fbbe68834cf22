import { metresBetween, type FoundPlace, type LatLng } from '@ride/contract';
import { nearestOf } from '../osm/shapes';
import type { Directory, Entry, House } from './directory';
import { foundEntry, foundHouse } from './found-place';
import { PointIndex } from './point-index';
import { StreetFinder } from './street-finder';

const OPERATOR_PLACE_REACH_M = 25;
const HOUSE_REACH_M = 50;
const STREET_REACH_M = 250;
const ON_STREET_M = 12;

/** A station names a pin from 70 m away, and a kiosk only when the pin is on it. */
function reachOf(place: Entry): number {
  return 8 + 60 * place.fame ** 2;
}

export class ReverseGeocoder {
  private readonly places: PointIndex<Entry>;
  private readonly houses: PointIndex<{ street: Entry; house: House }>;
  private readonly streets: StreetFinder;

  constructor(private readonly directory: Directory) {
    const { entries } = directory;
    const houses = entries.flatMap((street) => street.houses?.map((house) => ({ street, house })) ?? []);
    this.places = new PointIndex(
      entries
        .filter(({ kind }) => kind !== 'street')
        .flatMap((entry) => (entry.pickup ? [entry, { ...entry, ...entry.pickup }] : [entry])),
      (entry) => [entry],
    );
    this.houses = new PointIndex(houses, ({ house }) => [house]);
    this.streets = new StreetFinder(entries);
  }

  reverse({ lat, lng }: LatLng, operatorPlaces: readonly Entry[] = []): FoundPlace {
    const point = { lat, lng };
    const own = operatorPlaces.filter((place) => metresBetween(place, point) <= OPERATOR_PLACE_REACH_M);
    return { ...(own.length > 0 ? foundEntry(nearestOf(own, point)) : this.name(point)), ...point };
  }

  /** The street that a point is by, and its town. */
  addressAt(point: LatLng): string {
    const street = this.streets.nearest(point, STREET_REACH_M)?.street;
    return [street?.name, street?.address].filter(Boolean).join(', ');
  }

  private name(point: LatLng): Omit<FoundPlace, 'lat' | 'lng'> {
    const [landmark] = this.places
      .near(point, 100)
      .filter((place) => place.kind !== 'district' && metresBetween(place, point) <= reachOf(place))
      .sort((a, b) => metresBetween(a, point) / reachOf(a) - metresBetween(b, point) / reachOf(b));
    if (landmark) return foundEntry(landmark);

    // A pin on a road gets a house of that road, and not one round the corner.
    const road = this.streets.nearest(point, STREET_REACH_M);
    const door = this.houses
      .near(point, HOUSE_REACH_M)
      .find(
        ({ street, house }) =>
          !road || street === road.street || road.offM > Math.min(ON_STREET_M, metresBetween(house, point)),
      );
    if (door) return foundHouse(door.street, door.house, this.directory.numberFirst);
    if (road) return foundEntry(road.street);

    // Far from any street, the coordinates are all that tells a driver where to go.
    const coordinates = `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`;
    const area = this.places.near(point, 3000, 200).find(({ kind }) => kind === 'district');
    return { name: area?.name ?? coordinates, address: area ? coordinates : '', kind: 'place' };
  }
}
