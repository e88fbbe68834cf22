import { spawnSync } from 'node:child_process';

/** Expo stays offline and sends no telemetry. */
export const expoEnvironment = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command with its output shown, and throws if it fails. */
export function runCommand(command: string, options: { cwd?: string; env?: NodeJS.ProcessEnv } = {}): void {
  const env = { ...expoEnvironment, ...options.env };
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit', cwd: options.cwd, env });
  if (status !== 0) throw new Error(`"${command}" failed.`);
}
