import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { Context } from '../context';
import type { Caller } from '../features/access/admit';
import type { Signals } from './signals';
import { appHandshakeSchema } from '@porchlight/contract/app-socket';
import { MINUTE, SECOND } from '@porchlight/contract/limits';
import { admit } from '../features/access/admit';
import { lapsed } from '../features/access/lapsed';
import { ApiError, SERVER_FAULT } from '../http/errors';
import { localRateLimit } from '../http/rate-limit';

type AppSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, Caller>;

function roomOf(scope: { sessionId?: string; userId?: string; homeId?: string | null }): string {
  return `${scope.sessionId ?? ''}/${scope.userId ?? ''}/${scope.homeId ?? ''}`;
}

function enter(socket: AppSocket): void {
  const { sessionId, userId, homeId } = socket.data;
  socket.join([
    { sessionId },
    { userId },
    { userId, homeId },
    { homeId },
  ].map(roomOf));
}

/** Ends the transport rather than the socket, so that the app dials again and learns from the guard where it stands. */
function expel(socket: AppSocket): void {
  socket.rooms.forEach(room => socket.leave(room));
  socket.conn.close();
}

export function acceptApps(io: Server, ctx: Context): void {
  const connections = localRateLimit(ctx, { points: 300, period: MINUTE });
  const apps = io.of('/');
  const socketsIn = (room: string): AppSocket[] => [
    ...apps.adapter.rooms.get(room) ?? [],
  ].flatMap(id => apps.sockets.get(id) ?? []);

  async function expelLapsed(): Promise<void> {
    const sockets: AppSocket[] = [
      ...apps.sockets.values(),
    ];
    const callers = await lapsed(ctx.db, sockets.map(socket => socket.data));
    sockets.filter(socket => callers.has(socket.data)).forEach(expel);
  }

  function deliver({ homeId, messages, alerted }: Signals['news']): void {
    for (const socket of socketsIn(roomOf({ homeId }))) {
      for (const [name, message] of messages) {
        const alert = name === 'event:new' && alerted?.[message.id]?.includes(socket.data.userId);
        socket.emit(name, alert
          ? { ...message, alert }
          : message);
      }
    }
  }

  let accessEndings = 0;
  apps.use(async (socket, next) => {
    try {
      const { token = '', homeId } = appHandshakeSchema.safeParse(socket.handshake.auth).data ?? {};
      // Access that ends while the guard is at work would find this socket in no room yet.
      for (let seen = -1; seen !== accessEndings;) {
        seen = accessEndings;
        socket.data = await admit(ctx, { token, homeId }, homeId ? 'member' : 'user');
      }
      await connections.take(socket.data.userId);
      next();
    }
    catch (error) {
      const data = error instanceof ApiError
        ? error.reply
        : SERVER_FAULT;
      next(Object.assign(new Error(data.message), { data }));
    }
  });
  apps.on('connection', (socket) => {
    enter(socket);
    // Apps only listen.
    socket.onAny(() => socket.disconnect(true));
  });

  ctx.bus.on('news', deliver);
  ctx.bus.on('personal', ({ userId, message: [name, message] }) => apps.local.to(roomOf({ userId })).emit(name, message));
  ctx.bus.on('accessEnded', (scope) => {
    accessEndings++;
    socketsIn(roomOf(scope)).forEach(expel);
  });
  ctx.bus.on('admitted', ({ userId, homeId }) => {
    for (const socket of socketsIn(roomOf({ userId })).filter(socket => socket.data.homeId === null)) {
      socket.data.homeId = homeId;
      enter(socket);
      socket.emit('home:changed', { homeId });
    }
  });
  // What was lost may have been a removal, and is certainly missing from the apps.
  ctx.bus.on('missed', () => apps.sockets.forEach(expel));
  ctx.repeat(30 * SECOND, expelLapsed);
}
