import type { Entry } from '@porchlight/contract/hub-outbox';

/** The valid entries of one message from a hub. */
export type Delivery = {
  hubId: string;
  items: { seq: number; entry: Entry }[];
  /** The outbox run and the batch's highest `seq`. Live readings have no cursor, and are never deduplicated. */
  cursor?: { runId: string; seq: number };
};
