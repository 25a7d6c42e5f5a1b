import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import * as z from 'zod';
import { checkServerUrl } from '../uplink/server-url';

const ADAPTERS = [
  'zstack',
  'ember',
  'deconz',
  'zigate',
  'zboss',
] as const;

const stickSchema = z
  .object({
    port: z.string().regex(/^(?:tcp:\/\/[^/\s]+:\d+\/?|\/.+|COM\d+)$/, 'Set ZIGBEE_PORT to a serial path, like /dev/ttyUSB0, or to tcp://host:port.').optional(),
    adapter: z.enum(ADAPTERS, `Set ZIGBEE_ADAPTER to one of ${ADAPTERS.join(', ')}.`).optional(),
  })
  .refine(({ port, adapter }) => adapter ?? !port?.startsWith('tcp:'), `A stick on the network needs ZIGBEE_ADAPTER: one of ${ADAPTERS.join(', ')}.`);

type Env = NodeJS.ProcessEnv;

function given(value: string | undefined): string | undefined {
  return value?.trim() || undefined;
}

/** Resolves `path` against the directory where npm was invoked, and expands `~`, which an environment file leaves as is. */
export function resolveUserPath(path: string, env: Env): string {
  return resolve(env.INIT_CWD ?? '.', path.replace(/^~(?=\/|$)/, homedir));
}

export function readDataDir(env: Env): string {
  return resolveUserPath(given(env.HUB_DATA_DIR) ?? join(homedir(), '.porchlight-hub'), env);
}

export function readSettings(env: Env) {
  const serverUrl = checkServerUrl(env.SERVER_URL ?? '').href;
  const stick = stickSchema.safeParse({
    port: given(env.ZIGBEE_PORT),
    adapter: given(env.ZIGBEE_ADAPTER)?.toLowerCase(),
  });
  if (!stick.success)
    throw new Error(stick.error.issues[0]?.message);
  return {
    serverUrl,
    stick: stick.data,
    dataDir: readDataDir(env),
  };
}
