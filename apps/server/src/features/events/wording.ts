// What Activity says happened.
import type { Setting } from '@porchlight/contract/commands';
import type { HomeEvent } from '@porchlight/contract/events';
import type { EntryOf } from '@porchlight/contract/hub-outbox';

export type Telling = Pick<HomeEvent, 'topic' | 'summary'>;

const AFTER_POWER_CUT = { on: 'turn on', off: 'stay off', previous: 'be as before' };
const MOST_NAMES = 3;
const english = new Intl.ListFormat('en-GB');

export function listNames(devices: { name: string }[]): string {
  const names = devices.map(device => device.name);
  return english.format(names.length > MOST_NAMES
    ? [
        ...names.slice(0, MOST_NAMES - 1),
        `${names.length - MOST_NAMES + 1} more`,
      ]
    : names);
}

export function tellSwitch(subject: string, on: boolean): Telling {
  const topic = on ? 'on' : 'off';
  return { topic, summary: `${subject} turned ${topic}` };
}

export function tellScene(name: string | undefined): Telling {
  return {
    topic: 'scene',
    summary: name
      ? `Scene ${name} activated`
      : 'Scene activated',
  };
}

/** Null for a blink, which changes nothing. */
export function tellSetting(name: string, setting: Setting): Telling | null {
  switch (setting.cluster) {
    case 'onoff':
      return tellSwitch(name, setting.value);
    case 'level':
      return setting.value === 0
        ? tellSwitch(name, false)
        : { topic: 'level', summary: `${name} set to ${setting.value} %` };
    case 'color':
      return { topic: 'color', summary: `${name} changed colour` };
    case 'ct':
      return { topic: 'ct', summary: `${name} set to ${setting.value} K white` };
    case 'powerOn':
      return { topic: 'setting', summary: `${name} will ${AFTER_POWER_CUT[setting.value]} after a power cut` };
    case 'offAfter':
      return {
        topic: 'setting',
        summary: setting.value
          ? `${name} set to switch off in ${setting.value} min`
          : `${name} will no longer switch off by itself`,
      };
    case 'identify':
      return null;
  }
}

export function tellCause(cause: EntryOf<'firing'>['cause'], sensor = 'a sensor'): string {
  if (cause.type === 'offAfter')
    return 'Countdown';
  if (cause.type === 'rule') {
    return `Rule: ${{
      motion: `motion at ${sensor}`,
      open: `${sensor} opened`,
      close: `${sensor} closed`,
      noMotion: `no motion at ${sensor} for ${cause.noMotionMin} min`,
    }[cause.event]}`;
  }
  if (cause.kind === 'clock')
    return `Timer at ${cause.time}`;
  if (cause.offsetMin === 0)
    return `Timer at ${cause.kind}`;
  const side = cause.offsetMin < 0
    ? 'before'
    : 'after';
  return `Timer ${Math.abs(cause.offsetMin)} min ${side} ${cause.kind}`;
}

export function formatJoinedSummary(deviceName: string): string {
  return `${deviceName} was added`;
}
