import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');
export const APP = path.join(ROOT, 'apps/mobile');
export const EXPO_SETTINGS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command to its end, and gives its exit status. */
export function statusOf(command: string, args: string[], cwd = ROOT): number {
  const env = { ...process.env, ...EXPO_SETTINGS };
  const { status } = spawnSync(command, args, {
    cwd,
    env,
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });
  return status ?? 1;
}

/** Runs a command to its end, and ends this script too if it fails. */
export function run(command: string, args: string[], cwd = ROOT): void {
  const status = statusOf(command, args, cwd);
  if (status !== 0) process.exit(status);
}
