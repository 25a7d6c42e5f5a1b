import type { Context } from '../../context';
import type { HomeChange } from '../homes/home-change';
import { eq, sql } from 'drizzle-orm';
import { devices } from '../devices/tables';
import { changeHomes } from '../homes/home-change';
import { homes } from '../homes/tables';
import { saveHome } from '../homes/update-home';
import { instructHub } from './status';

/** Frees the home's hub and has it forget, now or when it is next online. The home keeps its records for a new hub. */
export async function releaseHub(ctx: Context, change: HomeChange, { forgotten = false } = {}): Promise<void> {
  await instructHub(ctx, change, {
    releasePending: !forgotten,
    config: null,
    configHash: null,
    confirmedHash: null,
    pairingUntil: null,
  });
  change.messages = change.messages.filter(([name]) => name !== 'hub:status');
  change.setupChanged = true;
  await saveHome(change, { hubId: null, removals: [] });
  await change.tx
    .update(devices)
    .set({ online: false, state: sql`(${devices.state}::jsonb || '{"offAt": null, "watts": null}')::json` })
    .where(eq(devices.homeId, change.home.id));
}

/** For a hub that was reset on the hub itself. */
export function releaseResetHub(ctx: Context, hubId: string): Promise<void> {
  return changeHomes(ctx, async (tx, open) => {
    for (const home of await tx.select().from(homes).where(eq(homes.hubId, hubId)).for('no key update'))
      await releaseHub(ctx, open(home), { forgotten: true });
  });
}
