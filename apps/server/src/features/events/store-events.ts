import type { AppMessage } from '@porchlight/contract/app-socket';
import type { Queries } from '../../database/connect';
import type { HomeChange } from '../homes/home-change';
import { sql } from 'drizzle-orm';
import { newId } from '../../database/columns';
import { prepared } from '../../database/prepared';
import { events } from './tables';

/** Here `actor` also holds a person's name, for the apps that hear of it. */
export type NewEvent = typeof events.$inferSelect;
export type EventDraft = Pick<NewEvent, 'kind' | 'source' | 'topic' | 'summary' | 'at'> & Partial<Omit<NewEvent, 'homeId'>>;

const upsertEvents = prepared(db => db
  .insert(events)
  .select(sql`select id, "homeId", "deviceId", kind, source, topic, summary, "userId", case when "userId" is null then actor end, echo, at
    from json_to_recordset(${sql.placeholder('rows')}) as given(
      id uuid, "homeId" uuid, "deviceId" uuid, kind text, source text, topic text, summary text, "userId" uuid, actor text, echo boolean, at timestamptz)`)
  .onConflictDoUpdate({
    target: events.id,
    set: { summary: sql`excluded.summary` },
  }));

/** A draft with the id of an earlier event rewords that one. */
export function addEvent(change: HomeChange, draft: EventDraft): NewEvent {
  const event = {
    deviceId: null,
    userId: null,
    actor: null,
    echo: false,
    ...draft,
    id: draft.id ?? newId(),
    homeId: change.home.id,
  };
  const earlier = draft.id
    ? change.events.findLastIndex(other => other.id === draft.id)
    : -1;
  change.events[earlier < 0
    ? change.events.length
    : earlier] = event;
  return event;
}

export async function storeEvents(tx: Queries, newEvents: NewEvent[]): Promise<void> {
  if (newEvents.length > 0) {
    await upsertEvents(tx).execute({
      rows: JSON.stringify(newEvents),
    });
  }
}

export function eventMessages(change: HomeChange): AppMessage[] {
  return change.events.filter(event => !event.echo).map(({ userId, echo, ...event }) => ['event:new', event]);
}
