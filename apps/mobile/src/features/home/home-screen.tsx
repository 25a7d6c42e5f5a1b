import type { FlashListRef } from '@shopify/flash-list';
import type { HomeRow } from './home-rows';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Screen, useContentPadding } from '@/components/layout';
import { useSnapshot } from '@/stores/home-store';
import { ConnectionBanner } from './components/connection-banner';
import { HomeHeader } from './components/home-header';
import { NoDevices } from './components/no-devices';
import { RoomChips } from './components/room-chips';
import { RoomHeading } from './components/room-heading';
import { Shortcuts } from './components/shortcuts';
import { TileRow } from './components/tile-row';
import { useHomeRows } from './use-home-rows';

function renderRow({ item }: { item: HomeRow }) {
  return item.kind === 'room'
    ? <RoomHeading room={item.room} />
    : <TileRow deviceIds={item.deviceIds} />;
}

export function HomeScreen() {
  const [roomId, setRoomId] = useState<string>();
  const room = useSnapshot(snapshot => snapshot.rooms.find(({ id }) => id === roomId));
  const rows = useHomeRows(room);
  const padding = useContentPadding('wide');
  const listRef = useRef<FlashListRef<HomeRow>>(null);
  useScrollToTop(listRef);
  return (
    <Screen>
      <View style={{ paddingHorizontal: padding.paddingHorizontal }}>
        <HomeHeader />
        <ConnectionBanner className="mb-1" />
      </View>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={padding}
        ListHeaderComponent={(
          <View className="gap-2.5">
            <Shortcuts />
            <RoomChips roomId={room?.id} onChoose={setRoomId} />
          </View>
        )}
        ListEmptyComponent={NoDevices}
      />
    </Screen>
  );
}
