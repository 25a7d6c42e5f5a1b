// What the sample household does on a typical day. Rule firings match the rules in seed-configuration.ts.
import type { HomeEvent } from '@porchlight/contract/events';
import type { Mode } from '@porchlight/contract/values';
import type { SampleDeviceName } from './sample-data';
import { HOUR, MINUTE, SECOND } from '@porchlight/contract/limits';
import { tellCause, tellScene, tellSwitch } from '@porchlight/server/features/events/wording';

/** `time` is in epoch milliseconds. */
export type RoutineEvent = Pick<HomeEvent, 'kind' | 'source' | 'topic' | 'summary'> & { time: number; deviceName?: string; actor?: string };
type Origin = Pick<RoutineEvent, 'kind' | 'source' | 'actor'>;

const FROM_APP: Origin = { kind: 'state', source: 'app' };
const FROM_SENSOR: Origin = { kind: 'sensor', source: 'sensor' };
const FROM_WALL_SWITCH: Origin = { kind: 'state', source: 'remote' };
const FROM_DIMMER: Origin = { ...FROM_WALL_SWITCH, actor: 'Dimmer switch' };
const FROM_BEDSIDE_SWITCH: Origin = { ...FROM_WALL_SWITCH, actor: 'Bedside switch' };

function createRuleOrigin(sensorName: SampleDeviceName, event: 'open' | 'motion' | 'noMotion'): Origin {
  const cause = {
    type: 'rule',
    id: '',
    sensor: { ieee: '', endpoint: 1 },
    event,
    noMotionMin: 2,
  } as const;
  return {
    kind: 'automation',
    source: 'sensor',
    actor: tellCause(cause, sensorName),
  };
}

function switchOnAndOff(deviceName: SampleDeviceName, [onTime, offTime]: [number, number], [onOrigin, offOrigin = onOrigin]: [Origin, Origin?]): RoutineEvent[] {
  return [
    {
      ...onOrigin,
      ...tellSwitch(deviceName, true),
      deviceName,
      time: onTime,
    },
    {
      ...offOrigin,
      ...tellSwitch(deviceName, false),
      deviceName,
      time: offTime,
    },
  ];
}

function detectMotion(deviceName: SampleDeviceName, time: number): RoutineEvent[] {
  return [
    {
      ...FROM_SENSOR,
      deviceName,
      topic: 'motion',
      summary: `${deviceName} detected motion`,
      time,
    },
    {
      ...FROM_SENSOR,
      deviceName,
      topic: 'clear',
      summary: `${deviceName} is clear`,
      time: time + 90 * SECOND,
    },
  ];
}

function crossPorch(time: number): RoutineEvent[] {
  const origins: [Origin, Origin] = [
    createRuleOrigin('Porch sensor', 'motion'),
    createRuleOrigin('Porch sensor', 'noMotion'),
  ];
  return [
    ...detectMotion('Porch sensor', time),
    ...switchOnAndOff('Porch light', [time + SECOND, time + 2 * MINUTE], origins),
  ];
}

function passFrontDoor(time: number): RoutineEvent[] {
  return [
    {
      ...FROM_SENSOR,
      deviceName: 'Front door',
      topic: 'open',
      summary: 'Front door opened',
      time,
    },
    {
      ...FROM_SENSOR,
      deviceName: 'Front door',
      topic: 'close',
      summary: 'Front door closed',
      time: time + 14 * SECOND,
    },
    ...switchOnAndOff('Hall light', [time + SECOND, time + 4 * MINUTE], [
      createRuleOrigin('Front door', 'open'),
      FROM_APP,
    ]),
  ];
}

function setMode(mode: Mode, time: number): RoutineEvent {
  return {
    ...FROM_APP,
    topic: mode,
    summary: mode === 'away'
      ? 'Mode set to Away'
      : 'Mode set to Home',
    time,
  };
}

/** `random` returns a number in [0, 1). */
export function createDailyRoutine(dayStart: number, isWeekend: boolean, random: () => number): RoutineEvent[] {
  const pickTime = (fromHour: number, toHour: number): number => Math.round(dayStart + (fromHour + random() * (toHour - fromHour)) * HOUR);
  const wakeTime = isWeekend
    ? pickTime(8, 9.25)
    : pickTime(6.75, 7.1);
  const leaveTime = isWeekend
    ? pickTime(11, 13.5)
    : pickTime(8, 8.4);
  const returnTime = isWeekend
    ? pickTime(15, 17)
    : pickTime(17.4, 18.6);
  const bedTime = pickTime(22.4, 23.3);
  const televisionTimes: [number, number] = [
    pickTime(isWeekend ? 17.5 : 19.5, 21),
    bedTime - 3 * MINUTE,
  ];

  const routine = [
    ...switchOnAndOff('Bedside lamp', [wakeTime, wakeTime + 12 * MINUTE], [FROM_BEDSIDE_SWITCH]),
    ...detectMotion('Hall sensor', wakeTime + 13 * MINUTE),
    ...switchOnAndOff('Table light', [wakeTime + 14 * MINUTE, wakeTime + 50 * MINUTE], [FROM_WALL_SWITCH]),
    ...detectMotion('Hall sensor', leaveTime - MINUTE),
    ...passFrontDoor(leaveTime),
    ...crossPorch(leaveTime + 8 * SECOND),
    setMode('away', leaveTime + 5 * MINUTE),
    setMode('home', returnTime - 2 * MINUTE),
    ...crossPorch(returnTime - 20 * SECOND),
    ...passFrontDoor(returnTime),
    ...detectMotion('Hall sensor', returnTime + 5 * SECOND),
    ...switchOnAndOff('Table light', [
      returnTime + 20 * MINUTE,
      pickTime(19.5, 20),
    ], [FROM_WALL_SWITCH]),
    ...switchOnAndOff('Television', televisionTimes, [FROM_APP]),
    ...['Floor lamp', 'Ceiling light'].map(deviceName => ({
      ...FROM_DIMMER,
      ...tellSwitch(deviceName, false),
      deviceName,
      time: bedTime,
    })),
    ...switchOnAndOff('Bedside lamp', [bedTime + 6 * MINUTE, bedTime + 31 * MINUTE], [FROM_BEDSIDE_SWITCH]),
  ];
  if (isWeekend) {
    routine.push(
      ...switchOnAndOff('Coffee machine', [wakeTime + 5 * MINUTE, leaveTime - 20 * MINUTE], [FROM_APP]),
      {
        ...FROM_APP,
        ...tellScene('Film'),
        time: televisionTimes[0] + 4 * MINUTE,
      },
    );
  }
  if (isWeekend || random() < 0.5)
    routine.push(...switchOnAndOff('Speakers', [returnTime + 25 * MINUTE, bedTime - 2 * MINUTE], [FROM_APP]));
  // A parcel delivery while nobody is home.
  if (random() < 0.3)
    routine.push(...crossPorch(pickTime(14, 14.9)));
  return routine;
}
