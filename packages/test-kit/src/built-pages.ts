import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';

const files = {
  'app/index.html': 'the app',
  'app/_expo/static/js/entry-1a2b.js': 'plain',
  'app/_expo/static/js/entry-1a2b.js.br': brotliCompressSync('squeezed'),
  'console/index.html': 'the console',
  'console/assets/index-1a2b.css': 'styles',
  'private.txt': 'private',
};

/** Stand-ins for the app's and the console's builds, and a file beside them that must never be served. */
export function builtPages() {
  const folder = mkdtempSync(path.join(tmpdir(), 'ride-pages-'));
  for (const [name, contents] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    writeFileSync(path.join(folder, name), contents);
  }
  return {
    config: { appDir: path.join(folder, 'app'), consoleDir: path.join(folder, 'console') },
    remove: () => rmSync(folder, { recursive: true }),
  };
}
