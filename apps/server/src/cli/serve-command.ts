import { Command } from 'commander';
import { loadConfig } from '../config/config';
import { assertNotDemoFolder } from '../config/demo-folder';
import { warningsAbout } from '../config/warnings';
import { cityOption } from './city-option';
import { closeOnSignal } from './close-on-signal';
import { dataOption } from './data-option';
import { stepsLeft } from './steps-left';

export function serveCommand(): Command {
  return new Command('serve')
    .description('run the service')
    .option('--port <n>', 'the port (default: PORT, or 4000)')
    .option('--host <h>', 'the address to listen on (default: HOST, or 127.0.0.1)')
    .addOption(dataOption())
    .addOption(cityOption())
    .action(async ({ port, host, data, city }: Partial<Record<string, string>>) => {
      const config = loadConfig({ port, host, dataDir: data, cityDir: city }, process.env);
      assertNotDemoFolder(config.dataDir);
      // Loaded here, so that the other commands start quickly.
      const { startServer } = await import('../start-server');
      const { ctx, url, close } = await startServer(config);
      closeOnSignal(close);
      ctx.log.info({ listening: url }, `Serving ${ctx.city.info.name} at ${ctx.site.origin}`);
      for (const warning of [...(await stepsLeft(ctx)), ...warningsAbout(config)]) ctx.log.warn(warning);
      await ctx.access.auth();
    });
}
