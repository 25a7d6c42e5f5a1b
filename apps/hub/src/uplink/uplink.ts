import type { HubConfig } from '@porchlight/contract/hub-config';
import type { HubCommand } from '@porchlight/contract/hub-socket';
import type * as z from 'zod';
import type { HubContext } from '../context';
import { configMessageSchema, hubCommandSchema, pairingMessageSchema, welcomeSchema } from '@porchlight/contract/hub-socket';
import { SECOND, TIMINGS } from '@porchlight/contract/limits';
import { every } from '@porchlight/domain/clock';
import manifest from '../../package.json' with { type: 'json' };
import { startDelivery } from './delivery';
import { dial } from './socket';
import { createWatchdog } from './watchdog';

// A slower answer says too little about the time.
const SLOWEST_TIME_SAMPLE = 3 * SECOND;

type UplinkOptions = {
  server: URL;
  secret: string;
  configHash: () => string | null;
  configure: (message: { hash: string; config: HubConfig }) => void;
  command: (command: HubCommand) => void;
  pair: (until: string | null) => void;
  release: () => void;
};

export function startUplink(context: HubContext, options: UplinkOptions) {
  const { store, time, clock, events, status, log } = context;
  const { socket, hangUp } = dial(options.server, () => ({
    secret: options.secret,
    firmware: manifest.version,
    ...(store.own.get('resetUntold') && { reset: true }),
  }), log);
  const expectReply = createWatchdog(socket);
  const delivery = startDelivery(context, socket, expectReply);

  function heartbeat(): void {
    if (!status.linked)
      return;
    const sent = time.monotonic();
    socket.emit('heartbeat', {
      radioReady: status.radioReady,
      configHash: options.configHash(),
    }, expectReply(({ now }) => {
      const trip = time.monotonic() - sent;
      const serverTime = Date.parse(now);
      if (trip >= 0 && trip <= SLOWEST_TIME_SAMPLE && Number.isFinite(serverTime))
        time.learn(serverTime, trip);
    }));
  }

  function checked<Message>(schema: z.ZodType<Message>, handle: (message: Message) => void): (message: unknown) => void {
    return (message) => {
      const result = schema.safeParse(message);
      if (result.success)
        handle(result.data);
      else
        log.warn('Ignored a message from the server that this hub does not understand. The hub may need an upgrade.');
    };
  }

  socket.on('welcome', checked(welcomeSchema, ({ now }) => {
    // Nothing says how long a welcome was on its way, so a heartbeat's time is the better one.
    if (!time.fromServer()) {
      time.learn(Date.parse(now), time.trusted()
        ? SECOND
        : 0);
    }
    if (store.own.get('resetUntold')) {
      store.own.set('resetUntold', false);
      store.flush();
    }
    status.linked = true;
    heartbeat();
    events.emit('linked');
  }));
  socket.on('config', checked(configMessageSchema, (message) => {
    options.configure(message);
    heartbeat();
  }));
  socket.on('command', checked(hubCommandSchema, options.command));
  socket.on('pairing', checked(pairingMessageSchema, ({ until }) => options.pair(until)));
  socket.on('release', (forgotten) => {
    options.release();
    forgotten();
    heartbeat();
  });
  socket.on('probe', here => here());
  socket.on('disconnect', () => status.linked = false);

  events.on('pairing', news => status.linked && socket.emit('pairing:news', news));
  events.on('radio', heartbeat);
  events.on('jumped', heartbeat);
  const stopHeartbeat = every(clock, TIMINGS.heartbeat, heartbeat);

  return {
    socket,
    flush: delivery.flush,
    stop() {
      stopHeartbeat();
      delivery.stop();
      hangUp();
    },
  };
}
