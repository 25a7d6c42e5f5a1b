import type { DetailProps } from '../detail-props';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon, Text } from '@/components/ui';
import { PowerSwitch } from '../components/power-switch';

export function PowerPad({ device, blocked }: DetailProps) {
  const { t } = useTranslation('devices');
  const isOn = device.state.on === true;
  const isHighlighted = isOn && !blocked;
  return (
    <PowerSwitch device={device} blocked={blocked} className="min-h-20 flex-row items-center gap-3 self-stretch rounded-2xl bg-field py-3 pr-3 pl-5">
      <View className="flex-1">
        <Text variant="section" className={twMerge(isHighlighted && 'text-on-accent')}>{t(isOn ? 'on' : 'off')}</Text>
        {!blocked && <Text variant="secondary" className={twMerge(isHighlighted && 'text-on-accent')}>{t(isOn ? 'outlet.switchOffHint' : 'outlet.switchOnHint')}</Text>}
      </View>
      <View className={twMerge('size-14 items-center justify-center rounded-full bg-wash', isHighlighted && 'bg-on-accent')}>
        <Icon name="power" size={28} colour={isHighlighted ? 'accent' : 'ink'} />
      </View>
    </PowerSwitch>
  );
}
