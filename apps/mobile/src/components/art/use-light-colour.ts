import type { Tint } from './light-colour';
import { useIsDark } from '@/components/ui';
import { getSaturatedLightColour, lightColour } from './light-colour';

/** The colour that shows `tint` on a card of the current theme. */
export function useLightColour(tint: Tint): string {
  return useIsDark()
    ? lightColour(tint)
    : getSaturatedLightColour(tint);
}
