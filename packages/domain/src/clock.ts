export type Cancel = () => void;

/** Time is handed in, so that tests and the console can move it. Both members count milliseconds. */
export type Clock = {
  now: () => number;
  after: (delay: number, run: () => void) => Cancel;
};

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delay, run) {
    const timer = setTimeout(run, delay);
    return () => clearTimeout(timer);
  },
};

/** A clock that jumps over several periods gives one run, not a backlog. */
export function every(clock: Clock, period: number, run: () => void): Cancel {
  let cancel: Cancel;
  const wait = (): void => {
    cancel = clock.after(period, () => {
      wait();
      run();
    });
  };
  wait();
  return () => cancel();
}
