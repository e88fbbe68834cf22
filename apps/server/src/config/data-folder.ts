import { randomBytes } from 'node:crypto';
import {
  closeSync,
  existsSync,
  linkSync,
  mkdirSync,
  openSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { errorCode } from '../runtime/error-code';
import { SECRET_LENGTH } from './config';
import { SetupError } from './setup-error';

const PRIVATE_FILE = 0o600;
const PRIVATE_FOLDER = 0o700;

export const databaseFile = (dataDir: string): string => path.join(dataDir, 'service.sqlite');
export const secretFile = (dataDir: string): string => path.join(dataDir, 'secret');

/** Makes the file, empty, if it is missing. SQLite gives its side files the same permissions. */
export function ensurePrivateFile(file: string): string {
  mkdirSync(path.dirname(file), { recursive: true, mode: PRIVATE_FOLDER });
  // Closing any descriptor of a file would drop this process's locks on it.
  if (!existsSync(file)) closeSync(openSync(file, 'a', PRIVATE_FILE));
  return file;
}

export function assertHasDatabase(dataDir: string): void {
  if (!existsSync(databaseFile(dataDir)))
    throw new SetupError(`There is no database in ${dataDir}. Name the folder with --data.`);
}

export const newSecret = (): string => randomBytes(32).toString('base64url');

export function readOrMakeSecret(dataDir: string): string {
  const file = secretFile(dataDir);
  if (!existsSync(file)) {
    // Linking a finished draft means that nobody reads half a secret, and that the first writer wins.
    const draft = ensurePrivateFile(`${file}.${process.pid}`);
    writeFileSync(draft, newSecret(), { flush: true });
    try {
      linkSync(draft, file);
    } catch (error) {
      if (errorCode(error) !== 'EEXIST') throw error;
    } finally {
      rmSync(draft);
    }
  }
  return readSecretFile(file);
}

export function readSecret(dataDir: string): string | undefined {
  const file = secretFile(dataDir);
  return existsSync(file) ? readSecretFile(file) : undefined;
}

function readSecretFile(file: string): string {
  const secret = readFileSync(file, 'utf8').trim();
  if (secret.length < SECRET_LENGTH) {
    throw new SetupError(
      `The secret in ${file} is cut short. Put back its copy, or delete it to get a new one.`,
    );
  }
  return secret;
}

/** Returns the function that lets go. The system lets go too if the process dies, so no lock goes stale. */
export function lockDataFolder(dataDir: string): () => void {
  const lock = new Sqlite(ensurePrivateFile(path.join(dataDir, 'lock')), { timeout: 0 });
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('begin exclusive');
  } catch (error) {
    lock.close();
    if (errorCode(error) !== 'SQLITE_BUSY') throw error;
    throw new SetupError(`A server is already running on ${dataDir}. Stop it first, or name another folder.`);
  }
  return () => lock.close();
}
