import type { DetailProps } from '../detail-props';
import { useTranslation } from 'react-i18next';
import { TwoPane } from '@/components/layout';
import { DeviceSettings } from '../components/device-settings';
import { DeviceSummary } from '../components/device-summary';
import { RemoteButtons } from './remote-buttons';
import { RemoteTargets } from './remote-targets';

export function RemoteDetail(props: DetailProps) {
  const { device } = props;
  const { t } = useTranslation('devices');
  return (
    <TwoPane first={<DeviceSummary {...props} headline={t('remote.headline', { count: device.targets.length })} />}>
      <RemoteTargets device={device} />
      <RemoteButtons device={device} />
      <DeviceSettings {...props} />
    </TwoPane>
  );
}
