// A light that someone has set by hand stays as they set it, whatever a sensor sees, until it has been off.
import type { HubContext, Sensed } from '../context';
import type { Device } from '../devices/registry';
import type { Origin } from '../devices/report';
import type { Step } from './actions';
import { addressKey } from '@porchlight/contract/values';
import { BY_HAND } from '../devices/report';

const LOOK = new Set(['level', 'hue', 'sat', 'ctKelvin']);

/** Answers whether a rule's scene must leave this light alone. */
export function watchManualHolds({ store, events }: HubContext): (step: Step, trigger: Sensed) => boolean {
  /** What has befallen each light since it was last off. */
  const marks = store.collection<'ruled' | 'adjusted' | 'overruled'>('holds');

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
    else if (origin === BY_HAND && LOOK.has(attr))
      note(device, origin);
  });
  events.on('powered', device => marks.delete(device.key));
  events.on('forgotten', device => marks.delete(device.key));

  // A door is worked on purpose, so its scene gives way only to someone who has already overruled a rule.
  return (step, trigger) => {
    const mark = step.on && marks.get(addressKey(step));
    return mark === 'overruled' || (mark === 'adjusted' && trigger === 'motion');
  };
}
