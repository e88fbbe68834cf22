import { oauth } from '@ride/contract';
import { loadConfig, startServer, withLocalGateway } from '@ride/server';
import { closeOnSignal } from '../../../../apps/server/src/cli/close-on-signal';
import { reportUsage } from './report-usage';

// As `serve`, but with the local gateway, and it tells its parent when it listens.
const server = await startServer(loadConfig({}, process.env), withLocalGateway({}));
closeOnSignal(server.close);
// A sign-in turns on AsyncLocalStorage, which slows every later promise before Node 24. Real servers have had one.
await fetch(server.url + oauth.authorizePath, { redirect: 'manual' });
reportUsage({ url: server.url, port: server.port });
