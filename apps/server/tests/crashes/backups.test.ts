import { execFile } from 'node:child_process';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createApi } from '@ride/client';
import Sqlite from 'better-sqlite3';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import {
  bundleProgram,
  removeServerBundle,
  seedPopulation,
  startCrowd,
  startServerProcess,
} from '@ride/test-kit/load';
import { databaseFile } from '../../src/config/data-folder';
import { backUp, restore } from '../../src/database/backups';
import { assertNotDemoFolder, claimDemoFolder } from '../../src/config/demo-folder';
import { readFixture } from '../fixtures/read-fixture';
import { draftApplication } from '@ride/test-kit/applications';
import { findMoneyFaults } from '@ride/test-kit/money-audit';
import { scratchFolder } from '@ride/test-kit/scratch-folder';
import { PASSWORD, signInSteps } from '@ride/test-kit/sign-in-steps';
import { postgresUrl } from '@ride/test-kit/test-database';
import { startTestServer } from '@ride/test-kit/test-server';
import { findDamage, inDatabase, inspectFolder } from './inspect-folder';
import { moreWrites } from './kill-run';
import { findLostWrites } from './lost-writes';

const AUTH_SECRET = 'a secret that the operator keeps elsewhere';
const newFile = () => path.join(scratchFolder(), 'backup.sqlite');
const secretIn = (dataDir: string) => readFileSync(path.join(dataDir, 'secret'), 'utf8');
const contentsOf = (folder: string) =>
  Object.fromEntries(
    readdirSync(folder).map((name) => [name, readFileSync(path.join(folder, name), 'base64')]),
  );
const usersIn = async (dataDir: string) =>
  (await inDatabase(dataDir, (db) => db.selectFrom('users').select('id').execute())).length;

async function folderWith(users: number, dataDir = scratchFolder()) {
  await seedPopulation({ dataDir, riders: users - 1, drivers: 0 });
  return dataDir;
}

function backupOf(dataDir: string) {
  const file = newFile();
  backUp(dataDir, file);
  return file;
}

describe.skipIf(postgresUrl)('the commands', { timeout: 300_000 }, () => {
  let cli: Awaited<ReturnType<typeof bundleProgram>>;
  beforeAll(async () => {
    cli = await bundleProgram(path.join(import.meta.dirname, '../../src/cli/main.ts'));
    return cli.remove;
  });
  afterAll(removeServerBundle);

  function run(args: string[], env = {}, before = '') {
    const command = ['-c', `${before} exec "$@"`, 'sh', process.execPath, cli.file, ...args];
    return new Promise<[number, string]>((resolve) => {
      execFile('/bin/sh', command, { env }, (error, out, err) =>
        resolve([Number(error?.code ?? 0), out + err]),
      );
    });
  }

  test('a backup made under load is whole, and serves from a new folder', async () => {
    const [dataDir, file, elsewhere] = [
      scratchFolder(),
      newFile(),
      path.join(scratchFolder(), 'new', 'data'),
    ];
    const people = await seedPopulation({ dataDir, riders: 6, drivers: 10 });
    const server = await startServerProcess({ dataDir });
    const crowd = startCrowd({ urls: [server.url], people, variety: true });
    onTestFinished(async () => void (await Promise.all([crowd.abandon(), server.kill()])));
    await moreWrites(crowd, 100);
    const before = [...crowd.acknowledged];
    expect(await run(['backup', file, '--data', dataDir])).toEqual([
      0,
      expect.stringContaining('keep it private'),
    ]);
    await crowd.finish();
    await server.stop();
    expect(Object.keys(crowd.refusals).join()).not.toContain('unavailable');
    expect(await inspectFolder(dataDir, people, crowd)).toEqual([]);

    expect(await run(['restore', file, '--data', elsewhere])).toEqual([0, `Restored ${file}.\n`]);
    await inDatabase(elsewhere, async (db) => {
      expect(await findDamage(db)).toEqual([]);
      expect(await findLostWrites(db, before)).toEqual([]);
      expect(await findMoneyFaults(db, { settled: false })).toEqual([]);
    });
    const { url: baseUrl } = await startTestServer({ config: { dataDir: elsewhere }, startAt: Date.now() });
    const { userId, reply } = before.find((call) => call.name === 'bookRide')!;
    const { token } = people.riders.find(({ id }) => id === userId)!;
    const rider = createApi({
      baseUrl,
      credentials: { accessToken: () => token, refresh: async () => null },
    });
    expect(await rider.getRide({ rideId: reply.id })).toMatchObject({ estimate: reply.estimate });
  });

  test('with no room, neither command leaves a part of a file or touches the data', async () => {
    const dataDir = await folderWith(2);
    const [good, file] = [backupOf(dataDir), newFile()];
    const before = contentsOf(dataDir);
    for (const args of [
      ['backup', file],
      ['restore', good],
    ]) {
      const result = await run([...args, '--data', dataDir], {}, 'ulimit -f 100;');
      expect(result).toEqual([1, expect.stringMatching(/^error: Can't copy .* Nothing was changed\.\n$/)]);
    }
    expect(readdirSync(path.dirname(file))).toEqual([]);
    expect(contentsOf(dataDir)).toEqual({ ...before, lock: '' });
  });

  test('AUTH_SECRET stays out of a backup, and a restore says when the secret needs care', async () => {
    const [dataDir, file, target] = [await folderWith(1), newFile(), scratchFolder()];
    expect(await run(['backup', file, '--data', dataDir], { AUTH_SECRET })).toEqual([
      0,
      expect.stringContaining('AUTH_SECRET is not in it'),
    ]);
    for (const secret of [AUTH_SECRET, secretIn(dataDir)])
      expect(readFileSync(file).includes(secret)).toBe(false);
    expect(await run(['restore', readFixture('0.1.0').backup, '--data', target])).toEqual([
      0,
      expect.stringContaining(`holds no secret. Before you start, see that ${path.join(target, 'secret')}`),
    ]);
    expect(await run(['restore', backupOf(dataDir), '--data', target], { AUTH_SECRET })).toEqual([
      0,
      expect.stringContaining('AUTH_SECRET differs'),
    ]);
  });

  test.each(['backup', 'restore'])('with DATABASE_URL, %s points to pg_dump', async (command) => {
    const dataDir = scratchFolder();
    const result = await run([command, newFile(), '--data', dataDir], {
      DATABASE_URL: 'postgres://127.0.0.1/none',
    });
    expect([...result, readdirSync(dataDir)]).toEqual([1, expect.stringContaining('use pg_dump'), []]);
  });
});

describe.skipIf(postgresUrl)('a restore', () => {
  test('into an empty folder keeps the console signed in and remembers a suspended licence', async () => {
    const first = await startTestServer();
    const [operator, driver] = [await first.operator({ password: PASSWORD }), await first.driver()];
    const cookie = await signInSteps(first).consoleCookie(operator.details.email);
    const { licenceNo } = (await driver.api.getDriverProfile()).profile!;
    await operator.api.suspendDriver({ userId: driver.id, reason: 'Unsafe' });
    await driver.api.deleteAccount();
    const returning = await first.rider();

    const [file, dataDir] = [backupOf(first.dataDir), scratchFolder()];
    expect(restore(dataDir, file).kept).toBeUndefined();
    for (const each of [file, databaseFile(dataDir), path.join(dataDir, 'secret')])
      expect(statSync(each).mode & 0o077, each).toBe(0);
    expect(readFileSync(databaseFile(dataDir)).includes(first.ctx.secret)).toBe(false);

    const second = await startTestServer({ config: { dataDir } });
    const applicant = await second.signInAgain(returning, returning.token);
    await applicant.api.applyToDrive(await draftApplication(applicant, { licenceNo }));
    const record = await fetch(`${second.url}/v1/operator/drivers/${applicant.id}`, { headers: { cookie } });
    expect(await record.json()).toMatchObject({ licenceWasSuspended: true });
  });

  test('can be undone, with the secret and with what a killed server left in its log', async () => {
    const running = await startTestServer();
    await Promise.all([running.rider(), running.rider()]);
    const dataDir = scratchFolder();
    for (const name of ['service.sqlite', 'service.sqlite-wal', 'secret'])
      writeFileSync(path.join(dataDir, name), readFileSync(path.join(running.dataDir, name)));
    const other = await folderWith(1);

    const { kept } = restore(dataDir, backupOf(other));
    expect([await usersIn(dataDir), secretIn(dataDir)]).toEqual([1, secretIn(other)]);
    restore(dataDir, kept!);
    expect([await usersIn(dataDir), secretIn(dataDir)]).toEqual([2, running.ctx.secret]);
  });

  test('of a backup with no secret leaves the one in the folder', async () => {
    const dataDir = await folderWith(1);
    const secret = secretIn(dataDir);
    restore(dataDir, readFixture('0.1.0').backup);
    expect([await usersIn(dataDir), secretIn(dataDir)]).toEqual([8, secret]);
  });

  test("never turns a demo's data into a service's, nor the other way round", async () => {
    const [demo, target] = [scratchFolder(), scratchFolder()];
    claimDemoFolder(demo);
    restore(target, backupOf(await folderWith(1, demo)));
    expect(() => assertNotDemoFolder(target)).toThrow("a demo's data");
    restore(target, backupOf(await folderWith(1)));
    expect(() => claimDemoFolder(target)).toThrow("a real service's data");
  });

  test('refuses a damaged, foreign or newer file, and changes nothing', async () => {
    const dataDir = await folderWith(2);
    const good = backupOf(dataDir);
    expect(() => backUp(dataDir, good)).toThrow('already exists');
    expect(() => backUp(scratchFolder(), newFile())).toThrow('There is no database');
    const fileOf = (bytes: Buffer | string, statement = '') => {
      const file = newFile();
      writeFileSync(file, bytes);
      if (statement) new Sqlite(file).exec(statement).close();
      return file;
    };
    const bytes = readFileSync(good);
    // Changed in one place, an address no longer agrees with its index.
    const flipped = Buffer.from(bytes);
    flipped.write('X', bytes.indexOf('rider0@example.org'));
    const files = [
      ['no such file', newFile()],
      ['not a database', fileOf('A letter that is long enough to have a header. '.repeat(9))],
      ['no database of this service', fileOf('')],
      ['no database of this service', fileOf('', 'create table kysely_migration (name text)')],
      ['malformed', fileOf(bytes.subarray(0, bytes.length / 2))],
      ['damaged', fileOf(flipped)],
      ['newer release', fileOf(bytes, "insert into kysely_migration values ('999-later', '')")],
    ];
    const before = contentsOf(dataDir);
    for (const [reason, file] of files)
      expect(() => restore(dataDir, file)).toThrow(new RegExp(`${reason}.*Nothing was changed`));
    expect(contentsOf(dataDir)).toEqual({ ...before, lock: '' });
  });
});
