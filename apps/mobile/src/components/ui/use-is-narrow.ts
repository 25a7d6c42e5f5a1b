import { useWindowDimensions } from 'react-native';

/** About the width of a pane, a form or a sheet on a tablet. */
const MAX_CONTAINER_WIDTH = 560;
const MIN_SIDE_BY_SIDE_WIDTH = 330;
const MIN_WIDTH_BESIDE_ICON = 250;

/** The container's width, divided by the system font scale. */
function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, MAX_CONTAINER_WIDTH) / fontScale;
}

/** True if two texts do not fit side by side in a row, because the window is narrow or the system font scale is large. */
export function useIsNarrow(): boolean {
  return useScaledWidth() < MIN_SIDE_BY_SIDE_WIDTH;
}

/** False if the text is so large that a decorative icon beside it would break long words. */
export function useHasSpaceForIcon(): boolean {
  return useScaledWidth() >= MIN_WIDTH_BESIDE_ICON;
}
