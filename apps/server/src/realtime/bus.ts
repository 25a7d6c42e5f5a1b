import type { Logger } from 'pino';
import type { Server } from 'socket.io';
import type { Database } from '../database/connect';
import type { Envelope } from './in-order';
import type { Signals } from './signals';
import { createAdapter } from '@socket.io/postgres-adapter';
import { getTableName } from 'drizzle-orm';
import { newId } from '../database/columns';
import { openPool } from '../database/connect';
import { socketAttachments } from '../database/tables';
import { inOrder } from './in-order';

type Name = keyof Signals;
type Signal = [Name, Signals[Name]];

export type Bus = {
  /** Resolves once this process's listeners are done. It never rejects. */
  publish: <N extends Name>(name: N, signal: Signals[N]) => Promise<void>;
  /** Returns a function that stops listening. */
  on: <N extends Name>(name: N, listener: (signal: Signals[N]) => unknown) => () => void;
  close: () => Promise<void>;
};

// An empty envelope this often shows the other processes a loss that no later signal would.
const PULSE_MS = 500;

/** Listeners here hear a signal at once. The other processes get each turn's signals in one notification. */
export function createBus(io: Server, db: Database, log: Logger): Bus {
  const listeners = new Map<Name, Set<(signal: never) => unknown>>();
  const from = newId();
  let seq = 0;
  let outgoing: Signal[] = [];

  const pool = openPool({ connectionString: db.$client.options.connectionString, max: 3 });
  // The adapter takes a new connection when its listening one ends, and never hands the old one back.
  pool.on('connect', client => client.once('end', () => client.listenerCount('notification') > 0 && client.release(true)));
  io.adapter(createAdapter(pool, {
    tableName: getTableName(socketAttachments),
  }));

  async function raise([name, signal]: Signal): Promise<void> {
    try {
      await Promise.all(Array.from(listeners.get(name) ?? [], listener => listener(signal as never)));
    }
    catch (err) {
      log.error({ err, signal: name }, 'A signal was not handled');
    }
  }

  function send(): void {
    io.serverSideEmit('signals', { from, seq: ++seq, content: outgoing } satisfies Envelope<Signal[]>);
    outgoing = [];
  }

  const incoming = inOrder<Signal[]>(signals => signals.forEach(raise), () => raise(['missed', null]));
  io.on('signals', incoming.receive);
  const pulse = setInterval(() => {
    send();
    incoming.skipGaps();
  }, PULSE_MS);

  return {
    publish(name, signal) {
      if (outgoing.push([name, signal]) === 1)
        setImmediate(send);
      return raise([name, signal]);
    },
    on(name, listener) {
      const others = listeners.get(name) ?? new Set();
      listeners.set(name, others.add(listener));
      return () => others.delete(listener);
    },
    async close() {
      clearInterval(pulse);
      await new Promise(setImmediate);
      await io.close();
      await pool.end();
    },
  };
}
