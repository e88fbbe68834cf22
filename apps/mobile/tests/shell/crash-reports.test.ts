import * as Sentry from '@sentry/react-native';

import { reportCrash, setCrashReportUser, startCrashReports } from '@/services/crash-reports';

jest.mock('@sentry/react-native', () => jest.requireActual('@sentry/react-native'));
jest.mock('expo-constants', () => ({ expoConfig: { slug: 'bike-car-ride', version: '1.2.3' } }));

jest.useRealTimers();
afterAll(() => Sentry.getClient()?.close());

async function crashAndCollect() {
  setCrashReportUser('user-7');
  Sentry.setExtra('phone', '+493012345678');
  Sentry.addBreadcrumb({ message: 'GET /v1/city/search?query=Parkstraße' });
  reportCrash(new Error('It broke'));
  await Sentry.getClient()?.flush();
  const sent = jest.mocked(fetch).mock.calls.filter(([url]) => String(url).includes('/envelope/'));
  return sent.map(([, request]) =>
    String(request!.body)
      .split('\n')
      .map((line) => JSON.parse(line)),
  );
}

test('nothing is sent without a DSN', async () => {
  startCrashReports(undefined);
  expect(await crashAndCollect()).toEqual([]);
});

test('a report holds the error, the version and the user id only, and an unreachable Sentry throws nothing', async () => {
  // The development build would ask Metro for source maps first.
  Object.assign(global, { __DEV__: false });
  startCrashReports('http://key@127.0.0.1:9/1');
  const envelopes = await crashAndCollect();

  expect(envelopes).toHaveLength(1);
  const [, , event] = envelopes[0];
  expect(event.exception.values).toMatchObject([{ value: 'It broke' }]);
  expect(event.user).toEqual({ id: 'user-7' });
  expect(event.release).toBe('bike-car-ride@1.2.3');
  expect(Object.keys(event).sort()).toEqual([
    'debug_meta',
    'event_id',
    'exception',
    'level',
    'platform',
    'release',
    'sdk',
    'timestamp',
    'user',
  ]);
  expect(JSON.stringify(envelopes)).not.toMatch(/3012345678|Parkstraße/);
});
