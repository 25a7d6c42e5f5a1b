import type { Context } from '../../../context';
import { selectActiveLinks } from '../active-links';

export type LinkIndex = { mayHaveLinks: (homeId: string) => boolean };

/**
 * Spares ingest a query for each change in a home that has not been linked. The process caches a superset of the
 * linked homes' ids, which the `linked` signal keeps complete across processes. While it loads, every home may have links.
 */
export function createLinkIndex(ctx: Context): LinkIndex {
  const linkedHomeIds = new Set<string>();
  let requiredVersion = 1;
  let loadedVersion = 0;
  let isLoading = false;

  ctx.bus.on('linked', ({ homeId }) => linkedHomeIds.add(homeId));
  ctx.bus.on('missed', () => requiredVersion++);

  async function loadHomeIds(version: number): Promise<void> {
    isLoading = true;
    try {
      for (const { homeId } of await selectActiveLinks(ctx.db))
        linkedHomeIds.add(homeId);
      loadedVersion = version;
    }
    catch (err) {
      ctx.log.warn({ err }, 'The ids of linked homes could not be loaded');
    }
    isLoading = false;
  }

  return {
    mayHaveLinks(homeId) {
      if (loadedVersion === requiredVersion)
        return linkedHomeIds.has(homeId);
      if (!isLoading)
        void loadHomeIds(requiredVersion);
      return true;
    },
  };
}
