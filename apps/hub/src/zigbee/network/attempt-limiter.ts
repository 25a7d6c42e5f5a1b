import type { Clock } from '@porchlight/domain/clock';
import { HOUR } from '@porchlight/contract/limits';

/** After this many consecutive failures a device gets one attempt an hour, which spares its battery. */
const MAX_IMMEDIATE_ATTEMPTS = 3;

/** Calls `attempt`, unless one for `key` is in progress or `key` is backing off. Rejects if `attempt` rejects. */
type AttemptLimiter = (key: object, attempt: () => Promise<void>) => Promise<void>;

/** For work that is retried on every frame from a device. */
export function createAttemptLimiter(clock: Clock): AttemptLimiter {
  const blockedKeys = new WeakSet<object>();
  const failureCounts = new WeakMap<object, number>();

  return async (key, attempt) => {
    if (blockedKeys.has(key))
      return;
    blockedKeys.add(key);
    try {
      await attempt();
      failureCounts.delete(key);
    }
    catch (error) {
      failureCounts.set(key, (failureCounts.get(key) ?? 0) + 1);
      throw error;
    }
    finally {
      if ((failureCounts.get(key) ?? 0) < MAX_IMMEDIATE_ATTEMPTS)
        blockedKeys.delete(key);
      else
        clock.after(HOUR, () => blockedKeys.delete(key));
    }
  };
}
