import type { DeviceRow } from '../devices/tables';
import type { HomeChange } from '../homes/home-change';
import type { EventDraft } from './store-events';
import { hash } from 'node:crypto';
import { SECOND } from '@porchlight/contract/limits';
import { addEvent } from './store-events';
import { listNames } from './wording';

const GESTURE_PAUSE = 3 * SECOND;
const GRADUAL = new Set(['level', 'color', 'ct']);

/** The steps of one slider drag, or of one held button, make one event. The caller saves the device. */
export function addDeviceEvent(change: HomeChange, device: DeviceRow, draft: EventDraft): void {
  const { gesture } = device;
  // Hashed, as it stays on the device and would otherwise outlive a person's account.
  const key = GRADUAL.has(draft.topic) && hash('sha1', [draft.topic, draft.source, draft.userId ?? draft.actor].join());
  const goesOn = gesture?.key === key && Math.abs(Date.parse(draft.at) - Date.parse(gesture.lastAt)) <= GESTURE_PAUSE;
  const event = addEvent(change, {
    ...draft,
    deviceId: device.id,
    ...goesOn && { id: gesture.eventId, at: gesture.startedAt },
  });
  device.gesture = key
    ? {
        key,
        eventId: event.id,
        startedAt: event.at,
        lastAt: draft.at,
      }
    : null;
}

/** One event for the home, which names the devices that failed, and its echo in the history of each that did not. */
export function addGroupEvent(change: HomeChange, { targets, failed }: { targets: DeviceRow[]; failed: DeviceRow[] }, draft: EventDraft): void {
  const reached = targets.filter(device => !failed.includes(device));
  const parts = [(reached.length > 0 || failed.length === 0) && draft.summary, failed.length > 0 && `${listNames(failed)} did not respond`];
  const only = targets.length === 1
    ? targets[0]
    : undefined;
  addEvent(change, {
    ...draft,
    deviceId: only?.id ?? null,
    summary: parts.filter(Boolean).join(', but '),
  });
  if (!only)
    reached.forEach(device => addEvent(change, { ...draft, deviceId: device.id, echo: true }));
}
