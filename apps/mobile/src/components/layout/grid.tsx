import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { GRID_GAP, useColumns, useContentFrame } from './use-content-frame';

const TWO_PANE_WIDTH = 680;

type GridProps<Item> = { items: readonly Item[]; renderItem: (item: Item) => ReactNode };

export function Grid<Item extends { id: string }>({ items, renderItem }: GridProps<Item>) {
  const columns = useColumns();
  // Rounded down, since shares that add up to a hair over 100 would wrap the last cell.
  const share = Math.floor(10_000 / columns) / 100;
  return (
    <View className="flex-row flex-wrap" style={{ margin: -GRID_GAP / 2 }}>
      {items.map(item => <View key={item.id} style={{ width: `${share}%`, padding: GRID_GAP / 2 }}>{renderItem(item)}</View>)}
    </View>
  );
}

/** Side by side where there is room, and otherwise one above the other. */
export function TwoPane({ first, children }: { first: ReactNode; children: ReactNode }) {
  const beside = useContentFrame('wide').width >= TWO_PANE_WIDTH;
  const pane = twMerge('gap-6', beside && 'flex-1');
  return (
    <View className={twMerge('gap-6', beside && 'flex-row items-start')}>
      <View className={pane}>{first}</View>
      <View className={pane}>{children}</View>
    </View>
  );
}
