import { once } from 'node:events';
import { createServer } from 'node:http';
import { batchSchema, entrySchema } from '@porchlight/contract/hub-outbox';
import { HUB_NAMESPACE, hubHandshakeSchema } from '@porchlight/contract/hub-socket';
import { LIMITS } from '@porchlight/contract/limits';
import { Server } from 'socket.io';
import { toIso } from './config';

/** The server side of the hub protocol on a loopback port. It validates and records messages, and can inject faults. */
export async function startFakeServer(clock) {
  const http = createServer().listen(0, '127.0.0.1');
  await once(http, 'listening');
  const io = new Server(http, { maxHttpBufferSize: LIMITS.socketMessageBytes });
  const lastSeqByRun = new Map();
  const server = {
    url: `http://127.0.0.1:${http.address().port}`,
    socket: undefined,
    handshakes: [],
    heartbeats: [],
    /** Every batch received, including retries. */
    batches: [],
    /** Outbox entries, deduplicated by `runId` and `seq` as the real server does. */
    entries: [],
    liveReports: [],
    pairingNews: [],
    faults: {
      rejectedHandshakeCount: 0,
      rejectedBatchCount: 0,
      lostReplyCount: 0,
      withholdWelcome: false,
    },
    close: () => io.close(),
  };

  function consumeFault(name) {
    const isActive = server.faults[name] > 0;
    if (isActive)
      server.faults[name]--;
    return isActive;
  }

  function handleBatch(batch, reply) {
    const { runId, items } = batchSchema.parse(batch);
    server.batches.push(batch);
    if (consumeFault('rejectedBatchCount'))
      return reply({ stored: false });
    const lastSeq = lastSeqByRun.get(runId) ?? 0;
    server.entries.push(...items.filter(item => item.seq > lastSeq).map(item => entrySchema.parse(item.entry)));
    lastSeqByRun.set(runId, Math.max(items.at(-1).seq, lastSeq));
    return consumeFault('lostReplyCount')
      ? server.socket.conn.close()
      : reply({ stored: true });
  }

  io.of(HUB_NAMESPACE)
    .use((socket, next) => {
      server.handshakes.push(hubHandshakeSchema.parse(socket.handshake.auth));
      next(consumeFault('rejectedHandshakeCount')
        ? new Error('Handshake rejected')
        : undefined);
    })
    .on('connection', (socket) => {
      server.socket = socket;
      socket.on('heartbeat', (status, reply) => {
        server.heartbeats.push(status);
        reply({
          now: toIso(clock.now()),
        });
      });
      socket.on('outbox', handleBatch);
      socket.on('live', reports => server.liveReports.push(...reports));
      socket.on('pairing:news', news => server.pairingNews.push(news));
      if (!server.faults.withholdWelcome) {
        socket.emit('welcome', {
          now: toIso(clock.now()),
          claimed: true,
        });
      }
    });
  return server;
}
