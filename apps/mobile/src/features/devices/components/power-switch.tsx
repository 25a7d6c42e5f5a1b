import type { ReactNode } from 'react';
import type { DetailProps } from '../detail-props';
import { useTranslation } from 'react-i18next';
import { twMerge } from 'tailwind-merge';
import { Touchable } from '@/components/ui';
import { sendSetting } from '@/lib/commands/send';

/** Toggles `device`. Its background is the accent colour while the device is on and reachable. */
export function PowerSwitch({ device, blocked, className, children }: DetailProps & { className: string; children: ReactNode }) {
  const { t } = useTranslation('devices');
  const isOn = device.state.on === true;
  return (
    <Touchable
      role="switch"
      aria-label={t('power')}
      aria-checked={isOn}
      disabled={blocked}
      className={twMerge(className, isOn && !blocked && 'bg-accent', blocked && 'opacity-50')}
      onPress={() => sendSetting(device, { cluster: 'onoff', value: !isOn })}
    >
      {children}
    </Touchable>
  );
}
