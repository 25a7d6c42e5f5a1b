import type { Setting } from '@porchlight/contract/commands';
import type { DeviceState } from '@porchlight/contract/devices';
import type { EntryOf } from '@porchlight/contract/hub-outbox';
import type { Report } from '@porchlight/contract/reports';
import type { DeviceRow } from '../devices/tables';
import type { Telling } from '../events/wording';
import type { Intake } from './intake';
import { LOW_BATTERY_PERCENT } from '@porchlight/contract/limits';
import { patchFromReading } from '@porchlight/domain/device-state';
import { addDeviceEvent } from '../events/add-events';
import { tellSetting } from '../events/wording';
import { devicesAt } from './intake';

// Well above LOW_BATTERY_PERCENT, as a battery's reading varies with temperature.
const REPLACED_BATTERY_PERCENT = 40;

/** What a remote or a wall switch did. A device's first word about itself is no change. */
function settingBehind(report: Report, before: DeviceState): Setting | null {
  const coloured = (before.hue ?? before.ctKelvin) !== null;
  if (report.attr === 'on' && report.value !== (before.on ?? report.value))
    return { cluster: 'onoff', value: report.value };
  if (report.attr === 'level' && report.value !== (before.level ?? report.value))
    return { cluster: 'level', value: report.value };
  if (report.attr === 'ctKelvin' && coloured && report.value !== before.ctKelvin)
    return { cluster: 'ct', value: report.value };
  if (report.attr === 'hue' && coloured && report.value !== before.hue) {
    return {
      cluster: 'color',
      value: { hue: report.value, sat: before.sat ?? 0 },
    };
  }
  return null;
}

/** Each report of motion is news, as a sensor that pulses says nothing in between. */
function tellSensing(report: Report, { name, state }: DeviceRow): Telling | null {
  if (report.attr === 'contactOpen' && report.value !== Boolean(state.contactOpen)) {
    return report.value
      ? { topic: 'open', summary: `${name} opened` }
      : { topic: 'close', summary: `${name} closed` };
  }
  if (report.attr === 'motion' && (report.value || state.motion)) {
    return report.value
      ? { topic: 'motion', summary: `${name} detected motion` }
      : { topic: 'clear', summary: `${name} is clear` };
  }
  return null;
}

function applyHealth(report: Report, device: DeviceRow): Telling | null {
  const { name, online, batteryLow } = device;
  if (report.attr === 'online' && report.value !== online) {
    device.online = report.value;
    return report.value
      ? { topic: 'online', summary: `${name} is back online` }
      : { topic: 'offline', summary: `${name} went offline` };
  }
  if (report.attr === 'battery') {
    device.battery = report.value;
    device.batteryLow = report.value <= (batteryLow ? REPLACED_BATTERY_PERCENT : LOW_BATTERY_PERCENT);
    if (device.batteryLow && !batteryLow)
      return { topic: 'lowBattery', summary: `${name} has a low battery (${report.value} %)` };
  }
  return null;
}

export function applyReport(intake: Intake, { type, ...report }: EntryOf<'report'>): void {
  const { change } = intake;
  const [device] = devicesAt(intake, [report]);
  // People switch natural lighting on. The hub only ends it.
  if (!device || (report.attr === 'naturalLight' && report.value && !device.state.naturalLight))
    return;
  intake.touched.add(device);
  change.messages.push([
    'report',
    { ...report, deviceId: device.id },
  ]);

  const health = applyHealth(report, device);
  if (health) {
    addDeviceEvent(change, device, {
      ...health,
      kind: 'hub',
      source: 'sensor',
      at: report.ts,
    });
  }
  const sensing = tellSensing(report, device);
  if (sensing) {
    addDeviceEvent(change, device, {
      ...sensing,
      kind: 'sensor',
      source: 'sensor',
      at: report.ts,
    });
  }
  const setting = report.source === 'remote' && settingBehind(report, device.state);
  const switching = setting && tellSetting(device.name, setting);
  if (switching) {
    const [remote] = devicesAt(intake, report.remote
      ? [report.remote]
      : []);
    addDeviceEvent(change, device, {
      ...switching,
      kind: 'state',
      source: 'remote',
      actor: remote?.name ?? null,
      at: report.ts,
    });
  }

  const patch = patchFromReading(report);
  if (!patch)
    return;
  const changed = sensing || device.state[report.attr as keyof typeof patch] !== report.value;
  change.setupChanged ||= report.attr === 'naturalLight' && Boolean(changed);
  device.state = {
    ...device.state,
    ...patch,
    ...changed && { updatedAt: report.ts },
  };
}
