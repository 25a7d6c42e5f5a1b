import type { HubConfig } from '@porchlight/contract/hub-config';
import type { Address } from '@porchlight/contract/values';
import type { Context } from '../../context';
import type { RuleRow, TimerRow } from '../automations/tables';
import type { HomeChange } from '../homes/home-change';
import { hash } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { addressOf } from '../devices/address';
import { recordsOf } from '../homes/records';
import { instructHub } from './status';
import { hubs } from './tables';

async function buildConfig(change: HomeChange): Promise<HubConfig> {
  const read = recordsOf(change);
  const [devices, scenes, timers, rules] = await Promise.all([
    read.devices(),
    read.scenes(),
    read.timers(),
    read.rules(),
  ]);
  const addresses = new Map<string | null, Address>(devices.map(device => [
    device.id,
    addressOf(device),
  ]));
  const locate = (...ids: (string | null)[]): Address[] => ids.flatMap(id => addresses.get(id) ?? []);
  const effectOf = ({ id, action, targets, sceneId }: TimerRow | RuleRow) => ({
    id,
    action,
    targets: locate(...targets),
    sceneId,
  });
  const { id: homeId, timeZone, lat, lon, mode, removals } = change.home;

  return {
    homeId,
    place: { timeZone, lat, lon },
    mode,
    removals,
    scenes: scenes.map(({ id, items }) => ({
      id,
      items: items.flatMap(({ deviceId, ...look }) => locate(deviceId).map(address => ({
        ...look,
        ...address,
      }))),
    })),
    timers: timers.filter(timer => timer.enabled).map((timer) => {
      const { kind, time, offsetMin, days, savedAt } = timer;
      return {
        ...effectOf(timer),
        kind,
        time,
        offsetMin,
        days,
        since: savedAt,
      };
    }),
    rules: rules.filter(rule => rule.enabled).flatMap((rule) => {
      const { event, noMotionMin, thenOffMin, windowStart, windowEnd, awayOnly } = rule;
      return locate(rule.sensorId).map(sensor => ({
        ...effectOf(rule),
        sensor,
        event,
        noMotionMin,
        thenOffMin,
        windowStart,
        windowEnd,
        awayOnly,
      }));
    }),
    remotes: devices
      .filter(device => device.targets.length + device.buttons.length > 0)
      .map(remote => ({
        ...addressOf(remote),
        targets: locate(...remote.targets),
        buttons: remote.buttons,
      })),
    naturalLights: devices
      .filter(device => device.state.naturalLight)
      .map(light => ({
        ...addressOf(light),
        since: light.naturalSince ?? light.createdAt,
      })),
  };
}

/** Most edits, such as a new name, leave the document as it was, and the hub is not troubled. */
export async function refreshConfig(ctx: Context, change: HomeChange): Promise<void> {
  const { hubId } = change.home;
  if (!hubId)
    return;
  const config = await buildConfig(change);
  const configHash = hash('sha256', JSON.stringify(config));
  if (!await change.tx.$count(hubs, and(eq(hubs.id, hubId), eq(hubs.configHash, configHash))))
    await instructHub(ctx, change, { config, configHash });
}
