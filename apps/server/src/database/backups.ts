import {
  closeSync,
  existsSync,
  fsyncSync,
  openSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { assertHasDatabase, databaseFile, ensurePrivateFile, lockDataFolder } from '../config/data-folder';
import { DEMO_MARKER } from '../config/demo-folder';
import { SetupError } from '../config/setup-error';
import { fromNewerRelease } from './migrate';
import { migrations } from './migrations';

/**
 * Files of the data folder that belong with its database, and travel in a table of the backup. Without
 * the secret, suspended licences are forgotten. Without the marker, a demo's public passwords could be served.
 */
const SIDE_FILES = ['secret', DEMO_MARKER] as const;
type SideFiles = Partial<Record<(typeof SIDE_FILES)[number], string>>;

function hasTable(database: Sqlite.Database, name: string): boolean {
  return database.prepare('select 1 from sqlite_master where name = ?').get(name) !== undefined;
}

function assertOurs(database: Sqlite.Database): void {
  const applied = hasTable(database, 'kysely_migration')
    ? database.prepare<[], string>('select name from kysely_migration').pluck().all()
    : [];
  if (!applied.some((name) => name in migrations)) throw new Error('it is no database of this service');
  const unknown = applied.find((name) => !(name in migrations));
  if (unknown) throw fromNewerRelease(unknown);
}

function withDatabase<T>(database: Sqlite.Database, work: (database: Sqlite.Database) => T): T {
  try {
    return work(database);
  } finally {
    database.close();
  }
}

function flushToDisk(fileOrFolder: string): void {
  // Windows can't open a folder, and needs no flush of one.
  if (process.platform === 'win32') return;
  const descriptor = openSync(fileOrFolder, 'r');
  fsyncSync(descriptor);
  closeSync(descriptor);
}

/** Copies one moment of `source` beside `target`, and lets `finish` change the copy once it is checked. */
function draftCopy<T>(
  source: string,
  target: string,
  finish: (copy: Sqlite.Database) => T,
): [draft: string, T] {
  const draft = `${target}.${process.pid}.part`;
  const discard = (): void => ['', '-journal'].forEach((suffix) => rmSync(draft + suffix, { force: true }));
  try {
    if (!existsSync(source)) throw new Error('there is no such file');
    discard();
    withDatabase(new Sqlite(source, { readonly: true }), (database) => {
      assertOurs(database);
      database.prepare('vacuum into ?').run(ensurePrivateFile(draft));
    });
    const result = withDatabase(new Sqlite(draft), (copy) => {
      if (copy.pragma('integrity_check', { simple: true }) !== 'ok') throw new Error('it is damaged');
      copy.pragma('secure_delete = ON');
      return finish(copy);
    });
    flushToDisk(draft);
    return [draft, result];
  } catch (error) {
    if (existsSync(draft)) discard();
    throw new SetupError(
      `Can't copy ${source} to ${target}: ${(error as Error).message}. Nothing was changed.`,
    );
  }
}

function putInPlace(draft: string, file: string): void {
  renameSync(draft, file);
  flushToDisk(path.dirname(file));
}

function readSideFiles(fileOf: (name: string) => string): SideFiles {
  const present = SIDE_FILES.filter((name) => existsSync(fileOf(name)));
  return Object.fromEntries(present.map((name) => [name, readFileSync(fileOf(name), 'utf8').trim()]));
}

/** Undefined for a backup of the first release, which carried none. */
function extractSideFiles(copy: Sqlite.Database): SideFiles | undefined {
  if (!hasTable(copy, 'backup_files')) return undefined;
  const rows = copy.prepare<[], [string, string]>('select name, content from backup_files').raw().all();
  copy.exec('drop table backup_files');
  return Object.fromEntries(rows);
}

/** Returns whether the backup holds a secret. `withSecret` is false where AUTH_SECRET takes the file's place. */
export function backUp(dataDir: string, file: string, { withSecret = true } = {}): boolean {
  assertHasDatabase(dataDir);
  if (existsSync(file)) throw new SetupError(`${file} already exists. Choose a new name.`);
  const sideFiles = readSideFiles((name) => path.join(dataDir, name));
  if (!withSecret) delete sideFiles.secret;
  const [draft] = draftCopy(databaseFile(dataDir), file, (copy) => {
    extractSideFiles(copy);
    copy.exec('create table backup_files (name text primary key, content text not null)');
    for (const row of Object.entries(sideFiles))
      copy.prepare('insert into backup_files values (?, ?)').run(row);
  });
  putInPlace(draft, file);
  return sideFiles.secret !== undefined;
}

export interface Restored {
  /** Where the replaced database is now, if there was one. It can be restored in turn. */
  kept?: string;
  /** The secret that came with the backup, if one did. */
  secret?: string;
}

export function restore(dataDir: string, file: string): Restored {
  const unlock = lockDataFolder(dataDir);
  try {
    const target = databaseFile(dataDir);
    const inFolder = (name: string): string => path.join(dataDir, name);
    const [draft, carried] = draftCopy(file, target, extractSideFiles);
    // A database that an earlier restore put aside has its side files beside it.
    const brought = carried ?? readSideFiles((name) => `${file}-${name}`);
    const present = readSideFiles(inFolder);
    const isOfUnknownOrigin = !carried && brought.secret === undefined;
    const wanted = isOfUnknownOrigin ? { ...present, ...brought } : { secret: present.secret, ...brought };

    // All that needs room is written first. The rest is renaming.
    const drafts = SIDE_FILES.flatMap((name) => {
      const content = wanted[name];
      if (content === undefined) return [];
      writeFileSync(ensurePrivateFile(`${draft}-${name}`), content, { flush: true });
      return [name];
    });
    const kept = `${target}.replaced-${Date.now()}`;
    // A log left by a crash belongs to the old file, and would damage the new one.
    for (const suffix of ['', '-wal', '-shm']) {
      if (existsSync(target + suffix)) renameSync(target + suffix, kept + suffix);
    }
    for (const name of Object.keys(present)) renameSync(inFolder(name), `${kept}-${name}`);
    for (const name of drafts) renameSync(`${draft}-${name}`, inFolder(name));
    putInPlace(draft, target);
    return { kept: existsSync(kept) ? kept : undefined, secret: brought.secret };
  } finally {
    unlock();
  }
}
