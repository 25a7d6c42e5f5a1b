import type { Button } from '@porchlight/contract/devices';
import type { RuleRow, TimerRow } from '../automations/tables';
import type { HomeChange } from './home-change';
import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { flagAmong } from '../automations/effect';
import { rules, timers } from '../automations/tables';
import { devices } from '../devices/tables';
import { scenes } from '../scenes/tables';
import { recordsOf } from './records';

/**
 * Takes deleted devices and scenes out of scenes, remotes, timers and rules, and flags the automations that are left
 * with nothing to do. What pointed at `moved.from` points at `moved.to` instead.
 */
export async function dropDanglingReferences(change: HomeChange, moved?: { from: string; to: string }): Promise<void> {
  const read = recordsOf(change);
  const [ownDevices, ownScenes, ownTimers, ownRules] = await Promise.all([
    read.devices(),
    read.scenes(),
    read.timers(),
    read.rules(),
  ]);
  const existing = new Set([
    ...ownDevices,
    ...ownScenes,
  ].map(record => record.id));

  function follow(id: string | null): string | null {
    const current = moved && id === moved.from
      ? moved.to
      : id;
    return current && existing.has(current)
      ? current
      : null;
  }
  const followAll = (ids: string[]): string[] => [
    ...new Set(ids.flatMap(id => follow(id) ?? [])),
  ];
  const works = (button: Button): boolean => button.action !== 'scene' || follow(button.sceneId) !== null;

  async function save<Row extends { id: string }>(table: typeof devices | typeof scenes | typeof timers | typeof rules, row: Row, fields: Partial<Row>): Promise<void> {
    if (!isDeepStrictEqual(row, {
      ...row,
      ...fields,
    })) {
      await change.tx.update(table).set(fields).where(eq(table.id, row.id));
    }
    Object.assign(row, fields);
  }

  function effectOf(automation: TimerRow | RuleRow, trigger: { sensorId?: string | null } = {}) {
    const effect = {
      ...trigger,
      targets: followAll(automation.targets),
      sceneId: follow(automation.sceneId),
    };
    const flag = flagAmong(ownScenes, { ...effect, action: automation.action });
    return { ...effect, flag, enabled: automation.enabled && !flag };
  }

  for (const scene of ownScenes) {
    const items = new Map(scene.items.map(item => [
      follow(item.deviceId),
      item,
    ]));
    await save(scenes, scene, {
      items: [...items].flatMap(([deviceId, item]) => (deviceId
        ? { ...item, deviceId }
        : [])),
    });
  }
  for (const remote of ownDevices.filter(device => device.type === 'remote')) {
    await save(devices, remote, {
      targets: followAll(remote.targets),
      buttons: remote.buttons.filter(works),
    });
  }
  for (const timer of ownTimers)
    await save(timers, timer, effectOf(timer));
  for (const rule of ownRules) {
    await save(rules, rule, effectOf(rule, {
      sensorId: follow(rule.sensorId),
    }));
  }
}
