import type { DetailProps } from '../detail-props';
import { useTranslation } from 'react-i18next';
import { RowGroup, SwitchRow } from '@/components/ui';
import { useSnapshot } from '@/stores/home-store';
import { useDeviceChange } from '../use-device-change';
import { NaturalCurve } from './natural-curve';

export function NaturalLightCard({ device, blocked }: DetailProps) {
  const { t } = useTranslation('devices');
  const today = useSnapshot(snapshot => snapshot.today);
  const { save, pending } = useDeviceChange(device);
  const isEnabled = pending?.naturalLight ?? device.state.naturalLight;
  return (
    <RowGroup>
      <SwitchRow
        icon="weather-sunny"
        tone="warning"
        label={t('natural.label')}
        detail={t('natural.hint')}
        value={isEnabled}
        disabled={blocked}
        onChange={naturalLight => save({ naturalLight })}
      />
      {today && <NaturalCurve today={today} range={device.ctRange} isEnabled={isEnabled} />}
    </RowGroup>
  );
}
