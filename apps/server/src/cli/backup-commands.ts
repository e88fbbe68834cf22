import { Command } from 'commander';
import { loadConfig } from '../config/config';
import { SetupError } from '../config/setup-error';
import { backUp, restore } from '../database/backups';
import { dataOption } from './data-option';

function sqliteFolder({ data }: { data?: string }): string {
  const { dataDir, databaseUrl } = loadConfig({ dataDir: data }, process.env);
  if (databaseUrl) throw new SetupError('DATABASE_URL is set. For PostgreSQL, use pg_dump and pg_restore.');
  return dataDir;
}

export function backupCommand(): Command {
  return new Command('backup')
    .description('copy the SQLite database to a new file, also while the server runs')
    .argument('<file>')
    .addOption(dataOption())
    .action((file: string, options) => {
      backUp(sqliteFolder(options), file);
      console.log(`Saved ${file}.`);
    });
}

export function restoreCommand(): Command {
  return new Command('restore')
    .description('put a backup in place of the SQLite database, with the server stopped')
    .argument('<file>')
    .addOption(dataOption())
    .action((file: string, options) => {
      const kept = restore(sqliteFolder(options), file);
      console.log(`Restored ${file}.${kept ? ` The database that it replaced is now ${kept}.` : ''}`);
    });
}
