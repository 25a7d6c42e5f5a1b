import type { HubContext } from '../context';

/** `guessed` marks one that began while the hub did not know the time. */
type Countdown = { from: number; length: number; guessed: boolean };

/** Waits that outlive a restart. One that ran out while the hub or its stick was away ends when they are back. */
export function createCountdowns({ store, time, events, status }: HubContext, kind: string, ended: (key: string) => void) {
  const running = store.collection<Countdown>(kind);

  events.on('tick', (now) => {
    for (const [key, countdown] of running) {
      if (countdown.from > now && time.trusted()) {
        running.set(key, { ...countdown, from: now });
      }
      else if (status.radioReady && now >= countdown.from + countdown.length) {
        running.delete(key);
        ended(key);
      }
    }
  });
  events.on('dated', (shift) => {
    for (const [key, { from, length, guessed }] of running) {
      if (guessed)
        running.set(key, { from: from + shift, length, guessed: false });
    }
  });

  return {
    keys: (): string[] => [
      ...running.keys(),
    ],
    start: (key: string, length: number): void => void running.set(key, {
      from: time.now(),
      length,
      guessed: !time.trusted(),
    }),
    cancel: (key: string): boolean => running.delete(key),
    /** Keeps the moment that it began. */
    resize(key: string, length: number): void {
      const countdown = running.get(key);
      if (countdown && countdown.length !== length)
        running.set(key, { ...countdown, length });
    },
  };
}
