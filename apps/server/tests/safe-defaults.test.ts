import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { loadConfig } from '../src';
import { readOrMakeSecret } from '../src/config/data-folder';
import { warningsAbout } from '../src/config/warnings';
import { startTestServer } from '@ride/test-kit/test-server';

function newFolder() {
  const parent = mkdtempSync(path.join(tmpdir(), 'ride-secret-'));
  onTestFinished(() => rmSync(parent, { recursive: true }));
  return path.join(parent, 'data');
}

test('each data folder is private and gets a secret of its own', () => {
  const [one, other] = [newFolder(), newFolder()];
  expect(readOrMakeSecret(one)).not.toBe(readOrMakeSecret(other));
  expect(statSync(one).mode & 0o077).toBe(0);
});

test('an emptied secret is refused, since anyone could sign with it', () => {
  const folder = newFolder();
  readOrMakeSecret(folder);
  writeFileSync(path.join(folder, 'secret'), '\n');
  expect(() => readOrMakeSecret(folder)).toThrow('cut short');
});

test('a new service has no account at all', async () => {
  const { db } = (await startTestServer()).ctx;
  expect(await db.selectFrom('auth_users').select('email').execute()).toEqual([]);
});

test.each(['0.0.0.0/0', 'loopback, ::/0'])('TRUSTED_PROXIES=%s is refused', (list) => {
  expect(() => loadConfig({}, { TRUSTED_PROXIES: list })).toThrow(
    'TRUSTED_PROXIES: must not trust every address',
  );
});

test.each([
  [{}, []],
  [{ HOST: '0.0.0.0', PUBLIC_URL: 'https://rides.example.org', TRUSTED_PROXIES: '10.0.0.0/8' }, []],
  [{ HOST: '0.0.0.0' }, ['unencrypted', 'only on this machine']],
  [{ HOST: '0.0.0.0', PUBLIC_URL: 'http://192.168.1.5:4000' }, ['unencrypted']],
  [{ PUBLIC_URL: 'https://rides.example.org' }, ['TRUSTED_PROXIES']],
  [{ RATE_LIMITS: 'off', DEV_ORIGIN: 'http://localhost:8081' }, ['RATE_LIMITS', 'DEV_ORIGIN']],
])('%o is warned about for %o', (environment, topics) => {
  expect(warningsAbout(loadConfig({}, environment))).toEqual(
    topics.map((topic) => expect.stringContaining(topic)),
  );
});
