import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import type { ViewInstance } from 'react-native';
import { BottomSheetModal, BottomSheetView } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useId, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { confirmDiscard } from './confirm';
import { useJoinSheetStack, useSheetStack } from './sheet-stack';
import { Text } from './text';

const MAX_WIDTH = 560;
const TOP_GAP = 48;
const RISE = { duration: 280 };

type SheetProps = {
  title: string;
  onClose: () => void;
  /** Closing asks first. */
  dirty?: boolean;
  /** Takes the full height, and leaves scrolling to the list inside. */
  fill?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
};

function Scrim({ animatedIndex, style, onPress }: BottomSheetBackdropProps & { onPress: () => void }) {
  const fade = useAnimatedStyle(() => ({
    opacity: Math.min(1, animatedIndex.get() + 1),
  }));
  return (
    <Animated.View style={[style, fade]}>
      <Pressable aria-hidden tabIndex={-1} className="flex-1 bg-scrim" onPress={onPress} />
    </Animated.View>
  );
}

function Handle() {
  return (
    <View className="-mb-px h-6 items-center justify-center rounded-t-3xl bg-sheet">
      <View className="h-1 w-12 rounded-full bg-skeleton" />
    </View>
  );
}

function SheetContent({ id, title, onClose, fill, footer, children }: SheetProps & { id: string }) {
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();
  const room = useWindowDimensions().height - insets.top - TOP_GAP;
  const keyboard = useKeyboardState(state => state.height);
  const onTop = useSheetStack(({ ids }) => ids.at(-1) === id);
  const dialogRef = useRef<ViewInstance>(null);
  const hasFocusRef = useRef(false);

  useEffect(() => {
    if (!hasFocusRef.current)
      dialogRef.current?.focus();
  }, []);

  return (
    <View
      ref={dialogRef}
      role="dialog"
      aria-modal
      aria-label={title}
      aria-hidden={!onTop}
      tabIndex={-1}
      className="bg-sheet web:outline-none"
      style={[
        {
          maxHeight: room,
          paddingBottom: Math.max(keyboard, insets.bottom),
        },
        fill && { height: room },
        !onTop && { pointerEvents: 'none' },
      ]}
      onAccessibilityEscape={onClose}
      onKeyDown={event => event.nativeEvent.key === 'Escape' && onClose()}
      onFocus={() => {
        hasFocusRef.current = true;
      }}
    >
      <View className="flex-row items-center pr-2 pl-13">
        <Text role="heading" aria-level={2} variant="header" className="flex-1 text-center">{title}</Text>
        <IconButton variant="plain" icon="close" label={t('close')} onPress={onClose} />
      </View>
      {fill && <View className="flex-1 gap-3 px-4 pt-2">{children}</View>}
      {!fill && <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false} contentContainerClassName="gap-4 px-4 pt-2 pb-4">{children}</ScrollView>}
      {Boolean(footer) && <View className="gap-2.5 px-4 pt-2 pb-4">{footer}</View>}
    </View>
  );
}

/** Rises when mounted. When unmounted, the library slides its last content away. */
function RisenSheet({ dirty = false, onClose, ...content }: SheetProps) {
  const id = useId();
  const margin = Math.max(0, (useWindowDimensions().width - MAX_WIDTH) / 2);
  const modalRef = useRef<BottomSheetModal>(null);
  const latestRef = useRef<Pick<SheetProps, 'dirty' | 'onClose'>>(null);
  useJoinSheetStack(id);

  useEffect(() => {
    latestRef.current = { dirty, onClose };
    return () => {
      latestRef.current = null;
    };
  });

  const close = useCallback(async () => {
    if (!latestRef.current?.dirty || await confirmDiscard())
      latestRef.current?.onClose();
  }, []);
  const renderScrim = useCallback((props: BottomSheetBackdropProps) => <Scrim {...props} onPress={close} />, [close]);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    if (Platform.OS !== 'android')
      return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      void close();
      return true;
    });
    return () => back.remove();
  }, [close]);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={RISE}
      enablePanDownToClose={!dirty}
      enableContentPanningGesture={false}
      enableOverDrag={false}
      style={{ marginHorizontal: margin }}
      backdropComponent={renderScrim}
      backgroundComponent={null}
      handleComponent={Handle}
      onDismiss={close}
    >
      <BottomSheetView>
        <SheetContent id={id} onClose={close} {...content} />
      </BottomSheetView>
    </BottomSheetModal>
  );
}

export function Sheet({ open = true, ...props }: SheetProps & { open?: boolean }) {
  return open && <RisenSheet {...props} />;
}
