import { searchHint } from '@ride/city';
import { fareStepOf, stopAt } from '@ride/contract';
import type { Feature } from '../../core/feature';
import type { CityDeps } from './deps';
import { assertSameCity } from './same-city';
import { mountTiles } from './tile-route';
import { cityUtcOffsets } from './utc-offsets';

export const cityFeature: Feature<CityDeps> = {
  routes: {
    getCity(ctx) {
      const { name, country, currency, timeZone, emergencyNumber, centre, bounds, credit } = ctx.city.info;
      return {
        ...{ name, country, currency, timeZone, emergencyNumber, centre, bounds, credit },
        fareStep: fareStepOf(ctx.city.info),
        service: ctx.service.contact,
        utcOffsets: cityUtcOffsets(timeZone, ctx.clock.now()),
        demo: ctx.isDemo,
        cardsAccepted: ctx.acceptsCards,
      };
    },

    searchPlaces(ctx, { query, lat, lng }) {
      const near = lat === undefined || lng === undefined ? undefined : { lat, lng };
      const places = ctx.city.search(query, { near, operatorPlaces: ctx.operatorPlaces.value });
      return { places, hint: searchHint(query, ctx.city) };
    },

    namePoint({ city, clock, operatorPlaces }, point) {
      const place = city.reverse(point, operatorPlaces.value);
      const stopPoint = city.nearestStop(stopAt(place), { at: clock.now() });
      return { place, inServiceArea: city.contains(point), stopPoint };
    },
  },

  http: mountTiles,

  async start(ctx) {
    await assertSameCity(ctx);
    const { city } = ctx;
    for (const notice of city.notices) ctx.log.warn(notice);
    // The indexes open on first use, which would otherwise hold up a rider and everyone's pings.
    city.search(city.info.name);
    city.reverse(city.info.centre);
  },
};
