import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { VisibleWhenFocused } from './visible-when-focused';

/**
 * Under a `card`, the web stack sets `display: none` on the covered screen. A FlashList there measures
 * its rows as 0 high, so it mounts all of them and loses its scroll offset.
 */
export const STACK_PRESENTATION: NativeStackNavigationOptions['presentation'] = 'transparentModal';

export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <VisibleWhenFocused>{children}</VisibleWhenFocused>;
}
