import { parseArgs } from 'node:util';
import { concurrently } from 'concurrently';
import { devPorts } from './dev-ports';
import { expoEnvironment } from './run-command';

const { values } = parseArgs({ options: { 'no-simulation': { type: 'boolean' } } });
const flags = values['no-simulation'] ? '--no-simulation' : '';

const { result } = concurrently(
  [
    { name: 'server', command: `tsx watch --clear-screen=false scripts/dev-server.ts ${flags}` },
    { name: 'console', command: 'vite --config vite.dev.config.ts', cwd: 'apps/console' },
    {
      name: 'app',
      command: `expo start --localhost --port ${devPorts.metro}`,
      cwd: 'apps/mobile',
      // Metro doesn't watch files when CI is set.
      env: { ...expoEnvironment, CI: undefined },
    },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: ['auto'] },
);
await result.catch(() => (process.exitCode = 1));
