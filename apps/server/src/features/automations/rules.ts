import type { Rule, RuleFields } from '@porchlight/contract/automations';
import type { HomeChange } from '../homes/home-change';
import type { Identity } from './effect';
import { ruleInput } from '@porchlight/contract/automations';
import { invalid } from '../../http/errors';
import { readInput } from '../../http/read-input';
import { devices } from '../devices/tables';
import { findOwn } from '../homes/own-record';
import { checkEffect, newAutomation } from './effect';
import { rules } from './tables';

async function checkSensor(change: HomeChange, { sensorId, event }: RuleFields): Promise<void> {
  if (!sensorId)
    return;
  const sensor = await findOwn(change, devices, sensorId);
  const [type, kind] = event === 'open' || event === 'close'
    ? ['contact', 'door or window']
    : ['motion', 'motion'];
  if (sensor.type !== type)
    throw invalid(`${sensor.name} is not a ${kind} sensor`, 'sensorId');
}

async function save(change: HomeChange, before: Identity, fields: RuleFields): Promise<Rule> {
  await checkSensor(change, fields);
  const rule = {
    ...before,
    ...fields,
    ...await checkEffect(change, fields, before.flag),
    ...fields.event !== 'noMotion' && { noMotionMin: null },
    ...(fields.event !== 'motion' || fields.action === 'off') && { thenOffMin: null },
  };
  await change.tx.insert(rules).values(rule).onConflictDoUpdate({ target: rules.id, set: rule });
  return rule;
}

export async function createRule(change: HomeChange, fields: RuleFields): Promise<Rule> {
  return save(change, await newAutomation(change), fields);
}

export async function updateRule(change: HomeChange, id: string, fields: Partial<RuleFields>): Promise<Rule> {
  const before = await findOwn(change, rules, id);
  return save(change, before, readInput(ruleInput, {
    ...before,
    ...fields,
  }));
}
