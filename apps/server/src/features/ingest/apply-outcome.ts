import type { EntryOf } from '@porchlight/contract/hub-outbox';
import type { Intake } from './intake';
import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../../database/prepared';
import { commands, isOpen } from '../commands/tables';
import { addDeviceEvent, addGroupEvent } from '../events/add-events';
import { kindOf } from '../events/origin';
import { devicesAt } from './intake';

const settle = prepared(db => db
  .update(commands)
  .set({ status: sql`${sql.placeholder('status')}`, error: sql`${sql.placeholder('error')}`, failedDeviceIds: sql`${sql.placeholder('failedDeviceIds')}` })
  .where(and(eq(commands.id, sql.placeholder('id')), isOpen)));

/** A command that was failed for being overdue stays failed. If it did happen in time, Activity still says so. */
export function applyOutcome(intake: Intake, outcome: EntryOf<'outcome'>): void {
  const { change } = intake;
  const command = intake.commands.get(outcome.cmdId);
  if (!command || command.status === 'done')
    return;
  intake.commands.delete(command.id);

  const { id, telling, source, userId, actor } = command;
  const targets = [
    ...intake.devices.values(),
  ].filter(device => command.targets.includes(device.id));
  const failed = outcome.error && outcome.failed.length === 0
    ? targets
    : devicesAt(intake, outcome.failed);
  const update = {
    id,
    status: outcome.error ? 'failed' : 'done',
    error: outcome.error,
    failedDeviceIds: failed.map(device => device.id),
  } as const;
  change.writes.push(async () => {
    const { rowCount } = await settle(change.tx).execute(update);
    if (rowCount)
      change.messages.push(['command:update', update]);
  });

  const [device] = targets;
  if (!telling || !device || failed.length >= targets.length)
    return;
  const draft = {
    ...telling,
    kind: kindOf(source),
    source,
    userId,
    actor,
    at: outcome.ts,
  };
  if (command.deviceId) {
    intake.touched.add(device);
    addDeviceEvent(change, device, draft);
  }
  else {
    addGroupEvent(change, { targets, failed }, draft);
  }
}
