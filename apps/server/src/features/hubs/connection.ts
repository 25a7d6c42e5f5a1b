import type { Heartbeat, LiveReport } from '@porchlight/contract/hub-socket';
import type { Context } from '../../context';
import type { Ingester } from '../ingest/ingest';
import type { Downlink } from './downlink';
import type { HubSocket } from './hub-socket';
import type { LocatedRow } from './status';
import type { HubRow } from './tables';
import { batchSchema } from '@porchlight/contract/hub-outbox';
import { heartbeatSchema, liveReportsSchema } from '@porchlight/contract/hub-socket';
import { pairingNewsSchema } from '@porchlight/contract/hubs';
import { addressKey } from '@porchlight/contract/values';
import pLimit from 'p-limit';
import { isoNow } from '../../context';
import { createDownlink } from './downlink';
import { hangUp } from './hub-socket';
import { noteStatus, underConnection } from './status';

export type HubConnection = Downlink & {
  hubId: string;
  connectionId: string;
  socket: HubSocket;
  heardAt: number;
  /** Resolves once the socket has ended and the hub is recorded as offline. */
  ended: Promise<void>;
};

// A hub waits for each batch to be acknowledged, so only a faulty one gets this far ahead.
const MOST_WAITING = 200;

function answer(reply: unknown, message: object): void {
  if (typeof reply === 'function')
    reply(message);
}

/** A hub's messages are stored one at a time, so that no hub can hold more than one database connection with them. */
export function openConnection(ctx: Context, socket: HubSocket, { hub, ingester }: { hub: LocatedRow; ingester: Ingester }): HubConnection {
  const { id: hubId, connectionId } = hub;
  const inTurn = pLimit(1);
  const live = new Map<string, LiveReport>();
  let lastHeartbeat: Heartbeat = { radioReady: hub.radioReady, configHash: hub.confirmedHash };

  function store(work: () => Promise<void>): Promise<void> {
    if (inTurn.pendingCount > MOST_WAITING)
      hangUp(socket);
    return inTurn(work).catch((err) => {
      ctx.log.warn({ err }, 'What a hub sent could not be stored, and it will reconnect');
      hangUp(socket);
    });
  }

  const connection: HubConnection = {
    ...createDownlink(ctx, { socket, hubId, afterUplink: store }),
    hubId,
    connectionId,
    socket,
    heardAt: ctx.clock.now(),
    ended: new Promise(resolve => socket.once('disconnect', resolve))
      .then(() => store(() => noteStatus(ctx, {
        online: false,
        lastSeen: new Date(connection.heardAt).toISOString(),
      }, underConnection(hub)))),
  };

  socket.on('heartbeat', (message, reply) => {
    const { data } = heartbeatSchema.safeParse(message);
    answer(reply, {
      now: isoNow(ctx),
    });
    if (data && (data.radioReady !== lastHeartbeat.radioReady || data.configHash !== lastHeartbeat.configHash)) {
      const fields: Partial<HubRow> = { radioReady: data.radioReady, confirmedHash: data.configHash };
      if (data.radioReady !== lastHeartbeat.radioReady)
        fields.radioStatusSince = isoNow(ctx);
      lastHeartbeat = data;
      store(() => noteStatus(ctx, fields, underConnection(hub)));
    }
  });

  socket.on('outbox', (message, reply) => {
    const { data } = batchSchema.safeParse(message);
    store(async () => {
      if (data && socket.connected)
        await ingester.ingestBatch(hubId, data);
      answer(reply, {
        stored: Boolean(data),
      });
    });
  });

  socket.on('live', (message) => {
    const waiting = live.size > 0;
    liveReportsSchema.safeParse(message).data?.forEach(report => live.set(addressKey(report), report));
    if (!waiting && live.size > 0) {
      store(() => {
        const reports = [
          ...live.values(),
        ];
        live.clear();
        return ingester.ingestLive(hubId, reports);
      });
    }
  });

  socket.on('pairing:news', (message) => {
    const { data } = pairingNewsSchema.safeParse(message);
    if (data)
      store(() => ingester.ingestPairingNews(hubId, data));
  });

  return connection;
}
