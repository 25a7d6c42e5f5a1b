import type { Timer } from '@porchlight/contract/automations';
import { useEffect } from 'react';
import { refreshHome } from '@/lib/sync';
import { useCanSave } from '@/stores/connection-store';

/** Refetches the home when a `nextRun` has passed. The server pushes the new value only if the hub reports the run. */
export function useNextRunRefresh(timers: Timer[], now: number): void {
  const isServerReachable = useCanSave();
  const hasStaleNextRun = timers.some(({ nextRun }) => nextRun !== null && Date.parse(nextRun) <= now);

  useEffect(() => {
    if (hasStaleNextRun && isServerReachable)
      void refreshHome();
  }, [hasStaleNextRun, isServerReachable]);
}
