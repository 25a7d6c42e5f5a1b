import type { Rule, Timer } from '@porchlight/contract/automations';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../database/columns';
import { inHome } from '../homes/tables';

function automation() {
  return {
    id: primaryId(),
    homeId: inHome(),
    targets: uuid().array().notNull(),
    action: text().$type<Timer['action']>().notNull(),
    sceneId: uuid(),
    enabled: boolean().notNull(),
    flag: text().$type<NonNullable<Timer['flag']>>(),
    lastRun: instant(),
  };
}

export const timers = pgTable('timers', {
  ...automation(),
  kind: text().$type<Timer['kind']>().notNull(),
  time: text(),
  offsetMin: integer().notNull(),
  days: integer().array().notNull(),
  /** The hub owes no run from before this. */
  savedAt: instant().notNull(),
}, table => [
  index().on(table.homeId),
]);
export type TimerRow = typeof timers.$inferSelect;

export const rules = pgTable('rules', {
  ...automation(),
  sensorId: uuid(),
  event: text().$type<Rule['event']>().notNull(),
  noMotionMin: integer(),
  thenOffMin: integer(),
  windowStart: text(),
  windowEnd: text(),
  awayOnly: boolean().notNull(),
}, table => [
  index().on(table.homeId),
]);
export type RuleRow = typeof rules.$inferSelect;
