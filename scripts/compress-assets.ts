import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

// The best quality, 11, is many times slower.
const brotli = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Puts compressed copies beside a built folder's scripts, styles and fonts, which the server sends as they are. */
export function compressAssets(folder: string): void {
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    if (!/\.(js|css|ttf)$/.test(name)) continue;
    const file = path.join(folder, name);
    const contents = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(contents, brotli));
    writeFileSync(`${file}.gz`, gzipSync(contents));
  }
}
