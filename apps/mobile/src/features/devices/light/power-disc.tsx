import type { DetailProps } from '../detail-props';
import { useTranslation } from 'react-i18next';
import { twMerge } from 'tailwind-merge';
import { Icon, Touchable } from '@/components/ui';
import { sendSetting } from '@/lib/commands/send';

export function PowerDisc({ device, blocked }: DetailProps) {
  const { t } = useTranslation('devices');
  const isOn = device.state.on === true;
  const isHighlighted = isOn && !blocked;
  return (
    <Touchable
      role="switch"
      aria-label={t('power')}
      aria-checked={isOn}
      disabled={blocked}
      className={twMerge('size-14 items-center justify-center rounded-full bg-wash active:scale-90', isHighlighted && 'bg-accent', blocked && 'opacity-40')}
      onPress={() => sendSetting(device, { cluster: 'onoff', value: !isOn })}
    >
      <Icon name="power" size={28} colour={isHighlighted ? 'on-accent' : 'ink'} />
    </Touchable>
  );
}
