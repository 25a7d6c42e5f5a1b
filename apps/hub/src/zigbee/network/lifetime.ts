import type { Cancel, Clock } from '@porchlight/domain/clock';

export const STICK_LOST = 'The hub cannot reach its Zigbee stick';

/** A clock whose waits end with one connection to the stick. */
export type Lifetime = Clock & {
  /** herdsman never settles the requests that were waiting when its port closed. This rejects in their place. */
  bound: <Result>(work: Promise<Result>) => Promise<Result>;
  isOver: () => boolean;
  end: () => void;
};

export function createLifetime(clock: Clock): Lifetime {
  const pending = new Set<Cancel>();
  let over = false;

  function track(cancel: Cancel): void {
    if (over)
      cancel();
    else
      pending.add(cancel);
  }

  return {
    now: () => clock.now(),
    after(delay, run) {
      const cancel = clock.after(delay, () => {
        pending.delete(cancel);
        run();
      });
      track(cancel);
      return () => {
        pending.delete(cancel);
        cancel();
      };
    },
    bound: work => new Promise((resolve, reject) => {
      const cancel = (): void => reject(new Error(STICK_LOST));
      track(cancel);
      void work.then(resolve, reject).then(() => pending.delete(cancel));
    }),
    isOver: () => over,
    end() {
      over = true;
      pending.forEach(cancel => cancel());
      pending.clear();
    },
  };
}
