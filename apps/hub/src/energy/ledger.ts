// Each outlet's use in the home's local hours.
import type { Span } from '@porchlight/domain/local-time';
import type { HubContext } from '../context';
import type { Device } from '../devices/registry';
import type { Usage } from './meter';
import { TIMINGS } from '@porchlight/contract/limits';
import { localHour } from '@porchlight/domain/local-time';

// Only the running hour grows, unless a clock is set back.
const HOURS_KEPT = 3;

export function createLedger({ store, outbox, events }: HubContext): (device: Device, usage: Usage) => void {
  const totals = store.collection<[hourStart: number, kwh: number][]>('hours');
  let timeZone: string | undefined;
  let lastHour: Span | undefined;

  events.on('config', (config) => {
    timeZone = config?.place.timeZone;
    lastHour = undefined;
  });
  events.on('forgotten', device => totals.delete(device.key));

  function hourAt(at: number, zone: string): Span {
    if (!lastHour || at < lastHour.start || at >= lastHour.end)
      lastHour = localHour(at, zone);
    return lastHour;
  }

  function add({ key, address }: Device, hourStart: number, kwh: number): void {
    const hours = new Map(totals.get(key));
    if (kwh === 0 && hours.has(hourStart))
      return;
    const total = (hours.get(hourStart) ?? 0) + kwh;
    hours.delete(hourStart);
    totals.set(key, [
      ...hours.set(hourStart, total),
    ].slice(-HOURS_KEPT));
    outbox.add({
      type: 'energy',
      ...address,
      hourStart: new Date(hourStart).toISOString(),
      kwh: Number(total.toFixed(6)),
    });
  }

  // A meter does not say when between two readings the energy was used, so it is spread evenly.
  return (device, { from, to, kwh }) => {
    if (!timeZone)
      return;
    if (from === to && kwh > 0)
      add(device, hourAt(to, timeZone).start, kwh);
    for (let at = Math.max(from, to - TIMINGS.history); at < to;) {
      const hour = hourAt(at, timeZone);
      const end = Math.min(hour.end, to);
      add(device, hour.start, kwh * (end - at) / (to - from));
      at = end;
    }
  };
}
