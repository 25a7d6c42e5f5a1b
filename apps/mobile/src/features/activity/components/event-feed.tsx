import type { FlashListRef } from '@shopify/flash-list';
import type { ViewStyle } from 'react-native';
import type { FeedRow } from '../feed-rows';
import type { EventFilter } from '../use-event-feed';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { useHome } from '@/stores/home-store';
import { buildFeedRows } from '../feed-rows';
import { useEventFeed } from '../use-event-feed';
import { DayHeading } from './day-heading';
import { EventRow } from './event-row';
import { FeedFooter, FeedPlaceholder } from './feed-states';

// New events scroll into view near the top. Further down, the visible rows stay in place.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 80 };

function renderRow({ item }: { item: FeedRow }) {
  return item.type === 'day'
    ? <DayHeading at={item.at} />
    : <EventRow row={item} />;
}

type EventFeedProps = { filter: EventFilter; padding: ViewStyle; onClearFilter: () => void };

export function EventFeed({ filter, padding, onClearFilter }: EventFeedProps) {
  const { timeZone } = useHome();
  const { events, query } = useEventFeed(filter);
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  useScrollToTop(listRef);

  function loadOlderEvents() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
      void query.fetchNextPage();
  }

  return (
    <FlashList
      ref={listRef}
      data={buildFeedRows(events, timeZone)}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={padding}
      onEndReached={loadOlderEvents}
      ListEmptyComponent={<FeedPlaceholder query={query} isFiltered={Boolean(filter.deviceId ?? filter.kind)} onClearFilter={onClearFilter} />}
      ListFooterComponent={events.length > 0
        ? <FeedFooter query={query} />
        : null}
    />
  );
}
