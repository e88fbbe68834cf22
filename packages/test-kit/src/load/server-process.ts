import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { mkdir, mkdtemp } from 'node:fs/promises';
import path from 'node:path';
import { prepareBundledCity } from '@ride/city';
import { bundleServer } from '../../../../scripts/bundle-server';
import type { Usage } from './report-usage';

const BUNDLES_DIR = path.resolve(import.meta.dirname, '../../../../.cache/load');
const KEPT_OUTPUT = 20_000;
const USAGE_WAIT_MS = 30_000;

export interface ProcessOptions {
  dataDir: string;
  databaseUrl?: string;
  /** A spare one by default. Give the former one to restart in place. */
  port?: number;
  /** Further settings. Nothing is inherited from this process but PATH. */
  env?: Record<string, string>;
  /** Options for Node itself, such as `--cpu-prof`. */
  nodeOptions?: string[];
  /** Another program to run in the server's place. It must call `reportUsage`. */
  entry?: string;
  /** An open file that takes the log in place of `output()`. */
  logTo?: number;
}

export interface ServerProcess {
  url: string;
  port: number;
  pid: number;
  /** The end of what it has printed. */
  output(): string;
  isRunning(): boolean;
  usage(): Promise<Usage>;
  /** SIGTERM. Resolves to the exit code. */
  stop(): Promise<number | null>;
  /** SIGKILL. Resolves once it is gone. */
  kill(): Promise<unknown>;
}

/** Bundles a program into a folder of its own, and returns its file and the way to remove it. */
export async function bundleProgram(entry: string): Promise<{ file: string; remove(): void }> {
  await mkdir(BUNDLES_DIR, { recursive: true });
  const folder = await mkdtemp(BUNDLES_DIR + path.sep);
  const remove = (): void => rmSync(folder, { recursive: true, force: true });
  process.on('exit', remove);
  await bundleServer(entry, folder);
  return { file: path.join(folder, 'main.js'), remove };
}

let bundle: ReturnType<typeof bundleProgram> | undefined;

/** For test runners, whose workers end with no `exit` event. */
export async function removeServerBundle(): Promise<void> {
  (await bundle)?.remove();
  bundle = undefined;
}

function whenListening(child: ChildProcess, output: () => string): Promise<{ url: string; port: number }> {
  return new Promise((resolve, reject) => {
    child.once('message', resolve).once('error', reject);
    child.once('close', () => reject(new Error(`The server did not start:\n${output()}`)));
  });
}

/** The real server as a child, with the local gateway and no rate limits. It ends when this process does. */
export async function startServerProcess(options: ProcessOptions): Promise<ServerProcess> {
  const { dataDir, databaseUrl, port = 0, nodeOptions = [], logTo } = options;
  const { file } = await (options.entry
    ? bundleProgram(options.entry)
    : (bundle ??= bundleProgram(path.join(import.meta.dirname, 'server-entry.ts'))));
  const child = spawn(process.execPath, [...nodeOptions, file], {
    stdio: ['ignore', logTo ?? 'pipe', 'pipe', 'ipc'],
    env: {
      PATH: process.env.PATH,
      DATA_DIR: dataDir,
      DATABASE_URL: databaseUrl,
      PORT: String(port),
      CITY_DIR: options.env?.CITY_DIR ?? (await prepareBundledCity()),
      RATE_LIMITS: 'off',
      LOG_LEVEL: 'warn',
      ...options.env,
    },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.on('data', (chunk) => (output = (output + chunk).slice(-KEPT_OUTPUT)));
  }
  const ended = new Promise<number | null>((resolve) => child.once('close', resolve));
  const endWith = (signal: NodeJS.Signals): Promise<number | null> => {
    child.kill(signal);
    return ended;
  };
  return {
    ...(await whenListening(child, () => output)),
    pid: child.pid as number,
    output: () => output,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    async usage() {
      child.send('usage');
      return (await once(child, 'message', { signal: AbortSignal.timeout(USAGE_WAIT_MS) }))[0] as Usage;
    },
    stop: () => endWith('SIGTERM'),
    kill: () => endWith('SIGKILL'),
  };
}
