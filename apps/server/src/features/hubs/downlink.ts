import type { HubCommand } from '@porchlight/contract/hub-socket';
import type { Context } from '../../context';
import type { HubSocket } from './hub-socket';
import type { StatusRow } from './status';
import { eq, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { isoNow } from '../../context';
import { prepared } from '../../database/prepared';
import { hangUp } from './hub-socket';
import { openUntil } from './status';
import { hubs } from './tables';

const findHub = prepared(db => db.select().from(hubs).where(eq(hubs.id, sql.placeholder('hubId'))));

export type Downlink = {
  /** Sends whatever the hub's row wants and this connection has not carried yet. */
  sync: () => Promise<void>;
  isBehind: (hub: StatusRow) => boolean;
  /** Waits its turn, so that a scene reaches the hub before the command that activates it. */
  command: (command: HubCommand) => Promise<unknown>;
};

type Options = {
  socket: HubSocket;
  hubId: string;
  /** Runs work after everything that the hub has sent so far is dealt with. */
  afterUplink: (work: () => Promise<void>) => void;
};

export function createDownlink(ctx: Context, { socket, hubId, afterUplink }: Options): Downlink {
  const inTurn = pLimit(1);
  const nothing = { release: false, configHash: null as string | null, pairingUntil: undefined as string | null | undefined };
  let sent = { ...nothing };

  async function forgotten(): Promise<void> {
    await inTurn(async () => {
      await ctx.db.update(hubs).set({ releasePending: false }).where(eq(hubs.id, hubId));
      sent = { ...nothing };
    });
    await sync();
  }

  async function sendWanted(): Promise<void> {
    const [hub] = await findHub(ctx.db).execute({ hubId });
    if (hub?.releasePending && !sent.release) {
      sent.release = true;
      socket.emit('release', () => afterUplink(forgotten));
    }
    if (!hub?.config || !hub.configHash || hub.releasePending)
      return;
    const pairingUntil = openUntil(hub, isoNow(ctx));
    if (hub.configHash !== sent.configHash)
      socket.emit('config', { hash: hub.configHash, config: hub.config });
    if (pairingUntil !== sent.pairingUntil)
      socket.emit('pairing', { until: pairingUntil });
    sent = { release: false, configHash: hub.configHash, pairingUntil };
  }

  function sync(): Promise<void> {
    return inTurn(sendWanted).catch((err) => {
      ctx.log.warn({ err }, 'A hub could not be brought up to date, and will reconnect');
      hangUp(socket);
    });
  }

  return {
    sync,
    isBehind: hub => (hub.releasePending
      ? !sent.release
      : hub.configHash !== sent.configHash),
    command: command => inTurn(() => socket.emit('command', command)),
  };
}
