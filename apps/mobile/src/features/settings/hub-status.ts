import type { Hub } from '@porchlight/contract/hubs';

export function getHubStatus(hub: Hub): 'online' | 'offline' | 'radioDown' {
  if (!hub.online)
    return 'offline';
  return hub.radioReady ? 'online' : 'radioDown';
}
