import type { AlertOptions } from '@porchlight/contract/alerts';
import { HUB_OFFLINE_ALERT_DELAY } from '@porchlight/contract/alerts';
import { MINUTE } from '@porchlight/contract/limits';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui';
import { OptionSwitch } from './option-switch';

const FAULTS = [
  { option: 'hubOffline', icon: 'router-wireless-off' },
  { option: 'silentSensor', icon: 'access-point-off' },
  { option: 'lowBattery', icon: 'battery-alert-variant-outline' },
] as const;

export function FaultOptions({ settings }: { settings: AlertOptions }) {
  const { t } = useTranslation('notifications');
  return (
    <RowGroup title={t('faults.title')} footnote={t('faults.footnote')}>
      {FAULTS.map(({ option, icon }) => (
        <OptionSwitch
          key={option}
          settings={settings}
          option={option}
          icon={icon}
          tone="warning"
          label={t(`faults.${option}`)}
          detail={t(`faults.${option}Hint`, { minutes: HUB_OFFLINE_ALERT_DELAY / MINUTE })}
        />
      ))}
    </RowGroup>
  );
}
