import { limits } from '@ride/contract';
import {
  bookingFor,
  hospital,
  market,
  refused,
  startRideServer,
  station,
  tapOn,
} from '@ride/test-kit/ride-steps';
import { expect, test } from 'vitest';

const rank = {
  placeId: 'rank',
  name: 'Station, north door',
  otherNames: ['Neubrandenburg', 'Nordausgang'],
  lat: 53.5625,
  lng: 13.2605,
};

test("an operator's place comes first by any name, names its pin, and can be changed and deleted", async () => {
  const server = await startRideServer();
  const [operator, rider] = [await server.operator(), await server.rider()];
  const first = async (query) => (await rider.api.searchPlaces({ query })).places[0];
  const onMap = await first('Bahnhof');

  await operator.api.saveOperatorPlace(rank);
  await operator.api.saveOperatorPlace(rank);
  const found = { name: rank.name, kind: 'station', lat: rank.lat, lng: rank.lng };
  for (const query of ['Bahnhof', 'nordausg', 'station north'])
    expect(await first(query), query).toMatchObject(found);
  expect((await rider.api.namePoint(rank)).place).toMatchObject(found);

  await operator.api.saveOperatorPlace({ ...rank, name: 'Taxi rank' });
  expect((await operator.api.listOperatorPlaces()).places).toMatchObject([{ id: 'rank', name: 'Taxi rank' }]);
  expect((await first('Bahnhof')).name).toBe('Taxi rank');

  await operator.api.deleteOperatorPlace({ placeId: 'rank' });
  expect(await first('Bahnhof')).toEqual(onMap);
  expect((await operator.api.listActions()).items[0]).toMatchObject({
    action: 'place.deleted',
    note: 'Taxi rank',
  });
});

test("an operator's place outside the city or in the lake is refused", async () => {
  const { api } = await (await startRideServer()).operator();
  await expect(api.saveOperatorPlace({ ...rank, lat: 13.26, lng: 53.56 })).rejects.toMatchObject(
    refused('outside_city'),
  );
  await expect(api.saveOperatorPlace({ ...rank, lat: 53.512, lng: 13.215 })).rejects.toMatchObject(
    refused('far_from_road'),
  );
  expect((await api.listOperatorPlaces()).places).toEqual([]);
});

test('a long link finds its point, and a shortened one says what to paste', async () => {
  const { api } = await (await startRideServer()).rider();
  const query = 'https://maps.google.com/?q=53.5536,13.2946&g='.padEnd(limits.queryLength, 'x');
  expect(await api.searchPlaces({ query })).toEqual({
    places: [expect.objectContaining({ lat: 53.5536, lng: 13.2946 })],
  });
  expect(await api.searchPlaces({ query: 'https://maps.app.goo.gl/AbC' })).toMatchObject({
    places: [],
    hint: { code: 'short_link' },
  });
  expect((await api.searchPlaces({ query: '東'.repeat(limits.queryLength) })).places).toEqual([]);
});

test('a removed recent place and a deleted saved one stay away until the next ride there', async () => {
  const server = await startRideServer();
  const [rider, other] = [await server.rider(), await server.rider()];
  async function rideTo(dropoff, person = rider) {
    const quote = await person.api.createQuote({ pickup: station, dropoff });
    const ride = await person.api.bookRide({ ...(await bookingFor(person)), quoteId: quote.id });
    await person.api.cancelRide({ ...tapOn(ride), reason: 'other' });
    await server.advance(1000);
  }
  const recent = async ({ api } = rider) => (await api.listPlaces()).recent.map(({ address }) => address);
  const { id: placeId } = await rider.api.addPlace({ ...hospital, label: 'Work' });
  for (const dropoff of [market, hospital, market]) await rideTo(dropoff);
  await rideTo(market, other);
  expect(await recent()).toEqual([market.address, hospital.address]);

  await rider.api.removeRecentPlace({ address: market.address });
  await rider.api.removeRecentPlace({ address: market.address });
  expect(await recent()).toEqual([hospital.address]);
  expect(await recent(other)).toEqual([market.address]);
  await rider.api.deletePlace({ placeId });
  expect(await recent()).toEqual([]);

  await rideTo(market);
  expect(await recent()).toEqual([market.address]);
  await rider.api.deleteAccount();
  expect(await server.ctx.db.selectFrom('hidden_dropoffs').selectAll().execute()).toEqual([]);
});
