import type { Source } from '@porchlight/contract/values';
import type { Queries } from '../../../database/connect';
import type { ActiveLink } from '../active-links';

/** What one transaction changed in a home, as far as a vendor could care. */
export type ChangeSummary = {
  /** Devices, scenes or the hub's connectivity may have changed in any way. */
  setupChanged: boolean;
  /** By device id, the cause of that device's latest state report. */
  sources: Record<string, Source>;
  sensorEvents: { deviceId: string; topic: 'motion' | 'open' | 'close'; at: string }[];
  /** By event id, the users for whom that event is an alert. */
  alerted: Record<string, string[]>;
};

/** A vendor's outgoing side. Its methods only write to `tx`: the HTTP calls are made by jobs. */
export type Reporter = {
  reportChange: (tx: Queries, link: ActiveLink, change: ChangeSummary) => Promise<void>;
  reportUnlink?: (tx: Queries, linkId: string) => Promise<void>;
};

/**
 * Jobs of one link run one at a time, so an older state never overtakes a newer one. Links share 16 queues for each
 * service, as graphile-worker slows down with many queue names. Mail has a higher priority, and 10 attempts span 3.5 h.
 */
export function getJobOptions({ id, service }: Pick<ActiveLink, 'id' | 'service'>) {
  return {
    queue: `${service}-${id.at(-1)}`,
    key: `${service}-${id}`,
    priority: 1,
    maxAttempts: 10,
  };
}

export function affectsEndpoints({ setupChanged, sources }: ChangeSummary): boolean {
  return setupChanged || Object.keys(sources).length > 0;
}
