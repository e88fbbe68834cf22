import { runCommand } from './run-command';

// Hermes' compiler ships for x64 alone on Linux.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';

runCommand(`npx expo export --platform ios --platform android --output-dir .expo/phones ${bytecode}`, {
  cwd: 'apps/mobile',
});
