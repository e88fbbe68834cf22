import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

/** The project's root is the nearest folder above this code that holds `cities` or `dist/server`. */
function projectRoot(): string {
  let folder = path.dirname(fileURLToPath(import.meta.url));
  const isRoot = (): boolean => ['cities', 'dist/server'].some((mark) => existsSync(path.join(folder, mark)));
  while (!isRoot() && folder !== path.dirname(folder)) folder = path.dirname(folder);
  return folder;
}

export function builtFolder(name: 'app' | 'console' | 'city'): string {
  return path.join(projectRoot(), 'dist', name);
}
