import { useWindowDimensions } from 'react-native';

/** A sheet or a pane on a tablet is no wider than this. */
const MAX_CONTAINER_WIDTH = 560;
const MIN_SIDE_BY_SIDE_WIDTH = 330;

/** True if two texts do not fit side by side in a row, because the window is narrow or the system font scale is large. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, MAX_CONTAINER_WIDTH) / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
