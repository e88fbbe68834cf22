import { closeSync, existsSync, fsyncSync, openSync, renameSync, rmSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { databaseFile, ensurePrivateFile, lockDataFolder } from '../config/data-folder';
import { SetupError } from '../config/setup-error';
import { migrations } from '../features/migrations';

function assertSound(database: Sqlite.Database): void {
  if (database.pragma('quick_check', { simple: true }) !== 'ok') throw new Error('it is damaged');
  const applied = database.prepare<[], string>('select name from kysely_migration').pluck().all();
  if (applied.some((name) => !(name in migrations))) throw new Error('it comes from a newer release');
}

/** Writes one checked, consistent moment of `source` beside `target`, and returns that file's name. */
function draftCopy(source: string, target: string): string {
  const draft = `${target}.${process.pid}.part`;
  let database: Sqlite.Database | undefined;
  try {
    database = new Sqlite(source, { readonly: true, fileMustExist: true });
    assertSound(database);
    database.prepare('vacuum into ?').run(ensurePrivateFile(draft));
    const descriptor = openSync(draft, 'r+');
    fsyncSync(descriptor);
    closeSync(descriptor);
    return draft;
  } catch (error) {
    if (existsSync(draft)) rmSync(draft);
    throw new SetupError(`Can't copy ${source}: ${(error as Error).message}. Nothing was changed.`);
  } finally {
    database?.close();
  }
}

export function backUp(dataDir: string, file: string): void {
  const source = databaseFile(dataDir);
  if (!existsSync(source))
    throw new SetupError(`There is no database in ${dataDir}. Name the folder with --data.`);
  if (existsSync(file)) throw new SetupError(`${file} already exists. Choose a new name.`);
  renameSync(draftCopy(source, file), file);
}

/** Returns where the replaced database was kept, if there was one. */
export function restore(dataDir: string, file: string): string | undefined {
  const unlock = lockDataFolder(dataDir);
  try {
    const target = databaseFile(dataDir);
    const draft = draftCopy(file, target);
    const kept = `${target}.replaced-${Date.now()}`;
    // A log left by a crash belongs to the old file, and would damage the new one.
    for (const suffix of ['', '-wal', '-shm']) {
      if (existsSync(target + suffix)) renameSync(target + suffix, kept + suffix);
    }
    renameSync(draft, target);
    return existsSync(kept) ? kept : undefined;
  } finally {
    unlock();
  }
}
