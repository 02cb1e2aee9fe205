import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.join(import.meta.dirname, '..');
export const MOBILE = path.join(ROOT, 'mobile');

export const EXPO_CLI = path.join(MOBILE, 'node_modules/expo/bin/cli');
export const EXPO_SETTINGS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command in the foreground, and ends this process with its status if it fails. */
export function run(command, args, { cwd = ROOT, env, ...options } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

export const expo = (args, env) =>
  run(process.execPath, [EXPO_CLI, ...args], { cwd: MOBILE, env: { ...EXPO_SETTINGS, ...env } });
