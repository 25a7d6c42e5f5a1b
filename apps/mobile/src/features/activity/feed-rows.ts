import type { HomeEvent } from '@porchlight/contract/events';
import { formatInZone } from '@/lib/time';

export type EventRowData = { type: 'event'; key: string; event: HomeEvent; isFirstOfDay: boolean; isLastOfDay: boolean };
export type FeedRow = EventRowData | { type: 'day'; key: string; at: string };

export function getLocalDate(time: string | number, timeZone: string): string {
  return formatInZone(time, timeZone, 'YYYY-MM-DD');
}

// Every pushed event rebuilds the rows, and formatting thousands of dates with Intl is slow on a phone.
const dateCache = new WeakMap<HomeEvent, { timeZone: string; date: string }>();

function getEventDate(event: HomeEvent, timeZone: string): string {
  const cached = dateCache.get(event);
  if (cached?.timeZone === timeZone)
    return cached.date;
  const date = getLocalDate(event.at, timeZone);
  dateCache.set(event, { timeZone, date });
  return date;
}

/** Puts a heading before the events of each local day. `events` must be sorted by time. */
export function buildFeedRows(events: HomeEvent[], timeZone: string): FeedRow[] {
  const datedEvents = events.map(event => ({
    event,
    date: getEventDate(event, timeZone),
  }));
  return datedEvents.flatMap(({ event, date }, index): FeedRow[] => {
    const isFirstOfDay = date !== datedEvents[index - 1]?.date;
    const isLastOfDay = date !== datedEvents[index + 1]?.date;
    const row: FeedRow = {
      type: 'event',
      key: event.id,
      event,
      isFirstOfDay,
      isLastOfDay,
    };
    // The list anchors its scroll position to the first visible key. A constant one keeps it at the top when a new day starts.
    const headingKey = index === 0
      ? 'newest-day'
      : date;
    return isFirstOfDay
      ? [
          { type: 'day', key: headingKey, at: event.at },
          row,
        ]
      : [row];
  });
}
