// Inserts 30 days of events and energy directly, because the API cannot create records in the past.
import type { Snapshot } from '@porchlight/contract/homes';
import type { Place } from '@porchlight/contract/hub-config';
import type { Span } from '@porchlight/domain/local-time';
import type { SampleHome } from './create-sample-home';
import type { RoutineEvent } from './daily-routine';
import type { SampleDeviceName } from './sample-data';
import { hash } from 'node:crypto';
import { DAY, HOUR, MINUTE, TIMINGS } from '@porchlight/contract/limits';
import { inZone, localDay } from '@porchlight/domain/local-time';
import { nextRun } from '@porchlight/domain/schedule';
import { energySamples } from '@porchlight/server/features/energy/tables';
import { events } from '@porchlight/server/features/events/tables';
import { listNames, tellCause, tellScene, tellSwitch } from '@porchlight/server/features/events/wording';
import { and, eq } from 'drizzle-orm';
import { createDailyRoutine } from './daily-routine';
import { HOME_SETTINGS } from './sample-data';

/** Mean draw while switched on. The fridge and the coffee machine cycle, so theirs is below the peak load. */
const OUTLETS: { name: SampleDeviceName; meanWatts: number; isAlwaysOn?: boolean }[] = [
  { name: 'Fridge', meanWatts: 36, isAlwaysOn: true },
  { name: 'Coffee machine', meanWatts: 150 },
  { name: 'Television', meanWatts: 85 },
  { name: 'Speakers', meanWatts: 12 },
];
const SATURDAY = 6;

/** A deterministic sequence in [0, 1). */
function createRandom(): () => number {
  let counter = 0;
  return () => hash('sha256', String(counter++), 'buffer').readUInt32BE() / 2 ** 32;
}

function getOverlap(first: Span, second: Span): number {
  return Math.max(0, Math.min(first.end, second.end) - Math.max(first.start, second.start));
}

function listTimerEvents({ timers, scenes, devices }: Snapshot, place: Place, period: Span): RoutineEvent[] {
  const timerEvents: RoutineEvent[] = [];
  for (const timer of timers.filter(timer => timer.enabled)) {
    const deviceName = listNames(devices.filter(device => timer.targets.includes(device.id)));
    const effect = timer.action === 'scene'
      ? tellScene(scenes.find(scene => scene.id === timer.sceneId)?.name)
      : tellSwitch(deviceName, timer.action === 'on');
    const actor = tellCause({ ...timer, type: 'timer' });
    for (let time = nextRun(timer, place, period.start); time !== null && time < period.end; time = nextRun(timer, place, time)) {
      timerEvents.push({
        ...effect,
        kind: 'automation',
        source: 'timer',
        actor,
        deviceName,
        time,
      });
    }
  }
  return timerEvents;
}

function listPowerCutEvents({ start, end }: Span): RoutineEvent[] {
  return [
    {
      kind: 'hub',
      source: 'sensor',
      topic: 'offline',
      summary: 'Hub went offline',
      time: start,
    },
    {
      kind: 'hub',
      source: 'sensor',
      topic: 'online',
      summary: 'Hub is back online',
      time: end,
    },
  ];
}

/** `history` must be sorted by time. */
function listOnSpans(history: RoutineEvent[], deviceName: string): Span[] {
  const switchEvents = history.filter(event => event.deviceName === deviceName);
  return switchEvents.flatMap(({ topic, time }, index) => (topic === 'on'
    ? { start: time, end: switchEvents[index + 1]?.time ?? Infinity }
    : []));
}

export async function seedHistory({ stack: { db, clock }, owner, homeId, deviceIds }: SampleHome): Promise<void> {
  const snapshot = await owner.snapshot();
  const { timeZone } = HOME_SETTINGS;
  const now = clock.now();
  const random = createRandom();
  const dayStarts = Array.from({ length: TIMINGS.history / DAY }, (_, daysAgo) => localDay(now, timeZone, -daysAgo).start);
  const period = {
    start: Math.min(...dayStarts),
    end: now,
  };
  const powerCutStart = localDay(now, timeZone, -4).start + 52 * MINUTE;
  const powerCut = { start: powerCutStart, end: powerCutStart + 5.3 * HOUR };

  const history = dayStarts
    .flatMap(dayStart => createDailyRoutine(dayStart, inZone(dayStart, timeZone).dayOfWeek >= SATURDAY, random))
    .concat(listTimerEvents(snapshot, HOME_SETTINGS, period), listPowerCutEvents(powerCut))
    .filter(event => event.time < now)
    .sort((first, second) => first.time - second.time);
  // The home is in Home mode, so its history must not end in Away.
  const lastModeChange = history.findLast(({ topic }) => topic === 'home' || topic === 'away');
  if (lastModeChange?.topic === 'away')
    history.splice(history.indexOf(lastModeChange), 1);

  // Devices with a month of history were not added today.
  await db.delete(events).where(and(eq(events.homeId, homeId), eq(events.topic, 'joined')));
  await db.insert(events).values(history.map(({ time, deviceName, ...event }) => ({
    ...event,
    homeId,
    deviceId: snapshot.devices.find(device => device.name === deviceName)?.id,
    userId: event.source === 'app'
      ? owner.user.id
      : null,
    at: new Date(time).toISOString(),
  })));

  // The running hour is left to the hub.
  const hours = Array
    .from({
      length: Math.floor((now - period.start) / HOUR),
    }, (_, index) => ({ start: period.start + index * HOUR, end: period.start + (index + 1) * HOUR }))
    .filter(hour => getOverlap(hour, powerCut) < HOUR);
  for (const { name, meanWatts, isAlwaysOn } of OUTLETS) {
    const onSpans = isAlwaysOn
      ? [period]
      : listOnSpans(history, name);
    const samples = hours.map((hour) => {
      const onHours = onSpans.reduce((total, span) => total + getOverlap(span, hour), 0) / HOUR;
      const kwh = onHours * meanWatts / 1000 * (0.8 + 0.4 * random());
      return {
        deviceId: deviceIds[name],
        hourStart: new Date(hour.start).toISOString(),
        kwh: Number(kwh.toFixed(4)),
      };
    });
    await db.insert(energySamples).values(samples).onConflictDoNothing();
  }
}
