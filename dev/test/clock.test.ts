import { HOUR, MINUTE } from '@porchlight/contract/limits';
import { describe, expect, it, vi } from 'vitest';
import { createSettableClock } from '../clock';

const START = Date.parse('2030-06-21T12:00:00Z');

function createFrozenClock() {
  return createSettableClock({ start: START, frozen: true });
}

describe('settable clock', () => {
  it('keeps running from the time that was set', async () => {
    const clock = createSettableClock();

    clock.set(START);
    await new Promise(resolve => clock.after(5, resolve));

    expect(clock.now()).toBeGreaterThanOrEqual(START + 5);
    expect(clock.now()).toBeLessThan(START + HOUR);
  });

  it('runs the callbacks that a forward step makes due, earliest first', () => {
    const clock = createFrozenClock();
    const firedDelays = [];
    for (const delay of [2 * MINUTE, 2 * HOUR, MINUTE])
      clock.after(delay, () => firedDelays.push(delay));

    clock.set(START + HOUR);

    expect(firedDelays).toEqual([MINUTE, 2 * MINUTE]);
  });

  it('keeps the remaining delay of a callback across a backward step', async () => {
    const clock = createFrozenClock();
    const fireTimes = [];
    clock.after(MINUTE, () => fireTimes.push(clock.now()));

    clock.set(START - HOUR);
    await clock.advance(2 * MINUTE);

    expect(fireTimes).toEqual([START - HOUR + MINUTE]);
  });

  it('does not run a cancelled callback', () => {
    const clock = createFrozenClock();
    const callback = vi.fn();
    const cancel = clock.after(MINUTE, callback);

    cancel();
    clock.set(START + HOUR);

    expect(callback).not.toHaveBeenCalled();
  });

  it('advances through a callback that an earlier one scheduled asynchronously', async () => {
    const clock = createFrozenClock();
    const fireTimes = [];
    clock.after(MINUTE, () => queueMicrotask(() => clock.after(MINUTE, () => fireTimes.push(clock.now()))));

    await clock.advance(HOUR);

    expect(fireTimes).toEqual([START + 2 * MINUTE]);
    expect(clock.now()).toBe(START + HOUR);
  });
});
