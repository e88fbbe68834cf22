import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { parseArgs } from 'node:util';
import { SetupError } from '../apps/server/src/config/setup-error';
import { chooseAddress, ownAddresses, startDemoOnNetwork } from './demo-on-network';
import { expoEnvironment } from './run-command';

const USAGE = 'Usage: npm run phone -- [--host ADDRESS] [--port N] [--data DIR] [--no-simulation]';

/** Runs the demo and Metro until Metro ends, and resolves to its exit code. */
async function servePhone(): Promise<number> {
  const { values } = parseArgs({
    options: {
      host: { type: 'string' },
      port: { type: 'string', default: '4000' },
      data: { type: 'string', default: '.data/demo' },
      'no-simulation': { type: 'boolean' },
    },
  });
  const address = chooseAddress(ownAddresses(), values.host);
  const demo = await startDemoOnNetwork(address, {
    port: Number(values.port),
    dataDir: values.data,
    simulation: !values['no-simulation'],
  });
  console.log(
    `The demo is at ${demo.ctx.site.origin} for the phone, and at http://localhost:${demo.port} here.`,
  );
  console.log('Anyone on this network can use it, as its operator too. Ctrl-C stops it.');
  console.log(
    'Scan the code below with a phone that has the development build (docs/running/phone-builds.md).\n',
  );

  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  const metro = spawn(process.execPath, [expo, 'start', '--dev-client'], {
    cwd: 'apps/mobile',
    stdio: 'inherit',
    env: { ...expoEnvironment, SERVER_URL: demo.ctx.site.origin, REACT_NATIVE_PACKAGER_HOSTNAME: address },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => metro.kill(signal));
  await once(metro, 'exit').finally(demo.close);
  return metro.exitCode ?? 0;
}

try {
  process.exit(await servePhone());
} catch (error) {
  // Node's own errors for a wrong option or port are of these two kinds.
  if (!(error instanceof SetupError || error instanceof TypeError || error instanceof RangeError))
    throw error;
  console.error(`${error.message}\n${USAGE}`);
  process.exit(1);
}
