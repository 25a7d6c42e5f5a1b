import { useTranslation } from 'react-i18next';
import { RowGroup, SwitchRow } from '@/components/ui';
import { MinutesRow } from './picker-rows';

const DEFAULT_THEN_OFF_MINUTES = 5;

export function ThenOffFields({ minutes, onChange }: { minutes: number | null; onChange: (minutes: number | null) => void }) {
  const { t } = useTranslation('automations');
  return (
    <RowGroup>
      <SwitchRow
        icon="timer-sand"
        tone="voice"
        label={t('thenOff.label')}
        detail={t('thenOff.hint')}
        value={minutes !== null}
        onChange={isEnabled => onChange(isEnabled ? DEFAULT_THEN_OFF_MINUTES : null)}
      />
      {minutes !== null && <MinutesRow label={t('thenOff.minutes')} value={minutes} onChange={onChange} />}
    </RowGroup>
  );
}
