import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT, useIsTab, useTabBarBottom } from './tab-bar-space';

const GUTTER = 16;
const END_GAP = 24;
const MAX_WIDTHS = { form: 600, wide: 1120 };
const TWO_PANE_MIN_WIDTH = 680;
export const GRID_GAP = 12;

export type ContentWidth = keyof typeof MAX_WIDTHS;

/** The content's width, and the space on each side that centres it clear of any notch. */
export function useContentFrame(kind: ContentWidth) {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const side = Math.max(GUTTER + Math.max(left, right), (width - MAX_WIDTHS[kind]) / 2);
  return { side, width: width - 2 * side };
}

/** A scrolling list's `contentContainerStyle`: centred, and clear of the home bar and tab capsule. */
export function useContentPadding(kind: ContentWidth = 'form') {
  const { side } = useContentFrame(kind);
  const bottom = useTabBarBottom();
  const capsule = useIsTab()
    ? TAB_BAR_HEIGHT
    : 0;
  return { paddingHorizontal: side, paddingTop: 8, paddingBottom: bottom + capsule + END_GAP };
}

/** Two on a phone, more on a wider screen, and fewer under large text. */
export function useColumns(): number {
  const { width } = useContentFrame('wide');
  const textScale = Math.max(1, useWindowDimensions().fontScale * 0.8);
  const narrowest = (width < 560
    ? 136
    : 172) * textScale;
  return Math.max(1, Math.floor((width + GRID_GAP) / (narrowest + GRID_GAP)));
}

export function useIsTwoPane(): boolean {
  const { fontScale } = useWindowDimensions();
  return useContentFrame('wide').width >= TWO_PANE_MIN_WIDTH * Math.max(1, fontScale);
}
