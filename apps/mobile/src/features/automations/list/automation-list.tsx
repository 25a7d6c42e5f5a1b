import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import type { ListItem } from './list-items';
import { SECOND } from '@porchlight/contract/limits';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { View } from 'react-native';
import { GRID_GAP, useContentPadding, useIsTwoPane } from '@/components/layout';
import { Text } from '@/components/ui';
import { useServerNow } from '@/lib/time';
import { useHome, useSnapshot } from '@/stores/home-store';
import { useTimeZoneNote } from '../use-time-zone-note';
import { createListItems } from './list-items';
import { NoAutomations } from './no-automations';
import { RuleRow } from './rule-row';
import { SectionHeading } from './section-heading';
import { TimerRow } from './timer-row';
import { useNextRunRefresh } from './use-next-run-refresh';

const CLOCK_UPDATE_INTERVAL = 30 * SECOND;
/** FlashList has no column gap, so each cell has half of it on either side. */
const CELL_PADDING = GRID_GAP / 2;

export function AutomationList({ header }: { header: ReactElement }) {
  const timers = useSnapshot(snapshot => snapshot.timers);
  const rules = useSnapshot(snapshot => snapshot.rules);
  const items = createListItems(timers, rules);

  const { timeZone } = useHome();
  const timeZoneNote = useTimeZoneNote();
  const now = useServerNow(CLOCK_UPDATE_INTERVAL);
  useNextRunRefresh(timers, now);

  const columnCount = useIsTwoPane()
    ? 2
    : 1;
  const contentPadding = useContentPadding('wide');
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);

  function renderItem({ item }: ListRenderItemInfo<ListItem>) {
    return (
      <View className="grow" style={{ paddingHorizontal: CELL_PADDING, paddingBottom: GRID_GAP }}>
        {item.type === 'heading' && <SectionHeading type={item.automationType} count={item.count} />}
        {item.type === 'timer' && <TimerRow timer={item.timer} homeTime={{ now, timeZone }} />}
        {item.type === 'rule' && <RuleRow rule={item.rule} homeTime={{ now, timeZone }} />}
      </View>
    );
  }

  return (
    <FlashList
      key={columnCount}
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      numColumns={columnCount}
      overrideItemLayout={(layout, item) => {
        layout.span = item.type === 'heading'
          ? columnCount
          : 1;
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...contentPadding, flexGrow: 1, paddingHorizontal: contentPadding.paddingHorizontal - CELL_PADDING }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={{ paddingHorizontal: CELL_PADDING }}
      ListFooterComponent={items.length > 0 && timeZoneNote
        ? <Text variant="secondary" className="px-2.5">{timeZoneNote}</Text>
        : null}
      ListEmptyComponent={NoAutomations}
    />
  );
}
