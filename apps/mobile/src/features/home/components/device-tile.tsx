import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon, Touchable } from '@/components/ui';
import { sendSetting } from '@/lib/commands/send';
import { useCanControl } from '@/stores/connection-store';
import { useDevice } from '@/stores/use-device';
import { tileStatus } from '../tile-status';
import { TileFace } from './tile-face';

const CORNER = 'absolute right-0 bottom-0 size-11 items-center justify-center';

export function DeviceTile({ deviceId }: { deviceId: string }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const device = useDevice(deviceId);
  const canControl = useCanControl();
  if (!device)
    return null;

  const status = tileStatus(device, t);
  const greyed = !canControl || !device.online;
  const face = <TileFace device={device} status={status} greyed={greyed} />;
  const chevron = <Icon name="chevron-right" size={22} colour="muted" />;
  const detail = {
    'aria-label': t('tile.openDetail', { name: device.name }),
    'onPress': () => navigation.navigate('DeviceDetail', { deviceId }),
  };
  const card = {
    accessibilityValue: {
      text: device.online
        ? status
        : t('tile.offline'),
    },
    className: twMerge(
      'min-h-36 grow justify-between gap-2 overflow-hidden rounded-2xl border p-3 active:scale-[0.97] active:opacity-80',
      greyed ? 'border-line bg-field' : 'border-card bg-card shadow-card dark:border-line',
      !device.online && 'border-dashed border-outline',
    ),
  };

  return (
    <View testID={`tile-${deviceId}`} className="grow">
      {device.capabilities.includes('onoff')
        ? (
            <>
              <Touchable
                {...card}
                role="switch"
                aria-label={device.name}
                aria-checked={device.state.on === true}
                disabled={!canControl}
                onPress={() => sendSetting(device, { cluster: 'onoff', value: !device.state.on })}
                onLongPress={detail.onPress}
              >
                {face}
              </Touchable>
              <Touchable {...detail} className={CORNER}>{chevron}</Touchable>
            </>
          )
        : (
            <Touchable {...card} {...detail} onLongPress={detail.onPress}>
              {face}
              <View className={CORNER}>{chevron}</View>
            </Touchable>
          )}
    </View>
  );
}
