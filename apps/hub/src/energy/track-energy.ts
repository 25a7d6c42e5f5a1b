// Usage is the rise of a device's meter, or its watts over time where it has no meter.
import type { HubContext } from '../context';
import type { Availability } from '../devices/availability';
import type { Device } from '../devices/registry';
import type { Meter, Usage } from './meter';
import { DAY, MINUTE } from '@porchlight/contract/limits';
import { createLedger } from './ledger';
import { advanceMeter } from './meter';

// An idle meter reports hourly. Hours of a longer silence in which it did not move stay gaps.
const MAX_METER_REPORT_INTERVAL = 65 * MINUTE;

/** `undated` is what was used while the hub did not know the time. */
type Draw = { watts: number; since: number; undated?: Usage };

export function trackEnergy(context: HubContext, availability: Availability): void {
  const { store, events, time } = context;
  const book = createLedger(context);
  const meters = store.collection<Meter>('meters');
  // Not stored: nobody knows what was drawn while the hub was down.
  const draws = new Map<Device, Draw>();

  function readMeter(device: Device, kwh: number, at: number): void {
    // Until its first meter reading, a device's usage comes from its watts.
    if (!meters.has(device.key))
      bookDraw(device, at);
    const { meter, usage } = advanceMeter(meters.get(device.key), { kwh, at });
    meters.set(device.key, meter);
    if (usage && (usage.kwh > 0 || usage.to - usage.from <= MAX_METER_REPORT_INTERVAL))
      book(device, usage);
  }

  function bookDraw(device: Device, to: number): void {
    const draw = draws.get(device);
    if (!draw)
      return;
    const { since: from, undated } = draw;
    draw.since = to;
    if (meters.has(device.key) || to <= from || to - from > DAY)
      return;
    // An outlet that is pulled from the wall cannot report 0 W.
    if (availability.hasFailedPing(device.address.ieee))
      return;
    const kwh = Math.max(0, draw.watts) * (to - from) / 3.6e9;
    if (time.trusted())
      book(device, { from, to, kwh });
    else
      draw.undated = { from: undated?.from ?? from, to, kwh: kwh + (undated?.kwh ?? 0) };
  }

  function showWatts(device: Device, value: number, at: number): void {
    events.emit('live', {
      ...device.address,
      attr: 'watts',
      value,
      ts: new Date(at).toISOString(),
    });
  }

  function readWatts(device: Device, watts: number, at: number): void {
    bookDraw(device, at);
    if (watts !== draws.get(device)?.watts)
      showWatts(device, watts, at);
    draws.set(device, {
      ...draws.get(device),
      watts,
      since: at,
    });
  }

  const bookDraws = (): void => draws.forEach((_, device) => bookDraw(device, time.now()));

  events.on('frame', (device, readings, at) => {
    for (const { attr, value } of readings) {
      if (attr === 'watts')
        readWatts(device, value, at);
      // The meter keeps count by itself until the hub knows the time.
      else if (attr === 'meterKwh' && time.trusted())
        readMeter(device, value, at);
    }
  });
  events.on('minute', bookDraws);
  events.on('flush', bookDraws);
  events.on('linked', () => draws.forEach(({ watts }, device) => showWatts(device, watts, time.now())));
  events.on('dated', (shift) => {
    for (const [device, { watts, since, undated }] of draws) {
      draws.set(device, { watts, since: since + shift });
      if (undated)
        book(device, { from: undated.from + shift, to: undated.to + shift, kwh: undated.kwh });
    }
  });
  events.on('radio', () => draws.clear());
  events.on('offline', device => draws.delete(device));
  events.on('forgotten', (device) => {
    draws.delete(device);
    meters.delete(device.key);
  });
}
