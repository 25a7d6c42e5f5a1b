import { hubRoutes } from '@porchlight/contract/hubs';
import { SECOND, TIMINGS } from '@porchlight/contract/limits';
import { useEffect } from 'react';
import { call } from '@/lib/api/call';
import { useWrite } from '@/lib/api/hooks';
import { useServerNow } from '@/lib/time';
import { useCanControl } from '@/stores/connection-store';
import { useSnapshot } from '@/stores/home-store';
import { useSession } from '@/stores/session-store';

/** Starts pairing mode once the hub is reachable, and stops it on unmount. */
export function usePairing() {
  const canControl = useCanControl();
  const homeId = useSession(session => session.homeId);
  const pairingUntil = useSnapshot(snapshot => snapshot.hub?.pairingUntil);
  const now = useServerNow(SECOND);
  const { mutate, isIdle, isPending, error } = useWrite(hubRoutes.startPairing, { refreshesHome: true, inlineError: true });

  useEffect(() => {
    if (canControl && isIdle)
      mutate();
  }, [canControl, isIdle, mutate]);

  useEffect(() => {
    if (isIdle)
      return;
    return () => {
      // A failure is harmless: the hub stops by itself at `pairingUntil`.
      if (useSession.getState().homeId === homeId)
        call(hubRoutes.stopPairing).catch(() => null);
    };
  }, [isIdle, homeId]);

  function getRemainingMs(): number {
    if (isIdle || isPending)
      return TIMINGS.pairing;
    return pairingUntil
      ? Math.min(TIMINGS.pairing, Date.parse(pairingUntil) - now)
      : 0;
  }

  return {
    remainingSeconds: Math.ceil(getRemainingMs() / SECOND),
    error,
    canControl,
    restartPairing: () => mutate(),
  };
}
