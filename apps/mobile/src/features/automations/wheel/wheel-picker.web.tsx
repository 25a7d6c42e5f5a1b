// The library's default list needs `contentOffset` and the native animation driver. react-native-web has neither.
import type { PickerItem, RenderListProps, WheelPickerProps } from '@quidone/react-native-wheel-picker';
import type { ScrollViewInstance } from 'react-native';
import BaseWheelPicker from '@quidone/react-native-wheel-picker';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { ScrollView } from 'react-native';

const SCROLL_END_DELAY_MS = 120;

function WheelList({ ref, data, keyExtractor, renderItem, itemHeight, pickerHeight, initialIndex, scrollOffset, onScrollStart, onScrollEnd }: RenderListProps<PickerItem<number>>) {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const offsetRef = useRef(initialIndex * itemHeight);
  const scrollEndTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function storeOffset(offset: number) {
    clearTimeout(scrollEndTimeoutRef.current);
    offsetRef.current = offset;
    scrollOffset.setValue(offset);
  }

  function scrollToOffset(offset: number) {
    storeOffset(offset);
    scrollViewRef.current?.scrollTo({ y: offset, animated: false });
  }

  function handleScroll(offset: number) {
    // A scroll event also follows `scrollToOffset`, and must not be reported as a selection by the user.
    if (Math.abs(offset - offsetRef.current) < 1)
      return;
    onScrollStart?.();
    storeOffset(offset);
    scrollEndTimeoutRef.current = setTimeout(onScrollEnd, SCROLL_END_DELAY_MS);
  }

  useImperativeHandle(ref, () => ({
    scrollToIndex: ({ index }) => scrollToOffset(index * itemHeight),
  }));
  useEffect(() => () => clearTimeout(scrollEndTimeoutRef.current), []);

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={-1}
      className="w-full"
      contentContainerStyle={{ paddingVertical: (pickerHeight - itemHeight) / 2 }}
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={16}
      onLayout={() => scrollToOffset(offsetRef.current)}
      onScroll={event => handleScroll(event.nativeEvent.contentOffset.y)}
    >
      {data.map((item, index) => renderItem({
        key: keyExtractor(item, index),
        item,
        index,
      }))}
    </ScrollView>
  );
}

export function WheelPicker(props: WheelPickerProps<PickerItem<number>>) {
  return <BaseWheelPicker {...props} renderList={listProps => <WheelList {...listProps} />} />;
}
