import type { Context } from './context';
import { LIMITS, SECOND } from '@porchlight/contract/limits';
import { Server } from 'socket.io';
import { createAuth } from './features/accounts/auth';
import { acceptHubs } from './features/hubs/accept-hubs';
import { FEATURES } from './features/list';
import { createApi } from './http/api';
import { createHttp } from './http/create-http';
import { createJobs } from './jobs/queue';
import { createRepeater } from './jobs/repeat';
import { createLog } from './log';
import { createMailQueue } from './mail/mail-queue';
import { acceptApps } from './realtime/app-sockets';
import { createBus } from './realtime/bus';

export type RunningServer = { url: string; close: () => Promise<void> };

/** The database stays open after `close`: it is the caller's. */
export async function createServer(given: Pick<Context, 'db' | 'mailer' | 'clock' | 'settings'>): Promise<RunningServer> {
  const { db, clock, settings } = given;
  const log = createLog(settings.LOG_LEVEL);
  const http = await createHttp(settings, log);
  const io = new Server(http.server, {
    serveClient: false,
    cors: { origin: settings.CORS_ORIGINS },
    maxHttpBufferSize: LIMITS.socketMessageBytes,
    // With the 25 s between pings, the transport gives a hub no less than its 90 s of silence.
    pingTimeout: 65 * SECOND,
  });
  const repeater = createRepeater(clock, log);
  const jobs = createJobs(db, log);
  const ctx: Context = {
    ...given,
    log,
    auth: createAuth(db, settings),
    bus: await createBus(io, db, log),
    jobs,
    mailQueue: createMailQueue({
      ...given,
      jobs,
      log,
      repeat: repeater.repeat,
    }),
    observers: [],
    passwordResetObservers: [],
    repeat: repeater.repeat,
  };

  const api = createApi(http, ctx);
  for (const addFeature of FEATURES)
    addFeature(api, ctx);
  acceptApps(io, ctx);
  const hubs = acceptHubs(io, ctx);

  async function close(): Promise<void> {
    await repeater.stop();
    await hubs.close();
    io.engine.close();
    await http.close();
    await ctx.jobs.stop();
    await ctx.bus.close();
  }

  let closing: Promise<void> | undefined;
  try {
    await ctx.jobs.start(ctx.repeat);
    return {
      url: await http.listen({ host: settings.HOST, port: settings.PORT }),
      close: () => closing ??= close(),
    };
  }
  catch (error) {
    await close();
    throw error;
  }
}
