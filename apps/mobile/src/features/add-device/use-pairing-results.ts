import type { PairingNews } from '@porchlight/contract/hubs';
import { useState } from 'react';
import { useMessage } from '@/lib/realtime/messages';
import { useCanSave } from '@/stores/connection-store';
import { useSnapshot } from '@/stores/home-store';

/** The devices that joined (newest first) or rejoined since mount, and the latest status of each address that has not been added. */
export function usePairingResults() {
  const devices = useSnapshot(snapshot => snapshot.devices);
  const [statusByIeee, setStatusByIeee] = useState<Record<string, PairingNews>>({});
  useMessage('pairing:news', status => setStatusByIeee(previous => ({ ...previous, [status.ieee]: status })));

  // The baseline needs a live snapshot: a cached one may lack devices added from another phone.
  const isSnapshotLive = useCanSave();
  const [initialOnlineById, setInitialOnlineById] = useState<Map<string, boolean>>();
  if (isSnapshotLive && !initialOnlineById)
    setInitialOnlineById(new Map(devices.map(device => [device.id, device.online])));
  if (!initialOnlineById)
    return { joinedDevices: [], rejoinedDevices: [], joinStatuses: [] };

  const onlineDevices = devices.filter(device => device.online);
  return {
    joinedDevices: devices.filter(device => !initialOnlineById.has(device.id)).reverse(),
    rejoinedDevices: onlineDevices
      .filter(device => initialOnlineById.has(device.id))
      .filter(device => !initialOnlineById.get(device.id) || device.zigbeeIeee in statusByIeee),
    joinStatuses: Object.values(statusByIeee).filter(({ ieee }) => !onlineDevices.some(device => device.zigbeeIeee === ieee)),
  };
}
