import { metresBetween, withinBounds } from '@ride/contract';
import type { FakeHandlers } from './fake-state';

export const fakeCity: FakeHandlers<'getCity' | 'searchPlaces' | 'namePoint'> = {
  getCity: (state) => state.city,
  searchPlaces: (state, { query }) => ({
    places: state.places.filter(
      ({ name, address }) => query && `${name} ${address}`.toLowerCase().includes(query.toLowerCase()),
    ),
  }),
  namePoint(state, point) {
    const [nearest] = [...state.places].sort((a, b) => metresBetween(a, point) - metresBetween(b, point));
    return { place: { ...nearest, ...point }, inServiceArea: withinBounds(point, state.city.bounds) };
  },
};
