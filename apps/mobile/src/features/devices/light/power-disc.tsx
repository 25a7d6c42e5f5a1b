import type { DetailProps } from '../detail-props';
import { Icon } from '@/components/ui';
import { PowerSwitch } from '../components/power-switch';

export function PowerDisc({ device, blocked }: DetailProps) {
  return (
    <PowerSwitch device={device} blocked={blocked} className="size-14 items-center justify-center rounded-full bg-wash active:scale-90">
      <Icon
        name="power"
        size={28}
        colour={device.state.on && !blocked
          ? 'on-accent'
          : 'ink'}
      />
    </PowerSwitch>
  );
}
