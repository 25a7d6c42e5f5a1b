import type { HubContext } from '../context';
import type { Device } from '../devices/registry';
import type { Origin } from '../devices/report';
import type { Actions } from './actions';
import { MINUTE } from '@porchlight/contract/limits';
import { BY_TIMER, report } from '../devices/report';
import { switching } from './actions';
import { createCountdowns } from './countdowns';

/** 0 minutes cancels. */
export type OffAfter = (device: Device, minutes: number, origin: Origin) => void;

export function createOffAfter(context: HubContext, actions: Actions): OffAfter {
  const { devices, events, time } = context;

  function show(device: Device, value: string | null, origin: Origin): void {
    report(context, device, {
      reading: { attr: 'offAt', value },
      origin,
    });
  }

  const countdowns = createCountdowns(context, 'offAfter', (key) => {
    const device = devices.byKey.get(key);
    if (!device)
      return;
    void actions.fire(switching([device.address], false), {
      cause: { type: 'offAfter' },
      action: 'off',
      sceneId: null,
    });
    show(device, null, BY_TIMER);
  });

  // Once it is off, a countdown that ran on would surprise whoever switches it on next.
  events.on('changed', (device, { attr, value }, origin) => {
    if (attr === 'on' && !value && countdowns.cancel(device.key))
      show(device, null, origin);
  });
  events.on('forgotten', device => countdowns.cancel(device.key));

  return (device, minutes, origin) => {
    if (minutes === 0)
      countdowns.cancel(device.key);
    else
      countdowns.start(device.key, minutes * MINUTE);
    show(device, minutes === 0
      ? null
      : new Date(time.now() + minutes * MINUTE).toISOString(), origin);
  };
}
