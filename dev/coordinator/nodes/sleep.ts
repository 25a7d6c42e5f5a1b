import type { Clock } from '@porchlight/domain/clock';
import { SECOND } from '@porchlight/contract/limits';

export type Sleep = {
  isAwake: () => boolean;
  wake: (duration?: number) => void;
  doze: () => void;
  /** The answer withdraws the work, and says whether it was still waiting. */
  onWaking: (work: () => void) => () => boolean;
};

const AWAKE_AFTER_SPEAKING = 5 * SECOND;

export function createSleep(sleeps: boolean, clock: Clock): Sleep {
  const held = new Set<() => void>();
  let awakeUntil = 0;
  return {
    isAwake: () => !sleeps || clock.now() < awakeUntil,
    wake(duration = AWAKE_AFTER_SPEAKING) {
      awakeUntil = Math.max(awakeUntil, clock.now() + duration);
      for (const work of held) {
        held.delete(work);
        work();
      }
    },
    doze() {
      awakeUntil = 0;
    },
    onWaking(work) {
      held.add(work);
      return () => held.delete(work);
    },
  };
}
