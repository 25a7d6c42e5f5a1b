import type { LiveReport } from '@porchlight/contract/hub-socket';
import type { HubContext } from '../context';
import type { HubSocket } from './socket';
import type { ExpectReply } from './watchdog';
import { SECOND } from '@porchlight/contract/limits';
import { addressKey } from '@porchlight/contract/values';

const LIVE_EVERY = SECOND / 10;

/** Sends the outbox one batch at a time, and live readings beside it. */
export function startDelivery({ outbox, store, events, status }: HubContext, socket: HubSocket, expectReply: ExpectReply) {
  const live = new Map<string, LiveReport>();
  const awaitingEmpty: (() => void)[] = [];
  let busy = false;
  let pause: NodeJS.Timeout | undefined;
  let liveTimer: NodeJS.Timeout | undefined;

  const release = (): void => awaitingEmpty.splice(0).forEach(resolve => resolve());

  function drain(): void {
    if (status.linked && busy)
      return;
    const batch = status.linked && outbox.nextBatch();
    if (!batch)
      return release();
    busy = true;
    socket.emit('outbox', batch, expectReply(({ stored }) => {
      if (stored) {
        outbox.delivered(batch);
        resume();
      }
      else {
        pause = setTimeout(resume, SECOND * (0.5 + Math.random()));
      }
    }));
  }

  function resume(): void {
    clearTimeout(pause);
    busy = false;
    drain();
  }

  function sendLive(): void {
    clearTimeout(liveTimer);
    if (status.linked && live.size > 0) {
      socket.emit('live', [
        ...live.values(),
      ]);
    }
    live.clear();
    liveTimer = undefined;
  }

  socket.on('disconnect', release);
  store.events.on('flushed', drain);
  events.on('urgent', drain);
  events.on('linked', resume);
  events.on('live', (report) => {
    live.set(addressKey(report), report);
    liveTimer ??= setTimeout(sendLive, LIVE_EVERY);
  });

  return {
    flush: (): Promise<void> => new Promise((resolve) => {
      events.emit('flush');
      sendLive();
      awaitingEmpty.push(resolve);
      drain();
    }),
    stop(): void {
      store.events.off('flushed', drain);
      clearTimeout(pause);
      clearTimeout(liveTimer);
    },
  };
}
