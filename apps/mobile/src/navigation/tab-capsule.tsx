import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { TabParams } from './params';
import { BlurView } from 'expo-blur';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { twMerge } from 'tailwind-merge';
import { TAB_BAR_HEIGHT, useTabBarBottom } from '@/components/layout/tab-bar-space';
import { Icon, Text, Touchable, useIsDark, useIsNarrow } from '@/components/ui';
import { TABS } from './routes';

const INSET = 12;
const RIM = 5;
const WIDEST_TAB = 96;

export function TabCapsule({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation('shell');
  const bottom = useTabBarBottom();
  const dark = useIsDark();
  const isNarrow = useIsNarrow();
  const tabWidth = Math.min(WIDEST_TAB, (useWindowDimensions().width - 2 * (INSET + RIM)) / state.routes.length);
  const offset = state.index * tabWidth;
  const slide = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(offset, { duration: 280 }),
      },
    ],
  }));

  function open({ key, name }: { key: string; name: string }) {
    // Lists listen for this to scroll back to their top.
    if (!navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true }).defaultPrevented)
      navigation.navigate(name);
  }

  return (
    <View className="absolute self-center rounded-full shadow-raised" style={{ bottom, height: TAB_BAR_HEIGHT, padding: RIM }}>
      <View className="absolute inset-0 overflow-hidden rounded-full border border-line">
        <BlurView tint={dark ? 'dark' : 'light'} intensity={60} style={StyleSheet.absoluteFill} />
        {/* Android draws no blur here, so its capsule is solid. */}
        <View className="absolute inset-0 bg-glass android:bg-card" />
      </View>
      <Animated.View style={[
        {
          position: 'absolute',
          top: RIM,
          bottom: RIM,
          left: RIM,
          width: tabWidth,
        },
        slide,
      ]}
      >
        <View className="flex-1 rounded-full bg-accent" />
      </Animated.View>
      <View role="tablist" className="flex-1 flex-row">
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const selected = index === state.index;
          return (
            <Touchable key={route.key} role="tab" aria-label={t(`tabs.${name}`)} aria-selected={selected} haptic="select" className="items-center justify-center" style={{ width: tabWidth }} onPress={() => open(route)}>
              <Icon name={selected ? TABS[name].selectedIcon : TABS[name].icon} size={24} colour={selected ? 'on-accent' : 'ink'} />
              <Text numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.1} className={twMerge('font-medium text-[10px] leading-[14px] tracking-tight', isNarrow && 'tracking-tighter', selected && 'text-on-accent')}>{t(`tabs.${name}`)}</Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
