// npm runs this before it packs the project, and after every install in a checkout, which needs no package.
// An install from a git address runs no other hook, so `prepack` won't do.
import { spawnSync } from 'node:child_process';

const { npm_command: command, INIT_CWD: startedIn = '' } = process.env;
const isPacking = command === 'pack' || command === 'publish' || !startedIn.startsWith(process.cwd());

if (isPacking) {
  // npm passes its options on, and these two would spoil the install that the build may need.
  const env = { ...process.env, npm_config_global: 'false', npm_config_dry_run: 'false' };
  // Standard output belongs to `npm pack`, which prints the file's name there.
  const stdio = ['ignore', process.stderr, process.stderr];
  process.exitCode = spawnSync('npm run -s build:package', { shell: true, env, stdio }).status ?? 1;
}
