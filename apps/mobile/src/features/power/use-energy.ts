import { energyRoutes } from '@porchlight/contract/energy';
import { MINUTE } from '@porchlight/contract/limits';
import { useIsFocused } from '@react-navigation/native';
import { useShallow } from 'zustand/react/shallow';
import { useRead } from '@/lib/api/hooks';
import { useSnapshot } from '@/stores/home-store';

/** The outlets that measure power, and their energy, which is polled while the screen has focus. */
export function useEnergy() {
  const outlets = useSnapshot(useShallow(snapshot => snapshot.devices.filter(device => device.capabilities.includes('power'))));
  const isFocused = useIsFocused();
  const query = useRead(energyRoutes.summary, undefined, { enabled: isFocused && outlets.length > 0, refetchInterval: MINUTE });
  return { outlets, query };
}
