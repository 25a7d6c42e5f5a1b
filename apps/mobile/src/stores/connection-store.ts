import type { Snapshot } from '@porchlight/contract/homes';
import { create } from 'zustand';
import { useSnapshot } from './home-store';

type Reach = {
  phoneOnline: boolean;
  /** `live` needs both the socket and a snapshot read since it connected. */
  server: 'connecting' | 'live' | 'serverUnreachable';
};

export type Connection = Reach['server'] | 'phoneOffline' | 'noHub' | 'hubOffline' | 'radioDown';

export const useReach = create<Reach>(() => ({ phoneOnline: true, server: 'connecting' }));

function hubConnection({ hub }: Snapshot): Connection {
  if (!hub)
    return 'noHub';
  if (!hub.online)
    return 'hubOffline';
  return hub.radioReady ? 'live' : 'radioDown';
}

/** The first broken link between the phone and the devices. */
export function useConnection(): Connection {
  const server = useReach(reach => (reach.phoneOnline ? reach.server : 'phoneOffline'));
  const hub = useSnapshot(hubConnection);
  return server === 'live'
    ? hub
    : server;
}

export function useCanControl(): boolean {
  return useConnection() === 'live';
}

export function useCanSave(): boolean {
  return useReach(reach => reach.phoneOnline && reach.server === 'live');
}
