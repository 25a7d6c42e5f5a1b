import type { ReactNode } from 'react';
import type { LayoutChangeEvent, ScrollViewInstance, ViewInstance } from 'react-native';
import { useRef } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** Space below the focused input for its error or hint. */
const INPUT_CLEARANCE = 32;

/** A sheet shrinks when the keyboard opens, and iOS does not then scroll the focused input back into view. */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);
  const isKeyboardOpen = useKeyboardState(state => state.height > 0);

  function scrollToFocusedInput(event: LayoutChangeEvent) {
    if (!isKeyboardOpen || !contentRef.current)
      return;
    const visibleHeight = event.nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (...[, top, , height]) => {
      const offset = Math.min(top, top + height + INPUT_CLEARANCE - visibleHeight);
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, offset),
        animated: false,
      });
    });
  }

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" alwaysBounceVertical={false} onLayout={scrollToFocusedInput}>
      <View ref={contentRef} collapsable={false} className="gap-4 px-4 pt-2 pb-4">{children}</View>
    </ScrollView>
  );
}
