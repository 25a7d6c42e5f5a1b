import type { ReactNode } from 'react';
import type { TextInstance, ViewInstance } from 'react-native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { SheetScrollView } from './sheet-scroll-view';
import { useSheetStack } from './sheet-stack';
import { Text } from './text';

const TOP_MARGIN = 48;
/** With less visible height, as on a landscape phone with the keyboard open, a pinned footer would cover the fields. */
const MIN_HEIGHT_FOR_PINNED_FOOTER = 240;

export type SheetContentProps = {
  title: string;
  onClose: () => void;
  /** Takes the full height and renders no ScrollView, for children that scroll themselves. */
  fill?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
};

export function SheetContent({ id, title, onClose, fill, footer, children }: SheetContentProps & { id: string }) {
  const { t } = useTranslation('common');
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - TOP_MARGIN;
  const paddingBottom = Math.max(useKeyboardState(state => state.height), insets.bottom);
  const isTopmost = useSheetStack(({ ids }) => ids.at(-1) === id);
  const dialogRef = useRef<ViewInstance>(null);
  const titleRef = useRef<TextInstance>(null);
  const hasFocusRef = useRef(false);

  useEffect(() => {
    // A child with autoFocus keeps the focus.
    if (hasFocusRef.current || !titleRef.current)
      return;
    if (Platform.OS === 'web')
      dialogRef.current?.focus();
    else
      AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }, []);

  // An unpinned footer scrolls with the content. With `fill`, it is hidden until the keyboard closes.
  const isFooterPinned = maxHeight - paddingBottom >= MIN_HEIGHT_FOR_PINNED_FOOTER;
  const hasFooter = Boolean(footer);
  return (
    <View
      ref={dialogRef}
      role="dialog"
      aria-modal
      aria-label={title}
      aria-hidden={!isTopmost}
      tabIndex={-1}
      className="bg-sheet web:outline-none"
      style={[
        { maxHeight, paddingBottom },
        fill && { height: maxHeight },
        !isTopmost && { pointerEvents: 'none' },
      ]}
      onAccessibilityEscape={onClose}
      onKeyDown={event => event.nativeEvent.key === 'Escape' && onClose()}
      onFocus={() => {
        hasFocusRef.current = true;
      }}
    >
      <View className="flex-row items-center pr-2 pl-13">
        <Text ref={titleRef} role="heading" aria-level={2} variant="header" maxFontSizeMultiplier={1.5} className="flex-1 text-center">{title}</Text>
        <IconButton variant="plain" icon="close" label={t('close')} onPress={onClose} />
      </View>
      {fill && <View className="flex-1 gap-3 px-4 pt-2">{children}</View>}
      {!fill && (
        <SheetScrollView>
          {children}
          {hasFooter && !isFooterPinned && <View className="gap-2.5">{footer}</View>}
        </SheetScrollView>
      )}
      {hasFooter && isFooterPinned && <View className="gap-2.5 px-4 pt-2 pb-4">{footer}</View>}
    </View>
  );
}
