import { useEffect } from 'react';
import { toast } from '@/components/ui';
import { useCanSave } from '@/stores/connection-store';
import { useSession } from '@/stores/session-store';
import { getServices } from './services';

export function usePush(): void {
  const signedIn = useSession(session => session.token !== null);
  const reachable = useCanSave();

  useEffect(() => {
    // One that fails is made good at the next connection.
    if (signedIn && reachable)
      getServices().push?.register().catch(() => null);
  }, [signedIn, reachable]);

  useEffect(() => {
    if (signedIn)
      return getServices().push?.onNotification(({ title, body }) => toast.info(title, body));
  }, [signedIn]);
}
