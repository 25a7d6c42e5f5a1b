import type { HubConfig } from '@porchlight/contract/hub-config';
import type { HubCommand, HubHandshake } from '@porchlight/contract/hub-socket';
import type * as z from 'zod';
import type { HubContext } from '../context';
import { configMessageSchema, hubCommandSchema, pairingMessageSchema, welcomeSchema } from '@porchlight/contract/hub-socket';
import { SECOND, TIMINGS } from '@porchlight/contract/limits';
import { every } from '@porchlight/domain/clock';
import manifest from '../../package.json' with { type: 'json' };
import { startDelivery } from './delivery';
import { dial } from './socket';
import { createWatchdog } from './watchdog';

// A heartbeat with a longer round trip is too imprecise as a time sample.
const MAX_SAMPLE_ROUND_TRIP = 3 * SECOND;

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
  let handshakeSentAt = time.monotonic();

  function createHandshake(): HubHandshake {
    handshakeSentAt = time.monotonic();
    return {
      secret: options.secret,
      firmware: manifest.version,
      ...(store.own.get('resetUntold') && { reset: true }),
    };
  }

  const { socket, hangUp } = dial(options.server, createHandshake, log);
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
      const roundTrip = time.monotonic() - sent;
      const serverTime = Date.parse(now);
      if (roundTrip >= 0 && roundTrip <= MAX_SAMPLE_ROUND_TRIP && Number.isFinite(serverTime))
        time.applyServerTime(serverTime, roundTrip);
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
    // A welcome can be delayed for long, so it is used only until a heartbeat has given a better sample.
    if (!time.fromServer())
      time.applyServerTime(Date.parse(now), Math.max(0, time.monotonic() - handshakeSentAt));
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
  socket.on('release', (acknowledge) => {
    options.release();
    // If the deletion is lost in a restart, the server must still have the release pending.
    store.runAfterCommit(acknowledge);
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
