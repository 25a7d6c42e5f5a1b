import type { HubConfig } from '@porchlight/contract/hub-config';
import type { Window } from '@porchlight/domain/window';
import type { HubContext, Sensed } from '../context';
import type { Device } from '../devices/registry';
import type { Actions, Step } from './actions';
import { MINUTE } from '@porchlight/contract/limits';
import { addressKey } from '@porchlight/contract/values';
import { utcOffset } from '@porchlight/domain/local-time';
import { inWindow, windowOf } from '@porchlight/domain/window';
import { switching } from './actions';
import { createCountdowns } from './countdowns';
import { watchManualHolds } from './manual-hold';

/** A rule with everything worked out that can be, so that little stands between a sensor and its light. */
type Rule = HubConfig['rules'][number] & {
  /** A countdown outlives any edit that leaves this alone. */
  key: string;
  steps: Step[];
  window: Window | null;
  /** The minutes without motion that it waits for, to fire or to switch off again. */
  quietMin: number | null;
};

function prepare(rule: HubConfig['rules'][number], actions: Actions): Rule {
  return {
    ...rule,
    key: `${rule.id}/${rule.event}/${addressKey(rule.sensor)}`,
    steps: actions.stepsOf(rule),
    window: windowOf(rule),
    quietMin: {
      noMotion: rule.noMotionMin,
      motion: rule.thenOffMin,
      open: null,
      close: null,
    }[rule.event],
  };
}

export function runRules(context: HubContext, actions: Actions): void {
  const { store, events, time } = context;
  const isHeld = watchManualHolds(context);
  /** Motion rules that have switched lights on, and owe their "then off". */
  const owing = store.collection<true>('owing');
  const bySensor = new Map<string, Rule[]>();
  let rules = new Map<string, Rule>();
  let config: HubConfig | null = null;
  let zone = { minute: Number.NaN, offset: 0 };

  function offsetAt(now: number): number {
    const minute = Math.floor(now / MINUTE);
    if (config && minute !== zone.minute) {
      zone = {
        minute,
        offset: utcOffset(now, config.place.timeZone),
      };
    }
    return zone.offset;
  }

  function applies({ awayOnly, window }: Rule): boolean {
    if (awayOnly && config?.mode !== 'away')
      return false;
    const now = time.now();
    return !window || (time.trusted() && inWindow(window, now, offsetAt(now)));
  }

  function fire({ id, sensor, event, noMotionMin, action, sceneId }: Rule, steps: Step[]): void {
    void actions.fire(steps, {
      cause: {
        type: 'rule',
        id,
        sensor,
        event,
        noMotionMin,
      },
      action,
      sceneId,
    });
  }

  function trigger(rule: Rule, what: Sensed): void {
    fire(rule, rule.action === 'scene'
      ? rule.steps.filter(step => !isHeld(step, what))
      : rule.steps);
    if (rule.quietMin)
      owing.set(rule.key, true);
  }

  /** A light that several motion rules switched on stays on until the last of their countdowns ends. */
  function hasPendingOff(light: Step): boolean {
    return [
      ...owing.keys(),
    ].some(key => rules.get(key)?.steps.some(step => step.on && addressKey(step) === addressKey(light)));
  }

  const quiet = createCountdowns(context, 'quiet', (key) => {
    const rule = rules.get(key);
    if (rule && owing.delete(key)) {
      fire({
        ...rule,
        event: 'noMotion',
        noMotionMin: rule.quietMin,
        action: 'off',
        sceneId: null,
      }, switching(rule.steps.filter(step => step.on && !hasPendingOff(step)), false));
    }
    else if (rule?.event === 'noMotion' && applies(rule)) {
      fire(rule, rule.steps);
    }
  });

  function countQuiet(sensor: Device, counting: boolean): void {
    for (const { key, event, quietMin } of bySensor.get(sensor.key) ?? []) {
      if (counting && quietMin && (event === 'noMotion' || owing.has(key)))
        quiet.start(key, quietMin * MINUTE);
      else
        quiet.cancel(key);
    }
  }

  events.on('sensed', (sensor, what) => {
    for (const rule of bySensor.get(sensor.key) ?? []) {
      if (rule.event === what && applies(rule))
        trigger(rule, what);
    }
    // A sensor that holds "motion" is still seeing it. One that only pulses says nothing by its clear.
    if (what === 'motion')
      countQuiet(sensor, sensor.node.pulses);
    else if (what === 'clear' && !sensor.node.pulses)
      countQuiet(sensor, true);
  });

  // Zone arithmetic is slow, so it is done here rather than when a sensor speaks.
  events.on('tick', now => config?.rules.some(rule => rule.windowStart) && offsetAt(now));

  events.on('config', (next) => {
    config = next;
    zone.minute = Number.NaN;
    rules = new Map(next?.rules.map(rule => prepare(rule, actions)).map(rule => [rule.key, rule]));
    bySensor.clear();
    for (const rule of rules.values()) {
      bySensor.set(addressKey(rule.sensor), [
        ...bySensor.get(addressKey(rule.sensor)) ?? [],
        rule,
      ]);
    }
    for (const key of [
      ...quiet.keys(),
      ...owing.keys(),
    ]) {
      const quietMin = rules.get(key)?.quietMin;
      if (quietMin) {
        quiet.resize(key, quietMin * MINUTE);
      }
      else {
        quiet.cancel(key);
        owing.delete(key);
      }
    }
  });
}
