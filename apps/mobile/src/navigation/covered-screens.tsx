// The native navigators keep a covered screen's layout, and remove the screen from the accessibility tree and the focus order.
// The web twin adds that behaviour.
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

export const STACK_PRESENTATION: NativeStackNavigationOptions['presentation'] = 'card';

export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return children;
}
