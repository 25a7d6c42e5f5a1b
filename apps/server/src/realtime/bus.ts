import type { Logger } from 'pino';
import type { Server } from 'socket.io';
import type { Database } from '../database/connect';
import type { Envelope } from './in-order';
import type { Signals } from './signals';
import { setTimeout as sleep } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import { getTableName } from 'drizzle-orm';
import { newId } from '../database/columns';
import { openPool } from '../database/connect';
import { socketAttachments } from '../database/tables';
import { createReassembler, splitMessage } from './fragments';
import { ANNOUNCEMENT_SEQ, inOrder } from './in-order';

type Name = keyof Signals;
type Signal = [Name, Signals[Name]];

export type Bus = {
  /** Resolves once this process's listeners are done. It never rejects. */
  publish: <N extends Name>(name: N, signal: Signals[N]) => Promise<void>;
  /** Returns a function that stops listening. */
  on: <N extends Name>(name: N, listener: (signal: Signals[N]) => unknown) => () => void;
  close: () => Promise<void>;
};

// A heartbeat is an empty envelope. Its `seq` reveals a lost envelope when no later signal would.
const HEARTBEAT_INTERVAL_MS = 500;
const ANNOUNCEMENT_INTERVAL_MS = 10;
// A new process learns of its peers from their heartbeats. During this period it assumes that it has some.
const PEER_DISCOVERY_PERIOD_MS = 10 * HEARTBEAT_INTERVAL_MS;

/**
 * Local listeners receive a signal at once. Other processes receive the signals of one event loop iteration in one
 * envelope. Resolves when this process receives notifications.
 */
export async function createBus(io: Server, db: Database, log: Logger): Promise<Bus> {
  const listeners = new Map<Name, Set<(signal: never) => unknown>>();
  const from = newId();
  const outgoing: Signal[] = [];
  let seq = 0;
  let isListening = false;
  let discoveryEndsAt = Infinity;

  const pool = openPool({ connectionString: db.$client.options.connectionString, max: 3 });
  pool.on('connect', (client) => {
    client.on('notification', () => isListening = true);
    // The adapter acquires a new client when its LISTEN connection ends, and never releases the old one.
    client.once('end', () => {
      const hasAdapterListener = client.listenerCount('notification') > 1;
      if (hasAdapterListener)
        client.release(true);
    });
  });
  io.adapter(createAdapter(pool, {
    tableName: getTableName(socketAttachments),
  }));

  async function notifyListeners([name, signal]: Signal): Promise<void> {
    try {
      await Promise.all(Array.from(listeners.get(name) ?? [], listener => listener(signal as never)));
    }
    catch (err) {
      log.error({ err, signal: name }, 'A signal listener failed');
    }
  }

  function sendEnvelope(envelopeSeq: number, content: Signal[]): void {
    const envelope: Envelope<Signal[]> = { from, seq: envelopeSeq, content };
    for (const fragment of splitMessage(`${from}/${envelopeSeq}`, envelope))
      io.serverSideEmit('signals', fragment);
  }

  /** With no known peer the notification is skipped, but `seq` still advances, so that an unknown peer detects the gap. */
  async function flushOutgoing(): Promise<void> {
    const signals = outgoing.splice(0);
    if (performance.now() < discoveryEndsAt || await io.sockets.adapter.serverCount() > 1)
      sendEnvelope(++seq, signals);
    else
      seq++;
  }

  async function waitUntilListening(): Promise<void> {
    sendEnvelope(ANNOUNCEMENT_SEQ, []);
    await sleep(ANNOUNCEMENT_INTERVAL_MS);
    if (!isListening)
      await waitUntilListening();
  }

  const incoming = inOrder<Signal[]>(signals => signals.forEach(notifyListeners), () => notifyListeners(['missed', null]));
  io.on('signals', createReassembler(incoming.receive));
  await waitUntilListening();
  discoveryEndsAt = performance.now() + PEER_DISCOVERY_PERIOD_MS;
  const heartbeatTimer = setInterval(() => {
    sendEnvelope(++seq, []);
    incoming.skipGaps();
  }, HEARTBEAT_INTERVAL_MS);

  return {
    publish(name, signal) {
      if (outgoing.push([name, signal]) === 1)
        setImmediate(flushOutgoing);
      return notifyListeners([name, signal]);
    },
    on(name, listener) {
      const others = listeners.get(name) ?? new Set();
      listeners.set(name, others.add(listener));
      return () => others.delete(listener);
    },
    async close() {
      clearInterval(heartbeatTimer);
      await new Promise(setImmediate);
      await io.close();
      await pool.end();
    },
  };
}
