import { DAY, HOUR, MINUTE } from '@porchlight/contract/limits';

/** A part of every local day, in milliseconds on the clock face. */
export type Window = { start: number; end: number };

function sinceMidnight(time: string): number {
  return Number(time.slice(0, 2)) * HOUR + Number(time.slice(3)) * MINUTE;
}

export function windowOf(rule: { windowStart: string | null; windowEnd: string | null }): Window | null {
  return rule.windowStart === null || rule.windowEnd === null
    ? null
    : {
        start: sinceMidnight(rule.windowStart),
        end: sinceMidnight(rule.windowEnd),
      };
}

/** A window includes its start, excludes its end, and may cross midnight. `offset` is the home's `utcOffset` at `at`. */
export function inWindow({ start, end }: Window, at: number, offset: number): boolean {
  const face = (at + offset) % DAY;
  return start < end
    ? face >= start && face < end
    : face >= start || face < end;
}
