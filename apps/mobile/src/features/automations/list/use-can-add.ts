import { LIMITS } from '@porchlight/contract/limits';
import { useCanSave } from '@/stores/connection-store';
import { useSnapshot } from '@/stores/home-store';

export function useIsAtLimit(): boolean {
  return useSnapshot(({ timers, rules }) => timers.length + rules.length >= LIMITS.automationsPerHome);
}

export function useCanAdd(): boolean {
  const canSave = useCanSave();
  const isAtLimit = useIsAtLimit();
  return canSave && !isAtLimit;
}
