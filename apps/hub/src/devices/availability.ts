// Decides which devices are online, and vouches for the quiet ones so that the server's 30-minute rule spares them.
import type { HubContext } from '../context';
import type { RadioNode } from '../radio';
import { MINUTE, TIMINGS } from '@porchlight/contract/limits';
import { BY_SENSOR, report } from './report';

const PING_EVERY = 10 * MINUTE;
const VOUCH_EVERY = 10 * MINUTE;

export type Availability = ReturnType<typeof watchAvailability>;

export function watchAvailability(context: HubContext) {
  const { radio, store, devices, events, time, status } = context;
  const stored = store.collection<number>('heard');
  // Frames are many, so they are noted here and stored once a minute.
  const heardAt = new Map(stored);
  const pingedAt = new Map<string, number>();
  const failedPings = new Set<string>();
  let vouchedAt = 0;

  function setOnline(ieee: string, value: boolean): void {
    for (const device of devices.listByIeee(ieee)) {
      if (device.state.online === value)
        continue;
      report(context, device, {
        reading: { attr: 'online', value },
        origin: BY_SENSOR,
      });
      if (!value)
        events.emit('offline', device);
    }
  }

  function heard(ieee: string): void {
    if (!devices.nodes.has(ieee))
      return;
    heardAt.set(ieee, time.now());
    failedPings.delete(ieee);
    setOnline(ieee, true);
  }

  const silenceOf = (ieee: string): number => time.now() - (heardAt.get(ieee) ?? time.now());

  // Only a failed ping condemns a mains device: the silence may have been the hub's own.
  async function ping(ieee: string): Promise<void> {
    const answered = await radio.ping(ieee).catch(() => false);
    if (status.stopped)
      return;
    if (answered)
      return heard(ieee);
    failedPings.add(ieee);
    if (silenceOf(ieee) >= TIMINGS.deviceSilence)
      setOnline(ieee, false);
  }

  function check({ ieee, sleeps }: RadioNode, now: number): void {
    const last = Math.min(heardAt.get(ieee) ?? now, now);
    heardAt.set(ieee, last);
    if (stored.get(ieee) !== last)
      stored.set(ieee, last);
    if (sleeps) {
      if (now - last >= TIMINGS.batteryTrust)
        setOnline(ieee, false);
    }
    else if (now - last >= PING_EVERY && Math.abs(now - (pingedAt.get(ieee) ?? 0)) >= PING_EVERY) {
      pingedAt.set(ieee, now - now % MINUTE);
      void ping(ieee);
    }
  }

  function vouch(): void {
    vouchedAt = time.now();
    for (const device of devices.byKey.values()) {
      if (device.state.online) {
        context.outbox.add({
          type: 'report',
          ...device.address,
          attr: 'online',
          value: true,
          ...BY_SENSOR,
        });
      }
    }
  }

  function vouchIfDue(): void {
    if (status.linked && Math.abs(time.now() - vouchedAt) >= VOUCH_EVERY)
      vouch();
  }

  events.on('minute', (now) => {
    devices.nodes.forEach(node => check(node, now));
    vouchIfDue();
  });
  events.on('linked', vouchIfDue);
  // The hub heard nothing while it was down, which is no fault of the devices.
  events.on('dated', shift => heardAt.forEach((at, ieee) => heardAt.set(ieee, at + shift)));
  events.on('forgotten', ({ address: { ieee } }) => {
    for (const collection of [heardAt, pingedAt, failedPings, stored])
      collection.delete(ieee);
  });

  return {
    heard,
    /** True from a failed ping until the node's next frame, so well before the node counts as offline. */
    hasFailedPing: (ieee: string): boolean => failedPings.has(ieee),
    left: (ieee: string): void => setOnline(ieee, false),
  };
}
