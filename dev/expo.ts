import type { ChildProcess, SpawnOptions } from 'node:child_process';
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import process from 'node:process';

const require = createRequire(import.meta.url);
const DEV_APP = new URL('app/', import.meta.url);

/** Runs Expo's command line on the dev app, and keeps it off the network. */
export function runExpo(args: string[], { env, ...options }: SpawnOptions): ChildProcess {
  return spawn(process.execPath, [
    // Expo's dev server calls `Promise.withResolvers`, which Node 20 lacks, on every reload.
    `--require=${require.resolve('core-js/stable/promise/with-resolvers')}`,
    createRequire(DEV_APP).resolve('expo/bin/cli'),
    ...args,
  ], {
    ...options,
    cwd: DEV_APP,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...env,
    },
  });
}
