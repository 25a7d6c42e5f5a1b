import { HOUR, MINUTE } from '@porchlight/contract/limits';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { inWindow, windowOf } from '../src/window';
import { timeArbitrary } from './places';

describe('a time window', () => {
  it.each([
    ['08:29:59', false],
    ['08:30:00', true],
    ['16:59:59', true],
    ['17:00:00', false],
  ])('of 08:30–17:00 at +05:30 contains %s: %s', (time, expected) => {
    const window = windowOf({ windowStart: '08:30', windowEnd: '17:00' });
    expect(inWindow(window, Date.parse(`2027-01-15T${time}+05:30`), 5.5 * HOUR)).toBe(expected);
  });

  it('contains exactly the times that its reverse does not', () => {
    const boundsArbitrary = fc.uniqueArray(fc.nat(1439).map(minutes => minutes * MINUTE), { minLength: 2, maxLength: 2 });
    fc.assert(fc.property(boundsArbitrary, timeArbitrary, ([start, end], time) => {
      expect(inWindow({ start, end }, time, 0)).not.toBe(inWindow({ start: end, end: start }, time, 0));
    }), { seed: 1 });
  });
});
