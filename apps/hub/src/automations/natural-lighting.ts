import type { Place } from '@porchlight/contract/hub-config';
import type { Reading } from '@porchlight/contract/reports';
import type { HubContext } from '../context';
import type { Device } from '../devices/registry';
import type { Origin } from '../devices/report';
import type { Sender } from '../devices/sender';
import { MINUTE, SECOND, TIMINGS } from '@porchlight/contract/limits';
import { addressKey } from '@porchlight/contract/values';
import { clampKelvin } from '@porchlight/domain/device-state';
import { naturalKelvin } from '@porchlight/domain/natural-light';
import { sunDay } from '@porchlight/domain/sun';
import { BY_HAND, isNews, report, sameWhite } from '../devices/report';

/** Its own object, by which an update is told from a timer's scene. */
const BY_THE_SUN: Origin = { source: 'timer' };
const ECHO_WITHIN = 10 * SECOND;
const READ_BACK_WITHIN = MINUTE;

type Lamp = {
  sent?: number;
  said?: number;
  /** Until then, the next colour that it reports is its own doing: the white it could reach, or the one it wakes with. */
  excusedUntil: number;
};

export function runNaturalLighting(context: HubContext, sender: Sender): void {
  const { store, devices, events, time, status } = context;
  /** The `since` of each switching-on that a manual colour has ended. */
  const ended = store.collection<string>('naturalEnded');
  const lamps = new WeakMap<Device, Lamp>();
  const waiting = new WeakSet<Device>();
  let wanted = new Map<string, string>();
  let place: Place | undefined;
  let day: ReturnType<typeof sunDay> | undefined;
  let period = Number.NaN;

  const follows = ({ key }: Device): boolean => wanted.has(key) && wanted.get(key) !== ended.get(key);
  const followers = (): Device[] => [
    ...wanted.keys(),
  ].flatMap(key => devices.byKey.get(key) ?? []).filter(follows);

  function lampOf(device: Device): Lamp {
    const lamp = lamps.get(device) ?? { excusedUntil: -Infinity };
    lamps.set(device, lamp);
    return lamp;
  }

  function whiteFor(device: Device, home: Place): number {
    const now = time.now();
    if (!day || now < day.start || now >= day.end)
      day = sunDay(now, home);
    return clampKelvin(naturalKelvin(now, day), device.traits.ctRange);
  }

  /** Sends the white alone, so a lamp that has just been switched off stays off. */
  function update(device: Device): void {
    if (!place || !follows(device) || !device.state.on || !device.state.online || !time.trusted() || status.stopped)
      return;
    if (sender.isBusy(device))
      return void waiting.add(device);
    const ctKelvin = whiteFor(device, place);
    if (ctKelvin === device.state.ctKelvin)
      return;
    Object.assign(lampOf(device), { sent: ctKelvin, excusedUntil: time.monotonic() + ECHO_WITHIN });
    void sender.send(device, { ctKelvin }, { origin: BY_THE_SUN, background: true });
  }

  function end(device: Device, origin: Origin): void {
    ended.set(device.key, wanted.get(device.key) ?? '');
    if (device.state.naturalLight !== false) {
      report(context, device, {
        reading: { attr: 'naturalLight', value: false },
        origin,
      });
    }
  }

  function wake(device: Device): void {
    lampOf(device).excusedUntil = time.monotonic() + READ_BACK_WITHIN;
    lampOf(device).sent = undefined;
  }

  function judgeColour(device: Device, readings: Reading[]): void {
    const colour = readings.filter(({ attr }) => attr === 'ctKelvin' || attr === 'hue' || attr === 'sat');
    if (!colour[0])
      return;
    const lamp = lampOf(device);
    const white = colour[0].attr === 'ctKelvin'
      ? colour[0].value
      : undefined;
    const excused = time.monotonic() < lamp.excusedUntil;
    const familiar = white !== undefined && (sameWhite(white, lamp.sent) || sameWhite(white, lamp.said));
    lamp.said = white;
    if (!familiar || lamp.sent === undefined || sameWhite(lamp.sent, white))
      lamp.excusedUntil = -Infinity;
    if (!follows(device) || !colour.some(reading => isNews(device, reading)))
      return;
    if (excused && lamp.sent === undefined)
      queueMicrotask(() => update(device));
    else if (!excused && !familiar && device.state.on && !sender.isBusy(device))
      end(device, BY_HAND);
  }

  events.on('frame', (device, readings) => device.traits.type === 'light' && judgeColour(device, readings));
  events.on('obeyed', (device, change, origin) => (change.color ?? change.ctKelvin) && origin !== BY_THE_SUN && follows(device) && end(device, origin));
  events.on('changed', (device, { attr, value }, origin) => {
    if (!follows(device))
      return;
    // The rest of the frame comes first: it may say which white the lamp came on with.
    if ((attr === 'on' || attr === 'online') && value)
      queueMicrotask(() => update(device));
    else if (attr === 'naturalLight' && !value)
      end(device, origin);
  });
  events.on('idle', device => waiting.delete(device) && update(device));
  events.on('powered', wake);
  events.on('radio', () => {
    followers().forEach(wake);
    period = Number.NaN;
  });
  events.on('jumped', () => period = Number.NaN);
  events.on('tick', (now) => {
    const current = Math.floor(now / TIMINGS.naturalLight);
    if (current !== period && time.trusted() && status.radioReady) {
      period = current;
      followers().forEach(update);
    }
  });
  events.on('config', (config) => {
    const before = wanted;
    wanted = new Map(config?.naturalLights.map(light => [
      addressKey(light),
      light.since,
    ]));
    place = config?.place;
    day = undefined;
    ended.forEach((since, key) => since !== wanted.get(key) && ended.delete(key));
    for (const device of devices.byKey.values()) {
      // Said through the outbox too, so that it lands after any older report that is still on its way.
      if (follows(device) !== (device.state.naturalLight ?? false)) {
        report(context, device, {
          reading: {
            attr: 'naturalLight',
            value: follows(device),
          },
          origin: { source: 'app' },
        });
      }
      if (status.radioReady && wanted.get(device.key) !== before.get(device.key))
        update(device);
    }
  });
}
