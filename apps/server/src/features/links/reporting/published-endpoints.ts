import type { Queries } from '../../../database/connect';
import { hash } from 'node:crypto';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { publishedEndpoints } from '../tables';

/** A device or scene in one vendor's terms. A scene's state is empty. */
export type Endpoint = { id: string; description: object; state: Record<string, unknown> };

/** For an endpoint that was never published, `publishedState` is its current state. */
type ComparedEndpoint = Endpoint & { publishedState: Endpoint['state'] };

type EndpointDiff = {
  /** New to the vendor, or described differently from before. */
  addedOrUpdated: ComparedEndpoint[];
  removedIds: string[];
  /** Endpoints whose description the vendor already has. */
  known: ComparedEndpoint[];
};

function hashDescription({ description }: Endpoint): string {
  return hash('sha1', JSON.stringify(description), 'base64url');
}

export async function diffEndpoints(db: Queries, linkId: string, endpoints: Endpoint[]): Promise<EndpointDiff> {
  const rows = await db.select().from(publishedEndpoints).where(eq(publishedEndpoints.linkId, linkId));
  const unmatchedRows = new Map(rows.map(row => [row.endpointId, row]));
  const addedOrUpdated: ComparedEndpoint[] = [];
  const known: ComparedEndpoint[] = [];
  for (const endpoint of endpoints) {
    const row = unmatchedRows.get(endpoint.id);
    unmatchedRows.delete(endpoint.id);
    const group = row?.descriptionHash === hashDescription(endpoint)
      ? known
      : addedOrUpdated;
    group.push({ ...endpoint, publishedState: row?.state ?? endpoint.state });
  }
  return {
    addedOrUpdated,
    known,
    removedIds: [
      ...unmatchedRows.keys(),
    ],
  };
}

/** A new endpoint's current state becomes the baseline for its change reports. An existing endpoint keeps its baseline. */
export async function savePublishedDescriptions(db: Queries, linkId: string, endpoints: Endpoint[]): Promise<void> {
  if (endpoints.length === 0)
    return;
  await db
    .insert(publishedEndpoints)
    .values(endpoints.map(endpoint => ({
      linkId,
      endpointId: endpoint.id,
      descriptionHash: hashDescription(endpoint),
      state: endpoint.state,
    })))
    .onConflictDoUpdate({
      target: [publishedEndpoints.linkId, publishedEndpoints.endpointId],
      set: { descriptionHash: sql`excluded.description_hash` },
    });
}

export async function savePublishedState(db: Queries, linkId: string, { id, state }: Pick<Endpoint, 'id' | 'state'>): Promise<void> {
  await db.update(publishedEndpoints).set({ state }).where(and(eq(publishedEndpoints.linkId, linkId), eq(publishedEndpoints.endpointId, id)));
}

export async function deletePublishedEndpoints(db: Queries, linkId: string, endpointIds: string[]): Promise<void> {
  await db.delete(publishedEndpoints).where(and(eq(publishedEndpoints.linkId, linkId), inArray(publishedEndpoints.endpointId, endpointIds)));
}

/** Records that the vendor has received exactly these endpoints, in a Discover or SYNC response. */
export async function saveDiscovery(db: Queries, linkId: string, endpoints: Endpoint[]): Promise<void> {
  const { addedOrUpdated, removedIds } = await diffEndpoints(db, linkId, endpoints);
  await savePublishedDescriptions(db, linkId, addedOrUpdated);
  await deletePublishedEndpoints(db, linkId, removedIds);
}
