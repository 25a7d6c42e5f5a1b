import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import type { HeaderProps } from './header';
import type { ContentWidth } from './use-content-frame';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';
import { Backdrop } from './backdrop';
import { Header } from './header';
import { useContentFrame, useContentPadding } from './use-content-frame';

/** Room above the keyboard for a field's error and a pinned footer. */
const KEYBOARD_CLEARANCE = 120;
const SHORT_WINDOW_KEYBOARD_CLEARANCE = 24;
const SHORT_WINDOW_HEIGHT = 500;

/** True on a phone in landscape, where only the focused field fits between the header and the keyboard. */
function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}

export function Screen({ title, children, ...header }: Partial<HeaderProps> & { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-ground" style={{ paddingTop: top }}>
      <Backdrop />
      {title !== undefined && <Header title={title} {...header} />}
      {children}
    </View>
  );
}

type ScreenBodyProps = Pick<ScrollViewProps, 'refreshControl'> & { width?: ContentWidth; className?: string; children: ReactNode };

export function ScreenBody({ width = 'form', className, refreshControl, children }: ScreenBodyProps) {
  const padding = useContentPadding(width);
  const isShortWindow = useIsShortWindow();
  return (
    <KeyboardAwareScrollView bottomOffset={isShortWindow ? SHORT_WINDOW_KEYBOARD_CLEARANCE : KEYBOARD_CLEARANCE} keyboardShouldPersistTaps="handled" refreshControl={refreshControl} contentContainerStyle={{ flexGrow: 1, ...padding }}>
      <View className={twMerge('grow gap-6', className)}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

/** Pinned under the body, and lifted by the keyboard unless it would then cover the focused field. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const { side } = useContentFrame('form');
  const isShortWindow = useIsShortWindow();
  return (
    <KeyboardStickyView enabled={!isShortWindow} offset={{ opened: bottom }}>
      <View className="gap-2.5 border-t border-line bg-ground pt-3" style={{ paddingHorizontal: side, paddingBottom: bottom + 12 }}>{children}</View>
    </KeyboardStickyView>
  );
}
