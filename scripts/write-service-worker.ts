import path from 'node:path';
import { generateSW } from 'workbox-build';

/**
 * Lets the web build open offline. The page itself is always asked of the server first, so a new release shows
 * at the next launch; the files that it names carry a hash, and can't be stale.
 */
export async function writeServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico,wav}'],
    dontCacheBustURLsMatching: /^(assets|_expo\/static)\//,
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    swDest: path.join(folder, 'service-worker.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
    // Otherwise `/app/` would be answered from the copy of `index.html`.
    directoryIndex: null,
    runtimeCaching: [
      {
        urlPattern: ({ request }) => request.mode === 'navigate',
        handler: 'NetworkOnly',
        options: {
          precacheFallback: { fallbackURL: 'index.html' },
          plugins: [
            {
              // A dead connection can hang for minutes.
              requestWillFetch: async ({ request }) =>
                new Request(request, { signal: AbortSignal.timeout(8000) }),
              // A proxy answers for a server that is down.
              fetchDidSucceed: async ({ response }) =>
                response.status >= 500 ? Promise.reject(new Error(response.statusText)) : response,
            },
          ],
        },
      },
    ],
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
