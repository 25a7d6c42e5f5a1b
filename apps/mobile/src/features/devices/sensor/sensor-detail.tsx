import type { DetailProps } from '../detail-props';
import { MINUTE } from '@porchlight/contract/limits';
import { useTranslation } from 'react-i18next';
import { TwoPane } from '@/components/layout';
import { formatInZone, useServerNow } from '@/lib/time';
import { useHome } from '@/stores/home-store';
import { DeviceSettings } from '../components/device-settings';
import { DeviceSummary } from '../components/device-summary';

export function SensorDetail(props: DetailProps) {
  const { type, state } = props.device;
  const { t } = useTranslation('devices');
  const { timeZone } = useHome();
  const now = useServerNow(MINUTE);

  const kind = type === 'motion'
    ? 'motion'
    : 'contact';
  const tripped = kind === 'motion'
    ? state.motion
    : state.contactOpen;
  const dateOf = (instant: string | number) => formatInZone(instant, timeZone, 'YYYY-MM-DD');
  const changedAt = formatInZone(state.updatedAt, timeZone, dateOf(state.updatedAt) === dateOf(now)
    ? 'HH:mm'
    : 'D MMM, HH:mm');

  const summary = tripped === null
    ? <DeviceSummary {...props} headline={t('sensor.waiting')} statistics={[]} />
    : (
        <DeviceSummary
          {...props}
          headline={t(`sensor.${kind}.${tripped ? 'tripped' : 'calm'}`)}
          active={tripped}
          statistics={[
            {
              label: t('sensor.lastChange'),
              value: changedAt,
            },
          ]}
        />
      );
  return <TwoPane first={summary}><DeviceSettings {...props} /></TwoPane>;
}
