import { Command } from 'commander';
import { type Config, loadConfig } from '../config/config';
import { secretFile } from '../config/data-folder';
import { SetupError } from '../config/setup-error';
import { backUp, restore } from '../database/backups';
import { dataOption } from './data-option';

const WITHOUT_IT = 'With another, suspended licences are forgotten and the console is signed out.';

function sqliteConfig({ data }: { data?: string }): Config {
  const config = loadConfig({ dataDir: data }, process.env);
  if (config.databaseUrl)
    throw new SetupError('DATABASE_URL is set. For PostgreSQL, use pg_dump and pg_restore.');
  return config;
}

function adviceOnSecret({ authSecret, dataDir }: Config, brought?: string): string | undefined {
  if (brought !== undefined) {
    if (authSecret === undefined || authSecret === brought) return undefined;
    return `AUTH_SECRET differs from the secret in the backup. Unset it to use that one. ${WITHOUT_IT}`;
  }
  const place = authSecret ? 'AUTH_SECRET' : secretFile(dataDir);
  return `The backup holds no secret. Before you start, see that ${place} has the one that it was made under. ${WITHOUT_IT}`;
}

export function backupCommand(): Command {
  return new Command('backup')
    .description('copy the SQLite database and its secret to a new file, also while the server runs')
    .argument('<file>')
    .addOption(dataOption())
    .action((file: string, options) => {
      const { dataDir, authSecret } = sqliteConfig(options);
      const advice = backUp(dataDir, file, { withSecret: authSecret === undefined })
        ? "It holds the server's secret and personal data, so keep it private."
        : 'AUTH_SECRET is not in it, so keep that too.';
      console.log(`Saved ${file}. ${advice}`);
    });
}

export function restoreCommand(): Command {
  return new Command('restore')
    .description('put a backup in place of the SQLite database, with the server stopped')
    .argument('<file>')
    .addOption(dataOption())
    .action((file: string, options) => {
      const config = sqliteConfig(options);
      const { kept, secret } = restore(config.dataDir, file);
      console.log(`Restored ${file}.${kept ? ` The database that it replaced is now ${kept}.` : ''}`);
      const advice = adviceOnSecret(config, secret);
      if (advice) console.warn(advice);
    });
}
