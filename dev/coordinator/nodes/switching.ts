// On, off and level.
import type { PowerOn } from '@porchlight/contract/values';
import type { Cluster, Clusters, Unit } from './cluster';
import type { Fade } from './fade';
import { PERCENT } from './scale';

const START_UP: Record<PowerOn, number> = { off: 0, on: 1, previous: 0xFF };

function onOff({ device, state, set }: Unit, { always }: Fade): Cluster {
  return {
    attributes: {
      onOff: {
        get: () => Number(state().on),
      },
      ...(device.model.powerOn && {
        startUpOnOff: {
          get: () => START_UP[state().powerOn ?? 'previous'],
          set: value => set({
            powerOn: value === START_UP.off
              ? 'off'
              : value === START_UP.on
                ? 'on'
                : 'previous',
          }),
        },
      }),
    },
    commands: {
      on: always(() => set({ on: true })),
      off: always(() => set({ on: false })),
      offWithEffect: always(() => set({ on: false })),
      toggle: always(() => set({ on: !state().on })),
    },
  };
}

function level({ state, set }: Unit, { always, whileOn, stop }: Fade): Cluster {
  const percentOf = (raw: number): number => PERCENT.fromRaw(Math.min(254, Math.max(1, raw)));
  return {
    attributes: {
      currentLevel: {
        get: () => PERCENT.toRaw(state().level ?? 100),
      },
      options: 0,
      onLevel: 0xFF,
      onOffTransitionTime: 0,
      startUpCurrentLevel: 0xFF,
    },
    commands: {
      stop,
      moveToLevel: whileOn('genLevelCtrl', field => set({
        level: percentOf(field('level')),
      })),
      // The standard switches a lamp off at its lowest level, which is 1 and not 0.
      moveToLevelWithOnOff: always(field => set({
        on: field('level') > 1,
        level: percentOf(field('level')),
      })),
    },
  };
}

export function switchingClusters(unit: Unit, fade: Fade): Clusters {
  const { capabilities } = unit.device.model;
  return {
    ...(capabilities.includes('onoff') && {
      genOnOff: onOff(unit, fade),
    }),
    ...(capabilities.includes('level') && {
      genLevelCtrl: level(unit, fade),
    }),
  };
}
