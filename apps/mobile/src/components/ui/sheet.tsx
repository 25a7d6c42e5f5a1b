import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { StoreApi } from 'zustand';
import type { SheetContentProps } from './sheet-content';
import { BottomSheetModal, BottomSheetView } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useId, useLayoutEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStore, useStore } from 'zustand';
import { confirmDiscard } from './confirm';
import { SheetContent } from './sheet-content';
import { useJoinSheetStack } from './sheet-stack';

/** A form's width and its gutters, so that a sheet covers the form's footer button. */
const MAX_WIDTH = 632;
const ANIMATION_CONFIG = { duration: 280 };

type SheetProps = SheetContentProps & {
  /** Closing requires confirmation. */
  dirty?: boolean;
};

function Scrim({ animatedIndex, style, onPress }: BottomSheetBackdropProps & { onPress: () => void }) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, animatedIndex.get() + 1),
  }));
  return (
    <Animated.View style={[style, fadeStyle]}>
      <Pressable aria-hidden tabIndex={-1} className="flex-1 bg-scrim" onPress={onPress} />
    </Animated.View>
  );
}

function Background() {
  return <View className="pointer-events-none absolute inset-0 rounded-t-3xl bg-sheet" />;
}

function Handle() {
  return (
    <View className="h-6 items-center justify-center">
      <View className="h-1 w-12 rounded-full bg-skeleton" />
    </View>
  );
}

/**
 * The library's portal forwards new props in a later, low-priority render, so a second input in quick succession would act
 * on stale values. A store update renders before the next input.
 */
function LatestSheetContent({ id, propsStore }: { id: string; propsStore: StoreApi<SheetContentProps> }) {
  return <SheetContent id={id} {...useStore(propsStore)} />;
}

/** Presents on mount. On unmount, the library animates the last rendered content out. */
function SheetModal({ dirty = false, onClose, ...content }: SheetProps) {
  const id = useId();
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - MAX_WIDTH) / 2);
  const modalRef = useRef<BottomSheetModal>(null);
  /** Unlike `modalRef`, this is not cleared on unmount. */
  const presentedModalRef = useRef<BottomSheetModal>(null);
  /** Null after unmount. */
  const latestPropsRef = useRef<Pick<SheetProps, 'dirty' | 'onClose'>>(null);
  useJoinSheetStack(id);

  useEffect(() => {
    latestPropsRef.current = { dirty, onClose };
    return () => {
      latestPropsRef.current = null;
    };
  });

  const requestClose = useCallback(async () => {
    if (!latestPropsRef.current?.dirty || await confirmDiscard())
      latestPropsRef.current?.onClose();
  }, []);
  const renderScrim = useCallback((props: BottomSheetBackdropProps) => <Scrim {...props} onPress={requestClose} />, [requestClose]);

  const contentProps: SheetContentProps = { ...content, onClose: requestClose };
  const [propsStore] = useState(() => createStore(() => contentProps));
  useLayoutEffect(() => propsStore.setState(contentProps, true));

  // The library ignores an unmount that precedes the opening animation, which would leave the scrim over the app.
  const dismissIfUnmounted = useCallback((snapIndex: number) => {
    if (snapIndex >= 0 && !latestPropsRef.current)
      presentedModalRef.current?.dismiss();
  }, []);

  useEffect(() => {
    Keyboard.dismiss();
    presentedModalRef.current = modalRef.current;
    modalRef.current?.present();
    if (Platform.OS !== 'android')
      return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      void requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={ANIMATION_CONFIG}
      enablePanDownToClose={!dirty}
      enableContentPanningGesture={false}
      enableOverDrag={false}
      // Removes the over-drag padding below the screen's edge, which focusing the content would scroll into view.
      overDragResistanceFactor={0}
      style={{ marginHorizontal }}
      backdropComponent={renderScrim}
      backgroundComponent={Background}
      handleComponent={Handle}
      onChange={dismissIfUnmounted}
      onDismiss={requestClose}
    >
      <BottomSheetView>
        <LatestSheetContent id={id} propsStore={propsStore} />
      </BottomSheetView>
    </BottomSheetModal>
  );
}

export function Sheet({ open = true, ...props }: SheetProps & { open?: boolean }) {
  return open && <SheetModal {...props} />;
}
