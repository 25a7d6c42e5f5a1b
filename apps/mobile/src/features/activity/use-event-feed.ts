import type { EventKind, HomeEvent } from '@porchlight/contract/events';
import { eventRoutes } from '@porchlight/contract/events';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { call } from '@/lib/api/call';
import { readKey } from '@/lib/api/hooks';
import { useMessage } from '@/lib/realtime/messages';

export type EventFilter = { deviceId?: string; kind?: EventKind };
type PushedEvent = { event: HomeEvent; receivedAt: number };

/** Beyond this many, a refetch replaces the pushed events, which bounds memory on a screen that stays open. */
const MAX_PUSHED_COUNT = 200;

function matchesFilter(event: HomeEvent, { deviceId, kind }: EventFilter): boolean {
  return (!deviceId || event.deviceId === deviceId) && (!kind || event.kind === kind);
}

/** Keeps the last version of each id, in the server's order: newest first, with ties broken by id. */
function mergeEvents(events: HomeEvent[]): HomeEvent[] {
  const eventsById = new Map(events.map(event => [event.id, event]));
  return Array.from(eventsById.values()).sort((first, second) => Date.parse(second.at) - Date.parse(first.at) || (first.id < second.id
    ? 1
    : -1));
}

export function useEventFeed(filter: EventFilter) {
  const query = useInfiniteQuery({
    queryKey: [
      ...readKey(eventRoutes.list),
      'pages',
      filter,
    ],
    initialPageParam: undefined as string | undefined,
    async queryFn({ pageParam: before }) {
      const requestedAt = performance.now();
      const page = await call(eventRoutes.list, {
        query: { ...filter, before },
      });
      return { ...page, requestedAt };
    },
    getNextPageParam: page => page.nextBefore,
  });
  const pages = query.data?.pages ?? [];

  // Pushed events stay out of the query cache, where a response that is still in flight would overwrite them.
  const [pushedEvents, setPushedEvents] = useState<PushedEvent[]>([]);
  const isNewerThanPages = ({ receivedAt }: PushedEvent) => receivedAt >= (pages[0]?.requestedAt ?? 0);
  const newerEvents = pushedEvents.filter(isNewerThanPages).map(pushed => pushed.event);

  useMessage('event:new', (event) => {
    const receivedAt = performance.now();
    setPushedEvents(previous => [
      ...previous.filter(isNewerThanPages),
      { event, receivedAt },
    ]);
    // An event about several devices is pushed without their ids, so only the server knows whether it matches.
    const mayConcernDevice = filter.deviceId !== undefined && event.deviceId === null;
    if (mayConcernDevice || (newerEvents.length >= MAX_PUSHED_COUNT && !query.isFetching))
      void query.refetch();
  });

  const loadedEvents = pages.flatMap(page => page.events);
  // A delayed event that is older than the loaded pages appears when its page loads, so the list has no hidden gap.
  const oldestLoaded = query.hasNextPage
    ? loadedEvents.at(-1)
    : undefined;
  const isInLoadedRange = (event: HomeEvent) => pages.length > 0 && (!oldestLoaded || Date.parse(event.at) >= Date.parse(oldestLoaded.at));
  const events = mergeEvents([
    ...loadedEvents,
    ...newerEvents.filter(event => matchesFilter(event, filter) && isInLoadedRange(event)),
  ]);
  return { events, query };
}

export type FeedQuery = ReturnType<typeof useEventFeed>['query'];
