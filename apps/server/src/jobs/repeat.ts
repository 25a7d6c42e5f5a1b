import type { Clock } from '@porchlight/domain/clock';
import type { Logger } from 'pino';
import { every } from '@porchlight/domain/clock';
import pLimit from 'p-limit';

export function createRepeater(clock: Clock, log: Logger) {
  const stops: (() => Promise<void>)[] = [];
  return {
    repeat(period: number, work: () => Promise<unknown>): void {
      const inTurn = pLimit(1);
      const cancel = every(clock, period, () => {
        if (inTurn.pendingCount === 0)
          inTurn(work).catch(err => log.error({ err }, 'Periodic work failed'));
      });
      stops.push(() => {
        cancel();
        return inTurn(() => {});
      });
    },
    stop: () => Promise.all(stops.map(stop => stop())),
  };
}
