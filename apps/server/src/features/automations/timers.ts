import type { Timer, TimerFields } from '@porchlight/contract/automations';
import type { HomeChange } from '../homes/home-change';
import type { Identity } from './effect';
import { timerInput } from '@porchlight/contract/automations';
import { readInput } from '../../http/read-input';
import { findOwn } from '../homes/own-record';
import { checkEffect, newAutomation } from './effect';
import { timers } from './tables';
import { timerRecord } from './timer-record';

async function save(change: HomeChange, before: Identity, fields: TimerFields): Promise<Timer> {
  const timer = {
    ...before,
    ...fields,
    ...await checkEffect(change, fields, before.flag),
    ...fields.kind === 'clock'
      ? { offsetMin: 0 }
      : { time: null },
    savedAt: change.now,
  };
  await change.tx.insert(timers).values(timer).onConflictDoUpdate({ target: timers.id, set: timer });
  return timerRecord(timer, change.home, change.now);
}

export async function createTimer(change: HomeChange, fields: TimerFields): Promise<Timer> {
  return save(change, await newAutomation(change), fields);
}

export async function updateTimer(change: HomeChange, id: string, fields: Partial<TimerFields>): Promise<Timer> {
  const before = await findOwn(change, timers, id);
  return save(change, before, readInput(timerInput, {
    ...before,
    ...fields,
  }));
}
