import { spawnSync } from 'node:child_process';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { databaseFile } from '../src/config/data-folder';
import { postgresUrl } from '@ride/test-kit/test-database';
import { startTestServer } from '@ride/test-kit/test-server';

/** In another process: closing a database's file here would drop the server's locks on it. */
const folderHolds = (folder: string, text: string) => spawnSync('grep', ['-rqi', text, folder]).status === 0;

test.skipIf(postgresUrl)('a deleted person is in none of the files of a running server', async () => {
  const server = await startTestServer();
  const { api } = await server.rider({ name: 'Zelda Quarz', email: 'quarz@example.net' });
  expect(folderHolds(server.dataDir, 'quarz')).toBe(true);
  await api.deleteAccount();
  expect(folderHolds(server.dataDir, 'quarz')).toBe(false);
});

test.skipIf(postgresUrl)('a deletion does not wait for a backup that is reading', async () => {
  const server = await startTestServer();
  const { api } = await server.rider();
  const backup = new Sqlite(databaseFile(server.dataDir), { readonly: true });
  onTestFinished(() => void backup.close());
  backup.exec('begin; select count(*) from users');

  const startedAt = performance.now();
  await api.deleteAccount();
  expect(performance.now() - startedAt).toBeLessThan(Number(backup.pragma('busy_timeout', { simple: true })));
});
