import type { HubHandshake } from '@porchlight/contract/hub-socket';
import type { Server } from 'socket.io';
import type { Context } from '../../context';
import type { HubConnection } from './connection';
import type { HubSocket } from './hub-socket';
import proxyAddr from '@fastify/proxy-addr';
import { HUB_NAMESPACE, hubHandshakeSchema } from '@porchlight/contract/hub-socket';
import { SECOND } from '@porchlight/contract/limits';
import pLimit from 'p-limit';
import { isoNow } from '../../context';
import { localRateLimit } from '../../http/rate-limit';
import { watchCommands } from '../commands/watch-commands';
import { createIngester } from '../ingest/ingest';
import { openConnection } from './connection';
import { hangUp } from './hub-socket';
import { watchPresence } from './presence';
import { createRegistrar } from './register';
import { announceStatus, noteStatus, underConnection } from './status';

/** The hubs that have dialled this process. */
export function acceptHubs(io: Server, ctx: Context): { close: () => Promise<void> } {
  const connections = new Map<string, HubConnection>();
  const register = createRegistrar(ctx);
  const ingester = createIngester(ctx);
  const noteSent = watchCommands(ctx);
  const messages = localRateLimit(ctx, { points: 5000, period: 10 * SECOND });
  // When every hub dials at once, most of the database's connections stay free for people.
  const admitting = pLimit(4);
  const underWay = new Set<Promise<void>>();
  let closing = false;

  async function admit(socket: HubSocket, handshake: HubHandshake): Promise<HubConnection | undefined> {
    const hub = socket.connected && await register(handshake, proxyAddr(socket.request, ctx.settings.TRUST_PROXY));
    if (!hub)
      return;
    if (!socket.connected) {
      await noteStatus(ctx, { online: false }, underConnection(hub));
      return;
    }
    ctx.bus.publish('hubConnected', { hubId: hub.id, connectionId: hub.connectionId });
    const connection = openConnection(ctx, socket, { hub, ingester });
    connections.set(hub.id, connection);
    socket.onAny(() => {
      connection.heardAt = ctx.clock.now();
      messages.take(hub.id).catch(() => hangUp(socket));
    });
    socket.emit('welcome', {
      now: isoNow(ctx),
      claimed: hub.homeId !== null,
    });
    announceStatus(ctx, hub);
    await connection.sync();
    return connection;
  }

  async function attend(socket: HubSocket): Promise<void> {
    const connection = await admitting(admit, socket, socket.data).catch(err => ctx.log.warn({ err }, 'A hub could not be admitted'));
    if (!connection)
      return hangUp(socket);
    await connection.ended;
    if (connections.get(connection.hubId) === connection)
      connections.delete(connection.hubId);
  }

  const namespace = io.of(HUB_NAMESPACE);
  namespace.use((socket, next) => {
    socket.data = hubHandshakeSchema.safeParse(socket.handshake.auth).data;
    next(socket.data
      ? undefined
      : new Error('A hub must present its secret and firmware'));
  });
  namespace.on('connection', (socket) => {
    if (closing)
      return hangUp(socket);
    const attending = attend(socket).finally(() => underWay.delete(attending));
    underWay.add(attending);
  });

  ctx.bus.on('hubChanged', ({ hubId }) => connections.get(hubId)?.sync());
  ctx.bus.on('command', ({ hubId, command }) => connections.get(hubId)?.command(command).then(() => noteSent(command.cmdId)));
  ctx.bus.on('hubConnected', ({ hubId, connectionId }) => {
    const earlier = connections.get(hubId);
    if (earlier && earlier.connectionId < connectionId)
      hangUp(earlier.socket);
  });
  watchPresence(ctx, connections);

  return {
    async close() {
      closing = true;
      namespace.sockets.forEach(hangUp);
      await Promise.all(underWay);
    },
  };
}
