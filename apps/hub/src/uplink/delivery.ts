import type { LiveReport } from '@porchlight/contract/hub-socket';
import type { HubContext } from '../context';
import type { HubSocket } from './socket';
import type { ExpectReply } from './watchdog';
import { SECOND } from '@porchlight/contract/limits';
import { addressKey } from '@porchlight/contract/values';

const LIVE_EVERY = SECOND / 10;

/** Sends the outbox one batch at a time, and live readings beside it. */
export function startDelivery({ outbox, store, events, status }: HubContext, socket: HubSocket, expectReply: ExpectReply): () => void {
  const live = new Map<string, LiveReport>();
  let busy = false;
  let pause: NodeJS.Timeout | undefined;
  let liveTimer: NodeJS.Timeout | undefined;

  function drain(): void {
    const batch = status.linked && !busy && outbox.nextBatch();
    if (!batch)
      return;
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
    if (status.linked) {
      socket.emit('live', [
        ...live.values(),
      ]);
    }
    live.clear();
    liveTimer = undefined;
  }

  store.events.on('flushed', drain);
  events.on('urgent', drain);
  events.on('linked', resume);
  events.on('live', (report) => {
    live.set(addressKey(report), report);
    liveTimer ??= setTimeout(sendLive, LIVE_EVERY);
  });

  return () => {
    store.events.off('flushed', drain);
    clearTimeout(pause);
    clearTimeout(liveTimer);
  };
}
