import type { Snapshot } from '@porchlight/contract/homes';
import { accountRoutes } from '@porchlight/contract/accounts';
import { homeRoutes } from '@porchlight/contract/homes';
import { useReach } from '@/stores/connection-store';
import { loadSnapshot, updateSnapshot } from '@/stores/home-store';
import { useSession } from '@/stores/session-store';
import { call } from './api/call';
import { changeSession, endSession } from './session';

type Change = (snapshot: Snapshot) => Snapshot;
type Read = { pushed: Change[]; stillWanted: () => boolean; done: Promise<boolean>; next?: Promise<boolean> };

let reading: Read | undefined;

/** Applies what the socket has pushed. A read under way may be older than it, so it is applied to that too. */
export function applyPushed(change: Change): void {
  reading?.pushed.push(change);
  updateSnapshot(change);
}

function startRead(): Read {
  const { token, homeId } = useSession.getState();
  const stillWanted = () => useSession.getState().token === token && useSession.getState().homeId === homeId;
  const read: Read = {
    pushed: [],
    stillWanted,
    done: call(homeRoutes.read).catch(() => null).then((fresh) => {
      if (reading !== read)
        return false;
      reading = undefined;
      if (!stillWanted())
        return false;
      if (!fresh) {
        useReach.setState({ server: 'serverUnreachable' });
        return false;
      }
      useSession.setState({ homeId: fresh.home?.id ?? null });
      loadSnapshot(read.pushed.reduce((snapshot, change) => change(snapshot), fresh));
      return true;
    }),
  };
  return read;
}

/** Settles once a read begun after this call has ended, and answers whether it worked. Many calls share one read. */
export async function refreshHome(): Promise<boolean> {
  if (useSession.getState().token === null)
    return false;
  if (reading?.stillWanted()) {
    // After a failure the connection starts afresh, and reads again when it is back.
    reading.next ??= reading.done.then(worked => worked && refreshHome());
    return reading.next;
  }
  reading = startRead();
  return reading.done;
}

export async function refreshAccount(): Promise<void> {
  const { token } = useSession.getState();
  const account = await call(accountRoutes.read).catch(() => null);
  if (account && useSession.getState().token === token)
    useSession.setState({ account });
}

/** Starts afresh at that home's first screen. With null, the server picks the user's first home. */
export async function switchHome(homeId: string | null): Promise<void> {
  changeSession({ homeId });
  await Promise.all([
    refreshHome(),
    refreshAccount(),
  ]);
}

/** Works without a connection too: the server's copy of the session then runs out by itself. */
export async function signOut(): Promise<void> {
  call(accountRoutes.signOut).catch(() => null);
  await endSession();
}
