import type { DetailProps } from '../detail-props';
import { useTranslation } from 'react-i18next';
import { TwoPane } from '@/components/layout';
import { useTimestampText } from '@/lib/time';
import { DeviceSettings } from '../components/device-settings';
import { DeviceSummary } from '../components/device-summary';

function SensorSummary(props: DetailProps) {
  const { type, state } = props.device;
  const { t } = useTranslation('devices');
  const lastChange = useTimestampText(state.updatedAt) ?? t('unknown');
  const sensorType = type === 'motion'
    ? 'motion'
    : 'contact';
  const isActive = sensorType === 'motion'
    ? state.motion
    : state.contactOpen;

  if (isActive === null)
    return <DeviceSummary {...props} headline={t('sensor.waiting')} />;
  return (
    <DeviceSummary
      {...props}
      headline={t(`sensor.${sensorType}.${isActive ? 'active' : 'inactive'}`)}
      active={isActive}
      statistic={{
        label: t('sensor.lastChange'),
        value: lastChange,
      }}
    />
  );
}

export function SensorDetail(props: DetailProps) {
  return <TwoPane first={<SensorSummary {...props} />}><DeviceSettings {...props} /></TwoPane>;
}
