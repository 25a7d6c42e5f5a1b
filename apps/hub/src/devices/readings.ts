// What devices say by themselves.
import type { Reading } from '@porchlight/contract/reports';
import type { HubContext } from '../context';
import type { RadioListener } from '../radio';
import type { Device } from './registry';
import type { Origin } from './report';
import type { Sender } from './sender';
import { SECOND } from '@porchlight/contract/limits';
import { readingsAfter } from './changes';
import { BY_HAND, BY_SENSOR, isNews, report } from './report';

/** How long after its answer a bulb may still be on its way to what it was told. */
const FADE = 3 * SECOND;

export function createReadingsHandler(context: HubContext, sender: Sender): RadioListener['readings'] {
  const { devices, events, time } = context;
  /** The attributes of a sent change that the device has since confirmed, and so is no longer fading towards. */
  const arrived = new WeakMap<object, Set<string>>();

  function originOf(device: Device, reading: Reading): Origin {
    const job = sender.lastSent(device);
    const wanted = job && readingsAfter(job.change).find(({ attr }) => attr === reading.attr)?.value;
    if (!job || wanted === undefined || arrived.get(job)?.has(reading.attr))
      return BY_HAND;
    if (wanted === reading.value || (job.answeredAt !== undefined && !isNews(device, reading)))
      arrived.set(job, (arrived.get(job) ?? new Set<string>()).add(reading.attr));
    if (job.answeredAt === undefined) {
      return sender.isBusy(device) && (typeof wanted === 'number' || wanted === reading.value)
        ? job.origin
        : BY_HAND;
    }
    const from = job.before?.[reading.attr as keyof Device['state']];
    const onItsWay = typeof wanted === 'number' && typeof from === 'number' && typeof reading.value === 'number'
      && (reading.value - from) * (wanted - reading.value) >= 0;
    return onItsWay && time.monotonic() - job.answeredAt < FADE
      ? job.origin
      : BY_HAND;
  }

  /** Sets off whatever waits for the reading. Answers with its origin if the server should hear of it. */
  function react(device: Device, reading: Reading): Origin | null {
    const news = isNews(device, reading);
    switch (reading.attr) {
      case 'press':
        events.emit('press', device, reading.value);
        return BY_HAND;
      case 'motion':
        if (reading.value || device.state.motion)
          events.emit('sensed', device, reading.value ? 'motion' : 'clear');
        return reading.value || news
          ? BY_SENSOR
          : null;
      case 'contactOpen':
        // A door that is found closed has not just been closed.
        if (reading.value !== (device.state.contactOpen ?? false))
          events.emit('sensed', device, reading.value ? 'open' : 'close');
        return news ? BY_SENSOR : null;
      case 'battery':
      case 'online':
        return news ? BY_SENSOR : null;
      case 'watts':
      case 'meterKwh':
        return null;
      default: {
        const origin = originOf(device, reading);
        return news ? origin : null;
      }
    }
  }

  return (address, readings, at = time.now()) => {
    const device = devices.at(address);
    if (!device)
      return;
    events.emit('frame', device, readings, at);
    for (const reading of readings) {
      const origin = react(device, reading);
      if (origin)
        report(context, device, { reading, origin, at });
    }
  };
}
