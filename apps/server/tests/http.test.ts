import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { requestRates, serverLimits } from '../src/http/server-limits';
import { builtPages } from '@ride/test-kit/built-pages';
import { eventually, startTestServer, TestServer } from '@ride/test-kit/test-server';

const pages = builtPages();
let server: TestServer;
const get = (url: string, headers = {}) => fetch(server.url + url, { headers, redirect: 'manual' });

beforeAll(async () => {
  server = await TestServer.start({ config: pages.config });
});
afterAll(async () => {
  await server.close();
  pages.remove();
});

describe('API', () => {
  test.each([
    ['broken JSON', '{"name":', 400, 'body'],
    ['no object', '[1]', 400, 'body'],
    ['a missing field', '{"name":"Mia"}', 400, 'phone'],
    ['a wrong type', '{"name":{},"phone":"+4915123456789"}', 400, 'name'],
    ['a body past the limit', JSON.stringify({ name: 'x'.repeat(serverLimits.bodyBytes) }), 413, undefined],
  ])('%s is refused in the contract’s shape', async (_kind, body, status, field) => {
    const headers = { 'content-type': 'application/json' };
    const response = await (await server.rider()).fetch('/v1/me/profile', { method: 'PUT', headers, body });
    const refusal = await response.json();
    expect([response.status, refusal.fields?.[0].field]).toEqual([status, field]);
    expect(refusal.message).toMatch(/\w/);
  });

  test('strangers, unknown paths and broken addresses get refusals', async () => {
    expect(await (await get('/v1/me', { authorization: 'Bearer made-up' })).json()).toMatchObject({
      code: 'signed_out',
    });
    expect(await (await get('/v1/nothing')).json()).toMatchObject({ code: 'not_found' });
    expect(await (await get('/v1/demo')).json()).toMatchObject({ code: 'not_found' });
    expect(await (await get('/v1/shared-trips/%zz')).json()).toMatchObject({ code: 'invalid_input' });
  });

  test('an unexpected error is logged without the request’s data, and the client learns nothing of it', async () => {
    const lines: string[] = [];
    const failure = Object.assign(new Error('Broken inside'), { detail: '+4915123456789' });
    const failing = await startTestServer({
      extraFeatures: [{ routes: { searchPlaces: () => Promise.reject(failure) } }],
      logTo: { write: (line) => lines.push(line) },
    });
    const refusal = await (
      await failing.rider()
    ).api
      .searchPlaces({ query: 'clinic' })
      .catch((error) => error);
    expect([refusal.code, refusal.message.includes('Broken')]).toEqual(['server_error', false]);
    expect(lines.join()).toContain('Broken inside');
    expect(lines.join()).not.toMatch(/clinic|4915123456789/);
  });

  test('one user’s rate limit leaves their neighbour alone', async () => {
    const limited = await startTestServer({ config: { rateLimits: true } });
    const [eager, neighbour] = [await limited.rider(), await limited.rider()];
    const apply = (person: typeof eager) => person.fetch('/v1/driver/application', { method: 'PUT' });
    for (let count = 0; count < requestRates.byRoute.applyToDrive!; count++)
      expect((await apply(eager)).status).toBe(400);
    const refused = await apply(eager);
    expect([refused.status, refused.headers.has('retry-after')]).toEqual([429, true]);
    expect((await apply(neighbour)).status).toBe(400);
  });

  test('the OpenAPI document splits path, query and body', async () => {
    const { paths } = await (await get('/v1/openapi.json')).json();
    const rename = paths['/v1/me/places/{placeId}'].patch;
    expect(rename.parameters).toMatchObject([{ name: 'placeId', in: 'path', required: true }]);
    expect(rename.requestBody.content['application/json'].schema.required).toEqual(['label']);
    expect(paths['/v1/city/search'].get.parameters).toContainEqual(
      expect.objectContaining({ name: 'query', in: 'query' }),
    );
  });

  test('health is public, and metrics need their token', async () => {
    expect(await (await get('/health')).json()).toEqual({ status: 'ok', problems: [] });
    expect((await get('/metrics')).status).toBe(404);
    const metricsToken = 'a-long-enough-token';
    const watched = await startTestServer({ config: { metricsToken } });
    expect((await fetch(`${watched.url}/metrics`)).status).toBe(403);
    const metrics = await fetch(`${watched.url}/metrics`, {
      headers: { authorization: `Bearer ${metricsToken}` },
    });
    expect(await metrics.text()).toContain('ride_refusals_total{code="forbidden"} 1');
  });

  test('no other origin may read the API, unless it is named for development', async () => {
    const devOrigin = 'http://localhost:8081';
    expect((await get('/v1/city', { origin: devOrigin })).headers.has('access-control-allow-origin')).toBe(
      false,
    );
    const open = await startTestServer({ config: { devOrigin } });
    const response = await fetch(`${open.url}/v1/city`, { headers: { origin: devOrigin } });
    expect(response.headers.get('access-control-allow-origin')).toBe(devOrigin);
  });
});

describe('sockets', () => {
  test('a malformed ping is refused by its field, a flood is refused, and the socket lives on', async () => {
    const limited = await startTestServer({ config: { rateLimits: true } });
    const { link } = await (await limited.driver()).connect();
    await expect(link!.ping({ fixes: 5 } as never)).rejects.toMatchObject({ fields: [{ field: 'fixes' }] });
    const flood = Array.from({ length: serverLimits.socketPingsPerMinute }, () => link!.ping({ fixes: [] }));
    await expect(Promise.all(flood)).rejects.toMatchObject({ code: 'too_many_requests' });
    await limited.advance(60_000);
    expect(await link!.ping({ fixes: [] })).toEqual({ online: false });
  });

  test('a frame past the limit closes the socket, and the client comes back', async () => {
    const { link } = await (await server.driver()).connect();
    await expect(link!.ping({ fixes: 'x'.repeat(serverLimits.frameBytes) } as never)).rejects.toThrow(
      'cannot be reached',
    );
    await eventually(() => expect(link!.connected).toBe(true));
  });
});

describe('city', () => {
  test('it is described, searched and named', async () => {
    const { api } = await server.rider();
    const city = await server.stranger.getCity();
    expect(city).toMatchObject({
      name: 'Neubrandenburg',
      currency: 'EUR',
      demo: false,
      cardsAccepted: false,
    });
    expect((await api.searchPlaces({ query: 'turmstr', ...city.centre })).places[0].name).toContain(
      'Turmstraße',
    );
    expect((await api.searchPlaces({ query: ' ' })).places).toEqual([]);
    expect((await api.namePoint(city.centre)).inServiceArea).toBe(true);
    expect((await api.namePoint({ lat: 0, lng: 0 })).inServiceArea).toBe(false);
  });

  test('tiles are compressed and cached, and empty beyond the map', async () => {
    const centre = '/v1/tiles/14/8795/5294.pbf';
    const tile = await get(centre);
    expect(Object.fromEntries(tile.headers)).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': expect.stringContaining('public'),
    });
    const plain = await get(centre, { 'accept-encoding': 'identity' });
    expect(Buffer.from(await plain.arrayBuffer()).equals(Buffer.from(await tile.arrayBuffer()))).toBe(true);
    expect((await get(centre, { 'if-none-match': tile.headers.get('etag') })).status).toBe(304);
    expect((await get('/v1/tiles/14/0/0.pbf')).status).toBe(204);
    expect((await get('/v1/tiles/14/x/0.pbf')).status).toBe(400);
  });
});

describe('pages', () => {
  test.each(['/', '/console', '/console/drivers/1', '/sign-in', '/reset-password', '/trip/abc'])(
    '%s has a strict policy',
    async (page) => {
      const response = await get(page);
      expect(await response.text()).toBe('the console');
      expect(response.headers.get('cache-control')).toBe('no-cache');
      expect(response.headers.get('content-security-policy')).toMatch(
        /default-src 'self'.*frame-ancestors 'none'/,
      );
      expect(response.headers.get('content-security-policy')).not.toContain('unsafe');
    },
  );

  test('the app answers its own paths, and hashed files are precompressed and kept', async () => {
    expect((await get('/app?code=1')).headers.get('location')).toBe('/app/?code=1');
    expect(await (await get('/app/trips/1')).text()).toBe('the app');
    const script = await get('/app/_expo/static/js/entry-1a2b.js', { 'accept-encoding': 'br' });
    expect([await script.text(), script.headers.get('cache-control')]).toEqual([
      'squeezed',
      expect.stringContaining('immutable'),
    ]);
    expect(await (await get('/assets/index-1a2b.css')).text()).toBe('styles');
  });

  test('a missing file is not cached, and nothing outside the built folders is served', async () => {
    const missing = await get('/assets/gone.js');
    expect([missing.status, missing.headers.get('cache-control')]).toEqual([404, 'no-store']);
    for (const file of [
      '/app/..%2fprivate.txt',
      '/..%2fprivate.txt',
      '/app/%00.js',
      `/${'a'.repeat(300)}.js`,
    ]) {
      expect(Math.floor((await get(file)).status / 100), file).toBe(4);
    }
  });
});
