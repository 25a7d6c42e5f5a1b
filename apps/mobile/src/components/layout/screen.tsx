import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import type { HeaderProps } from './header';
import type { ContentWidth } from './use-content-frame';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';
import { Backdrop } from './backdrop';
import { Header } from './header';
import { useContentFrame, useContentPadding } from './use-content-frame';

/** Room above the keyboard for a field's error and a pinned footer. */
const KEYBOARD_CLEARANCE = 120;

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
  return (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} keyboardShouldPersistTaps="handled" refreshControl={refreshControl} contentContainerStyle={{ flexGrow: 1, ...padding }}>
      <View className={twMerge('grow gap-6', className)}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

/** Pinned under the body, and lifted by the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const { side } = useContentFrame('form');
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View className="gap-2.5 border-t border-line bg-ground pt-3" style={{ paddingHorizontal: side, paddingBottom: bottom + 12 }}>{children}</View>
    </KeyboardStickyView>
  );
}
