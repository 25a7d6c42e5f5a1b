import type { DevOptions } from './options';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import process from 'node:process';
import { formatHubId } from '@porchlight/contract/typed-input';
import { startConsole } from './console/console';
import { DATABASE_URL } from './database';
import { runExpo } from './expo';
import { keptHubsIn } from './hubs/kept-hubs';
import { LOOPBACK } from './ports';
import { getHomesByHubId } from './records';
import { ensureSampleHome } from './sample/ensure-sample-home';
import { SAMPLE_LOGINS } from './sample/sample-data';
import { startSampleHub } from './sample/sample-hub';
import { startStack } from './stack';
import { until } from './until';

type Lifecycle = {
  /** Cleanups run on shutdown, in reverse order of registration. */
  addCleanup: (cleanup: () => unknown) => void;
  onFatalError: (error: Error) => void;
};

/** The secret is persisted so that sessions stay valid after a restart. */
function loadAuthSecret(path: string): string {
  if (!existsSync(path))
    writeFileSync(path, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(path, 'utf8');
}

function createServerEnv(options: DevOptions, serverUrl: string): NodeJS.ProcessEnv {
  const { bindAddress, publicHost, serverPort, appPort, dataDirectory } = options;
  const appOrigins = appPort === null
    ? []
    : [publicHost, 'localhost', LOOPBACK].map(host => `http://${host}:${appPort}`);
  return {
    LOG_LEVEL: 'warn',
    RATE_LIMIT_FACTOR: '1',
    PUBLIC_URL: serverUrl,
    AUTH_SECRET: loadAuthSecret(join(dataDirectory, 'auth-secret')),
    CORS_ORIGINS: appOrigins.join(),
    // With `--lan`, mailed links keep the default scheme and open the app on the phone.
    APP_URL: options.lan ? undefined : appOrigins[0],
    ...process.env,
    HOST: bindAddress,
    PORT: String(serverPort),
  };
}

async function startExpo({ appPort, lan }: DevOptions, serverUrl: string, lifecycle: Lifecycle): Promise<void> {
  const expo = runExpo([
    'start',
    '--port',
    String(appPort),
    lan ? '--lan' : '--localhost',
  ], {
    env: { SERVER_URL: serverUrl },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exited = once(expo, 'exit');
  expo.on('exit', (exitCode) => {
    if (exitCode)
      lifecycle.onFatalError(new Error(`Expo exited with code ${exitCode}.`));
  });
  lifecycle.addCleanup(async () => {
    expo.kill();
    await exited;
  });
  await until('Expo to listen', () => fetch(`http://localhost:${appPort}/status`).then(response => response.text(), () => null));
}

/** Starts the server, the hubs, the console and the app. Returns the addresses and logins to print, by label. */
export async function startServices(options: DevOptions, lifecycle: Lifecycle): Promise<Record<string, string>> {
  const { publicHost, serverPort, consolePort, appPort, dataDirectory } = options;
  const serverUrl = `http://${publicHost}:${serverPort}`;
  const appUrl = appPort === null
    ? null
    : `http://${publicHost}:${appPort}`;
  const sampleDirectory = join(dataDirectory, 'sample');

  mkdirSync(dataDirectory, { recursive: true });
  await ensureSampleHome(DATABASE_URL, sampleDirectory);

  const stack = await startStack({
    databaseUrl: DATABASE_URL,
    env: createServerEnv(options, serverUrl),
    vendorAccountsFile: join(dataDirectory, 'vendor-accounts.json'),
  });
  lifecycle.addCleanup(stack.close);

  const persistentHubs = keptHubsIn(stack, join(dataDirectory, 'hubs'));
  const devConsole = await startConsole(stack, {
    port: consolePort,
    welcome: { appUrl, logins: SAMPLE_LOGINS },
    startKeptHub: persistentHubs.add,
  });
  lifecycle.addCleanup(devConsole.close);

  const sampleHub = await startSampleHub(stack, sampleDirectory);
  lifecycle.addCleanup(sampleHub.stop);

  const homesByHubId = await getHomesByHubId(stack.db);
  const resumedHubs = await persistentHubs.resume();
  const unclaimedHub = resumedHubs.find(hub => !homesByHubId.has(hub.id)) ?? await persistentHubs.add();

  if (appUrl)
    await startExpo(options, serverUrl, lifecycle);

  return {
    ...(appUrl && { App: appUrl }),
    'Console': `http://localhost:${consolePort}`,
    'Server': serverUrl,
    ...Object.fromEntries(SAMPLE_LOGINS.map(({ role, email, password }) => [role, `${email} / ${password}`])),
    'Hub ID': `${formatHubId(unclaimedHub.id)} (unclaimed, for a new account)`,
  };
}
