import type { Context } from '../../../context';
import type { Queries } from '../../../database/connect';
import type { ActiveLink } from '../active-links';
import { eq, sql } from 'drizzle-orm';
import { prepared } from '../../../database/prepared';
import { memberships } from '../../members/tables';
import { selectActiveLinks } from '../active-links';

const findHomeLinks = prepared(db => selectActiveLinks(db, eq(memberships.homeId, sql.placeholder('homeId'))));

/**
 * Returns a function that lists a home's active links, and makes no query for a home that has not been linked.
 * The process caches a superset of the linked homes' ids, which the `linked` signal keeps complete across processes.
 */
export function createLinkIndex(ctx: Context): (db: Queries, homeId: string) => Promise<ActiveLink[]> {
  const linkedHomeIds = new Set<string>();
  let requiredVersion = 1;
  let loadedVersion = 0;

  ctx.bus.on('linked', ({ homeId }) => linkedHomeIds.add(homeId));
  ctx.bus.on('missed', () => requiredVersion++);

  async function loadHomeIds(db: Queries): Promise<void> {
    const version = requiredVersion;
    for (const { homeId } of await selectActiveLinks(db))
      linkedHomeIds.add(homeId);
    loadedVersion = version;
  }

  return async (db, homeId) => {
    if (loadedVersion < requiredVersion)
      await loadHomeIds(db);
    return linkedHomeIds.has(homeId)
      ? findHomeLinks(db).execute({ homeId })
      : [];
  };
}
