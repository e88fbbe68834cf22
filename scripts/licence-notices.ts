import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

interface Lockfile {
  packages: Record<string, { dev?: boolean; link?: boolean; license?: string }>;
}

const NOTICE_FILE = /^(licen[cs]e|notice|copying)/i;

/** The licences of every installed library that the bundles may contain, each text once. */
export function licenceNotices(): string {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8')) as Lockfile;
  const librariesByText = new Map<string, Set<string>>();
  for (const [folder, { dev, link, license }] of Object.entries(packages)) {
    const [, library] = /.*node_modules\/(.+)/.exec(folder) ?? [];
    if (!library || dev || link || !existsSync(folder)) continue;
    const texts = readdirSync(folder, { withFileTypes: true })
      .filter((entry) => entry.isFile() && NOTICE_FILE.test(entry.name))
      .map(({ name }) => readFileSync(path.join(folder, name), 'utf8').trim());
    const text = texts.join('\n\n') || `Licence: ${license ?? 'not stated'}`;
    librariesByText.set(text, (librariesByText.get(text) ?? new Set<string>()).add(library));
  }
  return Array.from(librariesByText, ([text, names]) => `## ${[...names].join(', ')}\n\n${text}\n`).join(
    '\n',
  );
}
