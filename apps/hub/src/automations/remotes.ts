import type { HubConfig } from '@porchlight/contract/hub-config';
import type { Cancel } from '@porchlight/domain/clock';
import type { HubContext } from '../context';
import type { Device } from '../devices/registry';
import type { Sender } from '../devices/sender';
import type { Actions, Step } from './actions';
import type { Gesture } from './press-names';
import { KELVIN } from '@porchlight/contract/limits';
import { addressKey } from '@porchlight/contract/values';
import { every } from '@porchlight/domain/clock';
import { clampKelvin } from '@porchlight/domain/device-state';
import { addressOf, switching } from './actions';
import { gestureOf, startsHold } from './press-names';

const LEVEL_STEP = 10;
const KELVIN_STEP = 450;
const HOLD_STEP_EVERY = 300;
// The whole range, so a release that gets lost does no harm.
const HOLD_STEPS = 10;
// Some remotes repeat a hold action while the button is down: a Hue dimmer about every 0.8 s.
const HOLD_REPEAT_TIMEOUT = 1500;

type Remote = HubConfig['remotes'][number];

export function runRemotes({ devices, events, clock, time, status }: HubContext, actions: Actions, sender: Sender): void {
  const holds = new Map<string, { press: string; cancel: Cancel }>();
  const lastPresses = new WeakMap<Device, { press: string; at: number }>();
  let remotes = new Map<string, Remote>();

  function dim(light: Device, by: number): Step[] {
    const { on, level } = sender.intended(light);
    const from = on
      ? level ?? 100
      : 0;
    const to = Math.min(100, Math.max(1, from + by));
    return light.traits.capabilities.includes('level') && to !== from && (on || by > 0)
      ? [
          { ...light.address, on: true, level: to },
        ]
      : [];
  }

  function tint(light: Device, by: number): Step[] {
    const { on, ctKelvin } = sender.intended(light);
    const to = clampKelvin((ctKelvin ?? KELVIN.min) + by, light.traits.ctRange);
    return light.traits.capabilities.includes('ct') && to !== ctKelvin && on
      ? [
          { ...light.address, on, ctKelvin: to },
        ]
      : [];
  }

  function stepsFor(gesture: Gesture, { targets }: Remote): Step[] {
    const known = targets.flatMap(target => devices.at(target) ?? []);
    switch (gesture) {
      case 'on':
      case 'off':
        return switching(targets, gesture === 'on');
      // All go the same way, so lights that have got out of step fall back in. A dead one has no say.
      case 'toggle':
        return switching(targets, !(known.some(sender.answers)
          ? known.filter(sender.answers)
          : known).some(device => sender.intended(device).on));
      case 'brighter':
      case 'dimmer':
        return known.flatMap(light => dim(light, gesture === 'brighter'
          ? LEVEL_STEP
          : -LEVEL_STEP));
      case 'warmer':
      case 'cooler':
        return known.flatMap(light => tint(light, gesture === 'cooler'
          ? KELVIN_STEP
          : -KELVIN_STEP));
    }
  }

  function perform(remote: Remote, steps: Step[], cluster?: string): void {
    void actions.perform(steps, {
      origin: {
        source: 'remote',
        remote: addressOf(remote),
      },
      cluster,
    });
  }

  function release(key: string): void {
    holds.get(key)?.cancel();
    holds.delete(key);
  }

  function hold(key: string, press: string, step: () => void): void {
    let left = HOLD_STEPS;
    holds.set(key, {
      press,
      cancel: every(clock, HOLD_STEP_EVERY, () => left-- > 0 && !status.stopped
        ? step()
        : release(key)),
    });
  }

  events.on('press', (device, press) => {
    const { key } = device;
    const previous = lastPresses.get(device);
    lastPresses.set(device, {
      press,
      at: time.monotonic(),
    });
    const isHoldRepeat = startsHold(press) && previous?.press === press && time.monotonic() - previous.at < HOLD_REPEAT_TIMEOUT;
    if (isHoldRepeat || holds.get(key)?.press === press)
      return;
    release(key);
    const remote = remotes.get(key);
    const button = remote?.buttons.find(assigned => assigned.press === press);
    const gesture = button?.action ?? gestureOf(press);
    if (!remote || !gesture)
      return;
    if (gesture === 'scene')
      return perform(remote, actions.scene(button?.sceneId ?? '') ?? []);
    const switches = gesture === 'on' || gesture === 'off' || gesture === 'toggle';
    const step = (): void => perform(remote, stepsFor(gesture, remote), switches ? 'onoff' : gesture);
    step();
    if (!switches && startsHold(press))
      hold(key, press, step);
  });
  events.on('config', config => remotes = new Map(config?.remotes.map(remote => [
    addressKey(remote),
    remote,
  ])));
}
