// Command-line flags and environment variables of `npm run dev`.
import { createHash } from 'node:crypto';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import process from 'node:process';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { DATABASE_URL } from './database';
import { LOOPBACK, tryPort } from './ports';

const DEFAULT_PORTS = { PORT: 4000, CONSOLE_PORT: 4001, APP_PORT: 8081 };
const DEFAULT_DATA_DIRECTORY = fileURLToPath(new URL('.data', import.meta.url));
const MAX_PORT = 65_535;

export type DevOptions = {
  lan: boolean;
  bindAddress: string;
  /** The host name in the server's and the app's URLs. */
  publicHost: string;
  serverPort: number;
  consolePort: number;
  /** Null with `--no-app`. */
  appPort: number | null;
  dataDirectory: string;
};

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces()).flat().find(entry => entry?.family === 'IPv4' && !entry.internal);
  if (!lanInterface)
    throw new Error('--lan found no IPv4 network interface. Connect this computer to the same network as the phone.');
  return lanInterface.address;
}

/** Hub state is only valid with the database that it was created for, so each database has its own directory. */
function getDataDirectory(): string {
  if (!/^postgres(?:ql)?:\/\//.test(DATABASE_URL) || !URL.canParse(DATABASE_URL))
    throw new Error('DATABASE_URL must be a URL like postgres://user:password@localhost:5432/porchlight_dev.');
  const { host, pathname } = new URL(DATABASE_URL);
  const databaseHash = createHash('sha256').update(host + pathname).digest('hex').slice(0, 12);
  return join(process.env.DEV_DATA_DIR || DEFAULT_DATA_DIRECTORY, databaseHash);
}

export async function readOptions(): Promise<DevOptions> {
  const { values: flags } = parseArgs({
    options: {
      'no-app': { type: 'boolean' },
      'lan': { type: 'boolean', default: false },
    },
  });
  const bindAddress = flags.lan ? '0.0.0.0' : LOOPBACK;
  const assignedPorts = new Set<number>();

  async function readPort(variable: keyof typeof DEFAULT_PORTS): Promise<number> {
    const requestedPort = Number(process.env[variable] || DEFAULT_PORTS[variable]);
    if (!Number.isInteger(requestedPort) || requestedPort < 0 || requestedPort > MAX_PORT)
      throw new Error(`${variable} must be a port number, not "${process.env[variable]}".`);
    const port = await tryPort(requestedPort, bindAddress).catch(() => null);
    if (port === null || assignedPorts.has(port))
      throw new Error(`Port ${requestedPort} is in use. Stop the program that listens on it, or set ${variable} to another port.`);
    assignedPorts.add(port);
    return port;
  }

  return {
    lan: flags.lan,
    bindAddress,
    publicHost: flags.lan
      ? findLanAddress()
      : 'localhost',
    serverPort: await readPort('PORT'),
    consolePort: await readPort('CONSOLE_PORT'),
    appPort: flags['no-app']
      ? null
      : await readPort('APP_PORT'),
    dataDirectory: getDataDirectory(),
  };
}
