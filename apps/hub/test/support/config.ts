// Builders for the parts of a HubConfig.
import { randomUUID } from 'node:crypto';

export const AMSTERDAM = { timeZone: 'Europe/Amsterdam', lat: 52.37, lon: 4.9 };

export const toIso = time => new Date(time).toISOString();
export const toAddress = ({ ieee, endpoint }) => ({ ieee, endpoint });

export function buildConfig(fields) {
  return {
    homeId: randomUUID(),
    place: AMSTERDAM,
    mode: 'home',
    scenes: [],
    timers: [],
    rules: [],
    remotes: [],
    naturalLights: [],
    removals: [],
    ...fields,
  };
}

function buildEffect({ targets = [], scene, action = scene ? 'scene' : 'on', ...fields }) {
  return {
    id: randomUUID(),
    action,
    targets: targets.map(toAddress),
    sceneId: scene?.id ?? null,
    ...fields,
  };
}

export function buildTimer(fields) {
  return {
    kind: 'clock',
    time: null,
    offsetMin: 0,
    days: [0, 1, 2, 3, 4, 5, 6],
    since: toIso('2026-01-01'),
    ...buildEffect(fields),
  };
}

export function buildRule(sensor, fields) {
  const trigger = {
    event: 'motion',
    noMotionMin: null,
    thenOffMin: null,
    windowStart: null,
    windowEnd: null,
    awayOnly: false,
  };
  return {
    sensor: toAddress(sensor),
    ...trigger,
    ...buildEffect(fields),
  };
}

export function buildScene(lights, look) {
  return {
    id: randomUUID(),
    items: lights.map(light => ({
      ...toAddress(light),
      on: true,
      level: null,
      hue: null,
      sat: null,
      ctKelvin: null,
      ...look,
    })),
  };
}

export function buildRemote(remote, targets, buttons = []) {
  return {
    ...toAddress(remote),
    targets: targets.map(toAddress),
    buttons: buttons.map(button => ({ sceneId: null, ...button })),
  };
}
