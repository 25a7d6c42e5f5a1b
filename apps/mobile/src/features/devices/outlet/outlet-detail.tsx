import type { DetailProps } from '../detail-props';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TwoPane } from '@/components/layout';
import { Badge, Row, RowGroup, SwitchRow } from '@/components/ui';
import { useIsOwner } from '@/stores/home-store';
import { DeviceSettings } from '../components/device-settings';
import { DeviceSummary } from '../components/device-summary';
import { OffAfterRow } from '../components/off-after-row';
import { PowerCutRow } from '../components/power-cut-row';
import { PowerDisc } from '../components/power-disc';
import { useDeviceChange } from '../use-device-change';

export function OutletDetail(props: DetailProps) {
  const { device } = props;
  const { t } = useTranslation('devices');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { canSave, save, pending } = useDeviceChange(device);
  const { on, watts } = device.state;
  const meters = device.capabilities.includes('power');
  const draw = {
    label: t('outlet.draw'),
    value: watts === null
      ? t('unknown')
      : t('watts', { value: Math.round(watts * 10) / 10 }),
  };
  const summary = (
    <DeviceSummary
      {...props}
      headline={t(on ? 'on' : 'off')}
      active={on === true}
      statistics={meters
        ? [draw]
        : []}
    >
      <PowerDisc {...props} />
      {device.protected && <Badge tone="info" icon="shield-check-outline" label={t('outlet.protected')} className="self-center" />}
    </DeviceSummary>
  );
  return (
    <TwoPane first={summary}>
      <RowGroup title={t('options')}>
        {meters && <Row icon="chart-line" tone="success" label={t('outlet.usage')} detail={t('outlet.usageHint')} onPress={() => navigation.navigate('Power', { deviceId: device.id })} />}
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
