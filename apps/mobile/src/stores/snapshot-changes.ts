import type { AppMessages } from '@porchlight/contract/app-socket';
import type { Device } from '@porchlight/contract/devices';
import type { Snapshot } from '@porchlight/contract/homes';
import type { HubStatus } from '@porchlight/contract/hubs';
import type { StatePatch } from '@porchlight/domain/device-state';
import { patchFromReading } from '@porchlight/domain/device-state';

type Report = AppMessages['report'];

export function applyStatePatch(device: Device, patch: StatePatch & { updatedAt?: string }): Device {
  return {
    ...device,
    state: {
      ...device.state,
      ...patch,
    },
  };
}

function reported(device: Device, report: Report): Device {
  if (report.attr === 'online' || report.attr === 'battery') {
    return device[report.attr] === report.value
      ? device
      : { ...device, [report.attr]: report.value };
  }
  const patch = patchFromReading(report);
  return patch
    ? applyStatePatch(device, { ...patch, updatedAt: report.ts })
    : device;
}

export function withReport(snapshot: Snapshot, report: Report): Snapshot {
  return {
    ...snapshot,
    devices: snapshot.devices.map(device => (device.id === report.deviceId
      ? reported(device, report)
      : device)),
  };
}

export function withHubStatus(snapshot: Snapshot, status: HubStatus): Snapshot {
  return snapshot.hub?.homeId === status.homeId
    ? {
        ...snapshot,
        hub: {
          ...snapshot.hub,
          ...status,
        },
      }
    : snapshot;
}
