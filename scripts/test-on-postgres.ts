import { execFileSync, execSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runCommand } from './run-command';

const outputOf = (command: string): string => execSync(command, { encoding: 'utf8' }).trim();

async function sparePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

const binaries = outputOf('pg_config --bindir');
const folder = mkdtempSync(path.join(tmpdir(), 'ride-postgres-'));
const port = await sparePort();

// PostgreSQL refuses to run as root.
const owner =
  process.getuid?.() === 0
    ? { uid: Number(outputOf('id -u postgres')), gid: Number(outputOf('id -g postgres')) }
    : null;
if (owner) chownSync(folder, owner.uid, owner.gid);

function postgres(program: string, ...args: string[]): void {
  execFileSync(path.join(binaries, program), ['-D', folder, ...args], { ...owner, cwd: folder });
}

try {
  postgres('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync');
  const settings = `-h 127.0.0.1 -p ${port} -k ${folder} -c fsync=off -c max_connections=300`;
  postgres('pg_ctl', 'start', '-l', 'server.log', '-o', settings);
  try {
    runCommand('npx vitest run apps/server', {
      env: { TEST_DATABASE_URL: `postgres://postgres@127.0.0.1:${port}/postgres` },
    });
  } finally {
    postgres('pg_ctl', 'stop', '-m', 'immediate');
  }
} finally {
  rmSync(folder, { recursive: true, force: true });
}
