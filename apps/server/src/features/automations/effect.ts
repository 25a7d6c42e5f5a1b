// What timers and rules have in common: the thing that they do, and their shared limit.
import type { Rule, TimerFields } from '@porchlight/contract/automations';
import type { Scene } from '@porchlight/contract/scenes';
import type { HomeChange } from '../homes/home-change';
import { flagOf } from '@porchlight/contract/automations';
import { LIMITS } from '@porchlight/contract/limits';
import { eq } from 'drizzle-orm';
import { newId } from '../../database/columns';
import { invalid, limitReached } from '../../http/errors';
import { checkTargets } from '../devices/check-targets';
import { findOwn } from '../homes/own-record';
import { scenes } from '../scenes/tables';
import { rules, timers } from './tables';

/** What an edit leaves alone. */
export type Identity = Pick<Rule, 'id' | 'homeId' | 'flag' | 'lastRun'>;
type Effect = Pick<TimerFields, 'action' | 'targets' | 'sceneId'> & { sensorId?: string | null };

/** A scene that has lost its last light is no target either. */
export function flagAmong(ownScenes: Scene[], effect: Effect): Rule['flag'] {
  const scene = ownScenes.find(scene => scene.id === effect.sceneId && scene.items.length > 0);
  return flagOf({ ...effect, sceneId: scene?.id ?? null });
}

function refuseFlag(flag: NonNullable<Rule['flag']>, { action, sceneId }: Effect): never {
  if (flag === 'no sensor')
    throw invalid('Choose a sensor', 'sensorId');
  if (action === 'scene')
    throw invalid(sceneId ? 'That scene has no lights' : 'Choose a scene', 'sceneId');
  throw invalid('It has no targets. Choose at least one light or outlet.', 'targets');
}

/** An automation that is flagged already may be edited while it stays disabled. No other may be saved with a flag. */
export async function checkEffect(change: HomeChange, input: Effect & { enabled: boolean }, flagBefore: Rule['flag']) {
  await checkTargets(change, input.targets);
  const scene = input.sceneId
    ? [await findOwn(change, scenes, input.sceneId)]
    : [];
  const flag = flagAmong(scene, input);
  if (flag && (input.enabled || !flagBefore))
    refuseFlag(flag, input);
  return input.action === 'scene'
    ? { flag, targets: [] }
    : { flag, sceneId: null };
}

export async function newAutomation({ tx, home }: HomeChange): Promise<Identity> {
  const count = await tx.$count(timers, eq(timers.homeId, home.id)) + await tx.$count(rules, eq(rules.homeId, home.id));
  if (count >= LIMITS.automationsPerHome)
    throw limitReached(LIMITS.automationsPerHome, 'automations');
  return {
    id: newId(),
    homeId: home.id,
    flag: null,
    lastRun: null,
  };
}
