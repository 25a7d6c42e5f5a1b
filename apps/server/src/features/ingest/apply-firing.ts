import type { EntryOf } from '@porchlight/contract/hub-outbox';
import type { Telling } from '../events/wording';
import type { Intake } from './intake';
import { and, eq } from 'drizzle-orm';
import { rules, timers } from '../automations/tables';
import { addGroupEvent } from '../events/add-events';
import { listNames, tellCause, tellScene, tellSwitch } from '../events/wording';
import { scenes } from '../scenes/tables';
import { devicesAt } from './intake';

async function tellEffect(intake: Intake, { action, sceneId, targets }: EntryOf<'firing'>): Promise<Telling> {
  const { tx, home } = intake.change;
  if (action !== 'scene' || !sceneId)
    return tellSwitch(listNames(devicesAt(intake, targets)) || 'A deleted device', action !== 'off');
  const [scene] = await tx.select({ name: scenes.name }).from(scenes).where(and(eq(scenes.id, sceneId), eq(scenes.homeId, home.id)));
  return tellScene(scene?.name);
}

export async function applyFiring(intake: Intake, firing: EntryOf<'firing'>): Promise<void> {
  const { change } = intake;
  const { cause, ts } = firing;
  const [sensor] = devicesAt(intake, cause.type === 'rule'
    ? [cause.sensor]
    : []);
  addGroupEvent(change, {
    targets: devicesAt(intake, firing.targets),
    failed: devicesAt(intake, firing.failed),
  }, {
    ...await tellEffect(intake, firing),
    kind: 'automation',
    source: cause.type === 'rule'
      ? 'sensor'
      : 'timer',
    actor: tellCause(cause, sensor?.name),
    at: ts,
  });
  if (cause.type === 'offAfter')
    return;

  const table = cause.type === 'timer'
    ? timers
    : rules;
  change.writes.push(() => change.tx.update(table).set({ lastRun: ts }).where(and(eq(table.id, cause.id), eq(table.homeId, change.home.id))).execute());
  // Its last run has changed, and a timer's next.
  if (!change.messages.some(([name]) => name === 'home:changed')) {
    change.messages.push([
      'home:changed',
      { homeId: change.home.id },
    ]);
  }
}
