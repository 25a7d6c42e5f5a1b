import type { Home } from '@porchlight/contract/homes';
import type { Mode } from '@porchlight/contract/values';
import type { Origin } from '../events/origin';
import type { HomeChange } from './home-change';
import type { HomeRow } from './tables';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { kindOf } from '../events/origin';
import { addEvent } from '../events/store-events';
import { homes } from './tables';

export async function saveHome(change: HomeChange, fields: Partial<HomeRow>): Promise<void> {
  change.home = {
    ...change.home,
    ...fields,
  };
  const { id, ...columns } = change.home;
  await change.tx.update(homes).set(columns).where(eq(homes.id, id));
}

export async function updateHome(change: HomeChange, fields: Partial<Omit<Home, 'id'>>, origin: Origin): Promise<Home> {
  if (fields.mode && fields.mode !== change.home.mode)
    await recordMode(change, fields.mode, origin);
  await saveHome(change, fields);
  return change.home;
}

async function recordMode(change: HomeChange, mode: Mode, origin: Origin): Promise<void> {
  const [user] = origin.userId
    ? await change.tx.select({ name: users.name }).from(users).where(eq(users.id, origin.userId))
    : [];
  addEvent(change, {
    ...origin,
    actor: user?.name ?? origin.actor,
    kind: kindOf(origin.source),
    topic: mode,
    summary: `Mode set to ${mode === 'away'
      ? 'Away'
      : 'Home'}`,
    at: change.now,
  });
}
