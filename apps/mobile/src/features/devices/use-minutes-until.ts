import { MINUTE, SECOND } from '@porchlight/contract/limits';
import { useServerNow } from '@/lib/time';

/** Prevents a new 15 min countdown from rounding up to 16 min. */
const CLOCK_SKEW_TOLERANCE = 3 * SECOND;

/** The minutes until the ISO 8601 `deadline`, rounded up, and at least 1. */
export function useMinutesUntil(deadline: string): number {
  const remainingMs = Date.parse(deadline) - useServerNow(SECOND) - CLOCK_SKEW_TOLERANCE;
  return Math.max(1, Math.ceil(remainingMs / MINUTE));
}
