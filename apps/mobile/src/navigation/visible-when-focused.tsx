import type { ReactNode } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

/** For the web: `visibility: hidden` keeps the layout, and removes `children` from the accessibility tree and the focus order. */
export function VisibleWhenFocused({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return <View className={twMerge('flex-1', !isFocused && 'invisible')}>{children}</View>;
}
