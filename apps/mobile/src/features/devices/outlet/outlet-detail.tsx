import type { DetailProps } from '../detail-props';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TwoPane } from '@/components/layout';
import { Badge, Row, RowGroup, SwitchRow } from '@/components/ui';
import { formatWatts } from '@/features/power/format';
import { useIsOwner } from '@/stores/home-store';
import { DeviceSettings } from '../components/device-settings';
import { DeviceSummary } from '../components/device-summary';
import { OffAfterRow } from '../components/off-after-row';
import { PowerCutRow } from '../components/power-cut-row';
import { useDeviceChange } from '../use-device-change';
import { useRoomName } from '../use-room-name';
import { PowerPad } from './power-pad';

function OutletSummary(props: DetailProps) {
  const { device, blocked } = props;
  const { on, watts } = device.state;
  const { t } = useTranslation('devices');
  const getRoomName = useRoomName();
  const wattsText = watts === null
    ? undefined
    : formatWatts(watts);
  const caption = t(blocked ? 'outlet.lastReading' : 'outlet.currentReading');
  return (
    <DeviceSummary
      {...props}
      headline={wattsText}
      caption={caption}
      active={on === true}
      statistic={{
        label: t('room.label'),
        value: getRoomName(device),
      }}
    >
      {device.protected && <Badge tone="info" icon="shield-check-outline" label={t('outlet.protected')} className="self-center" />}
      <PowerPad {...props} />
    </DeviceSummary>
  );
}

export function OutletDetail(props: DetailProps) {
  const { device } = props;
  const { t } = useTranslation('devices');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { canSave, save, pending } = useDeviceChange(device);
  return (
    <TwoPane first={<OutletSummary {...props} />}>
      <RowGroup title={t('options')}>
        {device.capabilities.includes('power') && (
          <Row icon="chart-line" tone="success" label={t('outlet.usage')} detail={t('outlet.usageHint')} onPress={() => navigation.navigate('Power', { deviceId: device.id })} />
        )}
        <OffAfterRow {...props} />
        <PowerCutRow {...props} />
        {isOwner && (
          <SwitchRow
            icon="shield-check-outline"
            tone="info"
            label={t('outlet.protect')}
            detail={t('outlet.protectHint')}
            value={pending?.protected ?? device.protected}
            disabled={!canSave}
            onChange={value => save({ protected: value })}
          />
        )}
      </RowGroup>
      <DeviceSettings {...props} />
    </TwoPane>
  );
}
