import type { Scene, SceneItem } from '@porchlight/contract/scenes';
import type { HomeChange } from '../homes/home-change';
import { LIMITS } from '@porchlight/contract/limits';
import { eq } from 'drizzle-orm';
import { newId } from '../../database/columns';
import { byId, invalid, limitReached } from '../../http/errors';
import { deleteOwn, findOwn } from '../homes/own-record';
import { recordsOf } from '../homes/records';
import { dropDanglingReferences } from '../homes/references';
import { scenes } from './tables';

type SceneInput = Pick<Scene, 'name' | 'items'>;

async function checkItems(change: HomeChange, items: SceneItem[]): Promise<void> {
  const devices = await recordsOf(change).devices();
  for (const item of items) {
    const device = byId(devices, item.deviceId, 'Device');
    if (device.type !== 'light')
      throw invalid(`${device.name} is not a light`, 'items');
  }
}

export async function createScene(change: HomeChange, input: SceneInput): Promise<Scene> {
  if (await change.tx.$count(scenes, eq(scenes.homeId, change.home.id)) >= LIMITS.scenesPerHome)
    throw limitReached(LIMITS.scenesPerHome, 'scenes');
  await checkItems(change, input.items);
  const scene = {
    ...input,
    id: newId(),
    homeId: change.home.id,
  };
  await change.tx.insert(scenes).values(scene);
  return scene;
}

export async function updateScene(change: HomeChange, id: string, input: Partial<SceneInput>): Promise<Scene> {
  const before = await findOwn(change, scenes, id);
  const scene = {
    ...before,
    ...input,
  };
  await checkItems(change, scene.items);
  await change.tx.update(scenes).set(scene).where(eq(scenes.id, id));
  // Automations that were flagged when this scene lost its last light may be mended now.
  if (before.items.length === 0)
    await dropDanglingReferences(change);
  return scene;
}

export async function removeScene(change: HomeChange, id: string): Promise<void> {
  await deleteOwn(change, scenes, id);
  await dropDanglingReferences(change);
}
