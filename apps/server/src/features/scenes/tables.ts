import type { SceneItem } from '@porchlight/contract/scenes';
import { index, json, pgTable, text } from 'drizzle-orm/pg-core';
import { primaryId } from '../../database/columns';
import { inHome } from '../homes/tables';

export const scenes = pgTable('scenes', {
  id: primaryId(),
  homeId: inHome(),
  name: text().notNull(),
  items: json().$type<SceneItem[]>().notNull(),
}, table => [
  index().on(table.homeId),
]);
