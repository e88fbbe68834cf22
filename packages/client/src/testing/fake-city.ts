import { type FoundPlace, type LatLng, metresBetween, withinBounds } from '@ride/contract';
import type { FakeHandlers, FakeState } from './fake-state';

export function placeAt(state: FakeState, { lat, lng }: LatLng): FoundPlace {
  const away = (place: LatLng): number => metresBetween(place, { lat, lng });
  const [nearest] = [...state.places].sort((a, b) => away(a) - away(b));
  return { ...nearest, lat, lng };
}

export const fakeCity: FakeHandlers<'getCity' | 'getServiceDetails' | 'searchPlaces' | 'namePoint'> = {
  getCity: (state) => state.city,
  getServiceDetails: (state) => ({ ...state.city.service, ...state.legalTexts }),
  searchPlaces: (state, { query }) => ({
    places: state.places.filter(
      ({ name, address }) => query && `${name} ${address}`.toLowerCase().includes(query.toLowerCase()),
    ),
  }),
  namePoint: (state, point) => ({
    place: placeAt(state, point),
    inServiceArea: withinBounds(point, state.city.bounds),
    stopPoint: withinBounds(point, state.city.bounds) ? point : null,
  }),
};
