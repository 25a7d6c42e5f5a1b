// A light that someone has set by hand stays as they set it, whatever a sensor sees, until it has been off.
import type { HubContext, Sensed } from '../context';
import type { Device } from '../devices/registry';
import type { Origin } from '../devices/report';
import type { Step } from './actions';
import { MINUTE } from '@porchlight/contract/limits';
import { addressKey } from '@porchlight/contract/values';
import { BY_HAND } from '../devices/report';

const LOOK = new Set(['level', 'hue', 'sat', 'ctKelvin']);
const READ_BACK_TIMEOUT = MINUTE;

/** Answers whether a rule's scene must leave this light alone. */
export function watchManualHolds({ store, events, time }: HubContext): (step: Step, trigger: Sensed) => boolean {
  /** What has befallen each light since it was last off. */
  const marks = store.collection<'ruled' | 'adjusted' | 'overruled'>('holds');
  const poweredAt = new WeakMap<Device, number>();

  /** After pairing or a power cut a light reports its start-up state, which is not a manual change. */
  function isStartUpState(device: Device): boolean {
    return !marks.has(device.key) && time.monotonic() - (poweredAt.get(device) ?? -Infinity) < READ_BACK_TIMEOUT;
  }

  function note({ key, state }: Device, { source }: Origin): void {
    if (!state.on || source === 'timer')
      return;
    const mark = marks.get(key);
    const byPerson = mark === 'ruled' || mark === 'overruled'
      ? 'overruled'
      : 'adjusted';
    const next = source === 'sensor'
      ? 'ruled'
      : byPerson;
    if (next !== mark)
      marks.set(key, next);
  }

  events.on('obeyed', (device, change, origin) => (change.level ?? change.color ?? change.ctKelvin) && note(device, origin));
  events.on('changed', (device, { attr, value }, origin) => {
    if (attr === 'on' && !value)
      marks.delete(device.key);
    else if (origin === BY_HAND && LOOK.has(attr) && !isStartUpState(device))
      note(device, origin);
  });
  events.on('powered', (device) => {
    marks.delete(device.key);
    poweredAt.set(device, time.monotonic());
  });
  events.on('forgotten', device => marks.delete(device.key));

  // A door is worked on purpose, so its scene gives way only to someone who has already overruled a rule.
  return (step, trigger) => {
    const mark = step.on && marks.get(addressKey(step));
    return mark === 'overruled' || (mark === 'adjusted' && trigger === 'motion');
  };
}
