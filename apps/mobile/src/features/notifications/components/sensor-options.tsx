import type { NotifyPref } from '@porchlight/contract/alerts';
import { alertRoutes } from '@porchlight/contract/alerts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DEVICE_ICONS } from '@/components/art/device-icons';
import { Row, RowGroup, SegmentedControl } from '@/components/ui';
import { useRoomName } from '@/features/devices/use-room-name';
import { useWrite } from '@/lib/api/hooks';
import { useCanSave } from '@/stores/connection-store';
import { useDevice } from '@/stores/use-device';

const LEVELS = ['off', 'away', 'always'] as const;
type Level = typeof LEVELS[number];

const FIELDS_BY_LEVEL: Record<Level, Partial<Pick<NotifyPref, 'enabled' | 'awayOnly'>>> = {
  off: { enabled: false },
  away: { enabled: true, awayOnly: true },
  always: { enabled: true, awayOnly: false },
};

function getLevel({ enabled, awayOnly }: Partial<NotifyPref>): Level {
  if (!enabled)
    return 'off';
  return awayOnly ? 'away' : 'always';
}

function SensorOption({ notifyPref }: { notifyPref: NotifyPref }) {
  const { t } = useTranslation('notifications');
  const sensor = useDevice(notifyPref.deviceId);
  const getRoomName = useRoomName();
  const canSave = useCanSave();
  const mutation = useWrite(alertRoutes.changeNotifyPref, {
    invalidates: [alertRoutes.readSettings],
  });
  return sensor && (
    <View className="pb-4">
      <Row
        {...DEVICE_ICONS[sensor.type]}
        label={sensor.name}
        value={sensor.online
          ? getRoomName(sensor)
          : t('sensors.offline')}
      />
      <SegmentedControl
        className="mx-4"
        label={sensor.name}
        options={LEVELS.map(value => ({
          value,
          label: t(`sensors.${value}`),
        }))}
        value={getLevel(mutation.isPending ? mutation.variables.body : notifyPref)}
        disabled={!canSave}
        onChange={level => mutation.mutate({
          params: { id: sensor.id },
          body: FIELDS_BY_LEVEL[level],
        })}
      />
    </View>
  );
}

export function SensorOptions({ notifyPrefs }: { notifyPrefs: NotifyPref[] }) {
  const { t } = useTranslation('notifications');
  return (
    <RowGroup title={t('sensors.title')} footnote={t('sensors.footnote')}>
      {notifyPrefs.length === 0 && <Row icon="motion-sensor" tone="neutral" label={t('sensors.none')} detail={t('sensors.noneHint')} />}
      {notifyPrefs.map(notifyPref => <SensorOption key={notifyPref.deviceId} notifyPref={notifyPref} />)}
    </RowGroup>
  );
}
