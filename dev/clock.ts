import type { Clock } from '@porchlight/domain/clock';

export type SettableClock = Clock & {
  /** Jumps there and runs on. Going forward, time has passed: what fell due runs once. Going back, waits keep their length. */
  set: (time: number | string) => void;
  /** Moves forward through each wait in turn, letting promises settle at every stop. */
  advance: (duration: number) => Promise<void>;
};

type Wait = { due: number; run: () => void };

const LONGEST_TIMEOUT = 2 ** 31 - 1;

/** A `frozen` clock moves only when it is told to. */
export function createSettableClock(options: { start?: number | string; frozen?: boolean } = {}): SettableClock {
  const real = options.frozen
    ? () => 0
    : () => Date.now();
  let offset = new Date(options.start ?? Date.now()).getTime() - real();
  let timer: NodeJS.Timeout | undefined;
  const waits: Wait[] = [];
  const now = (): number => real() + offset;

  function arm(): void {
    clearTimeout(timer);
    if (waits[0] && !options.frozen)
      timer = setTimeout(runDue, Math.max(0, Math.min(waits[0].due - now(), LONGEST_TIMEOUT)));
  }

  function runDue(): void {
    const until = now();
    while (waits[0] && waits[0].due <= until)
      waits.shift()?.run();
    arm();
  }

  function set(time: number | string): void {
    const step = new Date(time).getTime() - now();
    offset += step;
    if (step < 0)
      waits.forEach(wait => wait.due += step);
    runDue();
  }

  return {
    now,
    set,
    after(delay, run) {
      const wait = { due: now() + delay, run };
      const place = waits.findLastIndex(other => other.due <= wait.due) + 1;
      waits.splice(place, 0, wait);
      if (place === 0)
        arm();
      return () => {
        const index = waits.indexOf(wait);
        if (index >= 0)
          waits.splice(index, 1);
        if (index === 0)
          arm();
      };
    },
    async advance(duration) {
      const end = now() + duration;
      await new Promise(setImmediate);
      while (waits[0] && waits[0].due <= end) {
        set(Math.max(now(), Math.ceil(waits[0].due)));
        await new Promise(setImmediate);
      }
      set(Math.max(now(), end));
    },
  };
}
