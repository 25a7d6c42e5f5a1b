import { useShallow } from 'zustand/react/shallow';
import { lightsIn } from '@/lib/commands/patches';
import { useSnapshot } from '@/stores/home-store';
import { useOverlay } from '@/stores/overlay-store';

/** `place` is a room's id, or `all`. A light that is offline counts as off: most often its wall switch is. */
export function useLights(place: string): { total: number; lit: number } {
  const lights = useSnapshot(useShallow(snapshot => lightsIn(place, snapshot.devices)));
  const lit = useOverlay(overlay => lights.filter(light => light.online && (overlay[light.id]?.on ?? light.state.on)).length);
  return { total: lights.length, lit };
}
