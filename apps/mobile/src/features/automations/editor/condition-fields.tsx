import type { RuleValues } from './form-values';
import type { AutomationForm } from './use-automation-form';
import { useTranslation } from 'react-i18next';
import { ErrorText, RowGroup, Section, SwitchRow } from '@/components/ui';
import { useTimeZoneNote } from '../use-time-zone-note';
import { TimeRow } from './picker-rows';

const DEFAULT_WINDOW = { windowStart: '22:00', windowEnd: '06:00' };
const NO_WINDOW = { windowStart: null, windowEnd: null };

export function ConditionFields({ form: { values, errors, setValues } }: { form: AutomationForm<RuleValues> }) {
  const { t } = useTranslation('automations');
  const timeZoneNote = useTimeZoneNote();
  const { windowStart, windowEnd } = values;
  const hasWindow = windowStart !== null && windowEnd !== null;
  return (
    <Section title={t('conditions.title')} footnote={hasWindow ? timeZoneNote : undefined}>
      <RowGroup>
        <SwitchRow icon="shield-home-outline" tone="success" label={t('conditions.awayOnly')} value={values.awayOnly} onChange={awayOnly => setValues({ awayOnly })} />
        <SwitchRow icon="clock-outline" tone="info" label={t('conditions.window')} value={hasWindow} onChange={isEnabled => setValues(isEnabled ? DEFAULT_WINDOW : NO_WINDOW)} />
        {hasWindow && (
          <>
            <TimeRow label={t('conditions.from')} value={windowStart} onChange={time => setValues({ windowStart: time })} />
            <TimeRow label={t('conditions.until')} value={windowEnd} onChange={time => setValues({ windowEnd: time })} />
          </>
        )}
      </RowGroup>
      <ErrorText message={errors.windowEnd} />
    </Section>
  );
}
