import { closeOnSignal } from '../apps/server/src/cli/close-on-signal';
import { startDemo } from '../apps/server/src/demo/start-demo';
import { devOrigin, devPorts } from './dev-ports';

const { close } = await startDemo({
  port: devPorts.server,
  dataDir: '.data/dev',
  simulation: !process.argv.includes('--no-simulation'),
  settings: { publicUrl: devOrigin },
});
closeOnSignal(close);
console.log(`The server is running. Open ${devOrigin}`);
