// All of Porchlight but the app, in one process: the real server, a mailbox, vendor stand-ins, a settable clock and virtual hubs.
import type { Radio } from '@porchlight/hub/radio';
import type { SettableClock } from './clock';
import type { House } from './house/house';
import type { VirtualHub } from './hubs/virtual-hub';
import type { Mailbox } from './mailbox';
import type { Vendors } from './vendors/vendors';
import { randomBytes } from 'node:crypto';
import { createServer } from '@porchlight/server/create-server';
import { connectDatabase } from '@porchlight/server/database/connect';
import { createSmtpMailer } from '@porchlight/server/mail/mailer';
import { readSettings } from '@porchlight/server/settings';
import { createSettableClock } from './clock';
import { createThrowawayDatabase } from './database';
import { createHouse } from './house/house';
import { createVirtualRadio } from './house/virtual-radio';
import { startVirtualHub } from './hubs/virtual-hub';
import { startMailbox } from './mailbox';
import { LOOPBACK, tryPort } from './ports';
import { startVendors } from './vendors/vendors';

export type Stack = {
  /** The server's address, which a restart keeps. */
  url: string;
  databaseUrl: string;
  db: Awaited<ReturnType<typeof connectDatabase>>;
  settings: ReturnType<typeof readSettings>;
  clock: SettableClock;
  mailbox: Mailbox;
  vendors: Vendors;
  /** The running hubs, by ID. */
  hubs: Map<string, VirtualHub>;
  /** Starts a hub and waits until it is connected. By default it is new, and its house is empty. */
  startHub: (parts?: { house?: House; radio?: Radio; storeFile?: string }) => Promise<VirtualHub>;
  stopHub: (hub: VirtualHub) => Promise<void>;
  /** Steps the clock as if the hubs and their devices had been well all the while. */
  setClock: (time: number | string) => Promise<void>;
  stopServer: () => Promise<void>;
  /** Resolves once the hubs are back, and have handed in what they kept. */
  startServer: () => Promise<void>;
  close: () => Promise<void>;
};

type Options = {
  /** Without one, a database is made, and dropped on `close`. */
  databaseUrl?: string;
  /** The server's settings, over the stack's own. */
  env?: Record<string, string | undefined>;
  clock?: SettableClock;
  /** Where the vendor stand-ins keep their linked accounts between runs. */
  vendorAccountsFile?: string;
};

export async function startStack({ databaseUrl, env, clock = createSettableClock(), vendorAccountsFile }: Options = {}): Promise<Stack> {
  const database = databaseUrl
    ? { url: databaseUrl, drop: undefined }
    : await createThrowawayDatabase();
  const db = await connectDatabase(database.url);
  const mailbox = await startMailbox();
  const port = Number(env?.PORT) || await tryPort(0);
  const url = `http://${LOOPBACK}:${port}`;
  const vendors = await startVendors({ serverUrl: url, accountsFile: vendorAccountsFile });
  const settings = readSettings({
    HOST: LOOPBACK,
    PUBLIC_URL: url,
    AUTH_SECRET: randomBytes(32).toString('hex'),
    MAIL_FROM: 'Porchlight <porchlight@example.com>',
    LOG_LEVEL: 'error',
    RATE_LIMIT_FACTOR: '10000',
    ...vendors.env,
    ...env,
    SMTP_URL: mailbox.url,
    DATABASE_URL: database.url,
    PORT: String(port),
  });
  const hubs = new Map<string, VirtualHub>();
  let server: Awaited<ReturnType<typeof createServer>> | undefined;

  async function hubsSettled(): Promise<void> {
    await Promise.all([
      ...hubs.values(),
    ].map(hub => hub.settled()));
  }

  const stack: Stack = {
    url,
    databaseUrl: database.url,
    db,
    settings,
    clock,
    mailbox,
    vendors,
    hubs,
    async startHub({ house = createHouse(clock), radio = createVirtualRadio(house), storeFile = ':memory:' } = {}) {
      const hub = await startVirtualHub({
        house,
        radio,
        storeFile,
        server: {
          url,
          db,
          isRunning: () => server !== undefined,
        },
      });
      hubs.set(hub.id, hub);
      return hub;
    },
    async stopHub(hub) {
      hubs.delete(hub.id);
      hub.house.close();
      await hub.stop();
    },
    async setClock(time) {
      await hubsSettled();
      // Due first, so that the devices have spoken before anything notices how long they were silent.
      clock.after(0, () => hubs.forEach(hub => hub.rollCall()));
      clock.set(time);
      await hubsSettled();
    },
    async stopServer() {
      const stopping = server;
      server = undefined;
      await stopping?.close();
    },
    async startServer() {
      server ??= await createServer({
        db,
        mailer: createSmtpMailer(settings),
        clock,
        settings,
      });
      await Promise.all([
        ...hubs.values(),
      ].map(hub => hub.redial()));
    },
    async close() {
      await Promise.all([
        ...hubs.values(),
      ].map(stack.stopHub));
      await stack.stopServer();
      await Promise.all([
        mailbox.close(),
        vendors.close(),
        db.$client.end(),
      ]);
      await database.drop?.();
    },
  };
  await stack.startServer();
  return stack;
}
