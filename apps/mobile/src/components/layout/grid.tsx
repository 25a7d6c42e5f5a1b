import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { GRID_GAP, useColumns, useIsTwoPane } from './use-content-frame';

type GridProps<Item> = { items: readonly Item[]; renderItem: (item: Item) => ReactNode };

export function Grid<Item extends { id: string }>({ items, renderItem }: GridProps<Item>) {
  const columnCount = useColumns();
  // Rounded down, because widths that sum to over 100 % wrap the last cell.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <View className="flex-row flex-wrap" style={{ margin: -GRID_GAP / 2 }}>
      {items.map(item => <View key={item.id} style={{ width: `${widthPercent}%`, padding: GRID_GAP / 2 }}>{renderItem(item)}</View>)}
    </View>
  );
}

/** Renders `first` beside `children` on a wide screen, and above them otherwise. */
export function TwoPane({ first, children }: { first: ReactNode; children: ReactNode }) {
  const isTwoPane = useIsTwoPane();
  const paneClassName = twMerge('gap-6', isTwoPane && 'flex-1');
  return (
    <View className={twMerge('gap-6', isTwoPane && 'flex-row items-start')}>
      <View className={paneClassName}>{first}</View>
      <View className={paneClassName}>{children}</View>
    </View>
  );
}
