import { execFile } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { prepareBundledCity } from '@ride/city';
import { createApi, signInWithPassword } from '@ride/client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { version } from '../../../package.json';
import { scratchFolder } from '@ride/test-kit/scratch-folder';
import { PASSWORD } from '@ride/test-kit/sign-in-steps';

const MAIN = path.join(import.meta.dirname, '../src/cli/main.ts');

function launch(...args: string[]) {
  const child = execFile(process.execPath, ['--import', 'tsx', MAIN, ...args], {
    env: { PATH: process.env.PATH },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const run = { child, output: '', exitCode: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout!, child.stderr!]) stream.on('data', (text) => (run.output += text));
  return run;
}

test('--version prints the package’s version', async () => {
  const run = launch('--version');
  expect([await run.exitCode, run.output]).toEqual([0, `${version}\n`]);
}, 60_000);

test('an operator is added and a backup is made while serving, and SIGTERM ends the server cleanly', async () => {
  const folder = scratchFolder();
  const data = ['--data', path.join(folder, 'data')];
  const serve = launch('serve', '--port', '0', '--city', await prepareBundledCity(), ...data);
  const baseUrl = await vi.waitFor(() => /"listening":"(.+?)"/.exec(serve.output)![1], { timeout: 90_000 });
  const email = 'boss@example.org';
  const squatter = { baseUrl, email, password: 'someone else’s' };
  const earlier = await signInWithPassword({ ...squatter, signUp: true });

  const add = launch('operator', 'add', 'Boss@example.org', ...data);
  expect([await add.exitCode, add.output]).toEqual([0, expect.stringContaining(data[1])]);
  await expect(signInWithPassword(squatter)).rejects.toMatchObject({ code: 'INVALID_EMAIL_OR_PASSWORD' });
  await expect(createApi({ baseUrl, ...earlier }).listUsers()).rejects.toMatchObject({ code: 'signed_out' });
  await fetch(`${baseUrl}/auth/reset-password`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ token: /token=(\S+)/.exec(add.output)![1], newPassword: PASSWORD }),
  });
  const { credentials } = await signInWithPassword({ baseUrl, email, password: PASSWORD });
  expect((await createApi({ baseUrl, credentials }).listUsers()).items).toMatchObject([
    { email, roles: ['rider', 'admin'] },
  ]);
  expect((await createApi({ baseUrl, credentials }).listActions({})).items).toMatchObject([
    { action: 'operator.added', operatorEmail: email },
  ]);

  const file = path.join(folder, 'backup.sqlite');
  expect(await launch('backup', file, ...data).exitCode).toBe(0);
  const tooEarly = launch('restore', file, ...data);
  expect([await tooEarly.exitCode, tooEarly.output]).toEqual([
    1,
    expect.stringMatching(/^error: A server is already running/),
  ]);

  serve.child.kill('SIGTERM');
  expect(await serve.exitCode).toBe(0);
}, 240_000);
