// The only place that decides which events alert which users.
import type { HomeEvent } from '@porchlight/contract/events';
import type { Mode } from '@porchlight/contract/values';
import type { Recipient } from './recipients';
import type { notifyPrefs } from './tables';
import { TIMINGS } from '@porchlight/contract/limits';
import { DEFAULT_NOTIFY_PREF } from './tables';

export type Alert = { event: HomeEvent; recipient: Recipient };

export type AlertState = {
  recipients: Recipient[];
  /** The stored NotifyPrefs of the events' sensors. */
  notifyPrefs: (typeof notifyPrefs.$inferSelect)[];
  /** Which of the devices that went offline are sensors. */
  offlineSensorIds: string[];
  currentMode: Mode;
  /** The `home` and `away` events since the oldest detection, oldest first. */
  modeChanges: Pick<HomeEvent, 'topic' | 'at'>[];
};

/** A door closing or motion clearing is not a detection. */
export function isDetection({ topic }: HomeEvent): boolean {
  return topic === 'open' || topic === 'motion';
}

export function isFault({ topic }: HomeEvent): boolean {
  return topic === 'offline' || topic === 'lowBattery';
}

/** A report delayed by an outage is judged by the mode at its own time, which may have changed since. */
function getModeAt(time: string, { currentMode, modeChanges }: AlertState): Mode {
  const nextChange = modeChanges.find(({ at }) => Date.parse(at) > Date.parse(time));
  if (!nextChange)
    return currentMode;
  return nextChange.topic === 'away'
    ? 'home'
    : 'away';
}

function isFaultAlertEnabled({ topic, deviceId }: HomeEvent, { role, options }: Recipient, state: AlertState): boolean {
  if (role !== 'owner')
    return false;
  if (topic === 'lowBattery')
    return options.lowBattery;
  if (deviceId === null)
    return options.hubOffline;
  return options.silentSensor && state.offlineSensorIds.includes(deviceId);
}

function selectDetections(detections: HomeEvent[], { membershipId }: Recipient, state: AlertState): HomeEvent[] {
  const selected: HomeEvent[] = [];
  for (const event of detections) {
    const pref = state.notifyPrefs.find(row => row.membershipId === membershipId && row.deviceId === event.deviceId);
    const { enabled, awayOnly } = pref ?? DEFAULT_NOTIFY_PREF;
    if (!enabled || (awayOnly && getModeAt(event.at, state) !== 'away'))
      continue;

    const lastAlertAt = selected.findLast(other => other.deviceId === event.deviceId)?.at ?? pref?.lastAlertAt;
    // The absolute difference keeps a clock that was set back from suppressing alerts until it catches up.
    const isRepeat = lastAlertAt && Math.abs(Date.parse(event.at) - Date.parse(lastAlertAt)) < TIMINGS.alertRepeat;
    if (!isRepeat)
      selected.push(event);
  }
  return selected;
}

export function decideAlerts(events: HomeEvent[], state: AlertState): Alert[] {
  return state.recipients.flatMap((recipient) => {
    const detections = selectDetections(events.filter(isDetection), recipient, state);
    const faults = events.filter(event => isFault(event) && isFaultAlertEnabled(event, recipient, state));
    return [
      ...detections,
      ...faults,
    ].map(event => ({ event, recipient }));
  });
}
