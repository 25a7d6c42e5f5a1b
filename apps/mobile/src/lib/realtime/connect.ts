import { SECOND } from '@porchlight/contract/limits';
import { io } from 'socket.io-client';
import { queryClient } from '@/lib/api/query-client';
import { getServices } from '@/lib/services';
import { applyPushed, refreshAccount, refreshHome } from '@/lib/sync';
import { useReach } from '@/stores/connection-store';
import { updateSnapshot, useHomeCache } from '@/stores/home-store';
import { withHubStatus, withReport } from '@/stores/snapshot-changes';
import { deliver, onMessage } from './messages';

const BACKOFF = { first: SECOND, longest: 10 * SECOND };

export type LiveConnection = { reconnect: () => void; close: () => void };

/**
 * Keeps the snapshot current: reads it at each connect, and patches it in between. Whatever goes wrong (a lost socket, a
 * refusal, a call without a reply) is mended in one way, by connecting again.
 */
export function connect(auth: { token: string; homeId: string | null }): LiveConnection {
  const socket = io(getServices().serverUrl, {
    auth,
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    timeout: 5 * SECOND,
  });
  let failures = 0;
  let waiting: ReturnType<typeof setTimeout> | undefined;
  let attempt = 0;

  function reconnect(): void {
    clearTimeout(waiting);
    waiting = undefined;
    attempt += 1;
    if (useReach.getState().server === 'live')
      useReach.setState({ server: 'connecting' });
    socket.disconnect().connect();
  }

  function fail(): void {
    if (waiting !== undefined)
      return;
    // The jitter keeps every phone from coming back at the same moment after the server restarts.
    waiting = setTimeout(reconnect, Math.min(BACKOFF.first * 2 ** failures, BACKOFF.longest) * (0.5 + Math.random() / 2));
    failures += 1;
    attempt += 1;
    useReach.setState({ server: 'serverUnreachable' });
  }

  socket.on('connect', async () => {
    const began = attempt;
    const worked = await refreshHome();
    if (attempt !== began)
      return;
    if (!worked)
      return fail();
    failures = 0;
    useReach.setState({ server: 'live' });
    void refreshAccount();
    void queryClient.invalidateQueries();
  });
  socket.on('connect_error', (error) => {
    // Only a refusal has data. The API then says whether the session or the membership has ended.
    if ('data' in error)
      void refreshHome();
    fail();
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect')
      void refreshHome();
    if (reason !== 'io client disconnect')
      fail();
  });
  socket.onAny(deliver);
  // A quiet home is still current for as long as the server is heard.
  socket.io.on('ping', () => updateSnapshot(snapshot => snapshot));

  useReach.setState({ server: 'connecting' });
  if (useHomeCache.getState().currentAt === null)
    void refreshHome();

  const stops = [
    onMessage('report', report => applyPushed(snapshot => withReport(snapshot, report))),
    onMessage('hub:status', status => applyPushed(snapshot => withHubStatus(snapshot, status))),
    onMessage('home:changed', () => void refreshHome()),
    useReach.subscribe((reach, before) => reach.server === 'serverUnreachable' && before.server === 'live' && fail()),
  ];

  return {
    reconnect,
    close() {
      attempt += 1;
      clearTimeout(waiting);
      stops.forEach(stop => stop());
      socket.disconnect();
    },
  };
}
