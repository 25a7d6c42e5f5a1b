import type { Device } from '@porchlight/contract/devices';
import type { RouteInput } from '@porchlight/contract/route';
import { deviceRoutes } from '@porchlight/contract/devices';
import { useWrite } from '@/lib/api/hooks';
import { useCanSave } from '@/stores/connection-store';

type DeviceChange = RouteInput<typeof deviceRoutes.change>['body'];

export function useDeviceChange(device: Device, options?: { onSuccess?: () => void; inlineError?: boolean }) {
  const canSave = useCanSave();
  const write = useWrite(deviceRoutes.change, { refreshesHome: true, ...options });
  return {
    canSave,
    save: (body: DeviceChange) => write.mutate({
      params: { id: device.id },
      body,
    }),
    /** The change that is on its way, which a switch shows meanwhile. */
    pending: write.isPending ? write.variables.body : undefined,
    error: write.error?.message,
  };
}
