import { mergeConfig } from 'vite';
import { devPorts } from '../../scripts/dev-ports.ts';
import config from './vite.config.ts';

const server = { target: `http://127.0.0.1:${devPorts.server}`, ws: true };
const metro = { target: `http://localhost:${devPorts.metro}`, ws: true };

/** For `npm run dev`: Vite serves the console, and passes the rest on to the server and to Metro. */
export default mergeConfig(config, {
  clearScreen: false,
  logLevel: 'warn',
  server: {
    host: '127.0.0.1',
    port: devPorts.front,
    strictPort: true,
    proxy: {
      '^/(v1|auth|health|test-gateway|card-added)\\b': server,
      // Metro serves the app's page at its root, and its code, assets and reloads at paths of its own.
      '^/app\\b': { ...metro, rewrite: (path: string) => path.replace(/^\/app\/?/, '/') },
      '^/(assets|hot|message|symbolicate|_expo)\\b|^[^?]+\\.(bundle|map)\\?.*platform=': metro,
      '/fonts.css': { target: `http://127.0.0.1:${devPorts.front}`, rewrite: () => '/src/fonts.css' },
    },
  },
});
