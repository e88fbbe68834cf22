import { writeFileSync } from 'node:fs';
import { bundleServer } from './bundle-server';
import { licenceNotices } from './licence-notices';

await bundleServer('apps/server/src/cli/main.ts', 'dist/server');
writeFileSync('dist/licences.txt', licenceNotices());
