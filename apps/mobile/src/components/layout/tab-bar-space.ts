import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 64;

/** How far above the screen's edge the tab capsule floats. */
export function useTabBarBottom(): number {
  return Math.max(useSafeAreaInsets().bottom, 12);
}

export function useIsTab(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}
