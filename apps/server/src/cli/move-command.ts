import { Command } from 'commander';
import { moveToPostgres } from '../cluster/move-to-postgres';
import { loadConfig } from '../config/config';
import { dataOption } from './data-option';

export function moveCommand(): Command {
  return new Command('move-to-postgres')
    .description('copy a stopped server’s data into the empty database at DATABASE_URL, and check every row')
    .addOption(dataOption())
    .action(async ({ data }: { data?: string }) => {
      const config = loadConfig({ dataDir: data }, process.env);
      let total = 0;
      await moveToPostgres(config, (table, rows) => {
        total += rows;
        if (rows > 0) console.log(`${rows.toLocaleString('en').padStart(12)}  ${table}`);
      });
      const secret = config.authSecret ? 'Keep AUTH_SECRET as it is.' : 'The secret moved with them.';
      console.log(`Moved and checked ${total.toLocaleString('en')} rows. ${secret}`);
      console.log(`Start the server with DATABASE_URL set. ${config.dataDir} still holds the old copy.`);
    });
}
