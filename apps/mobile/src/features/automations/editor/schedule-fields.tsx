import type { TimerValues } from './form-values';
import type { AutomationForm } from './use-automation-form';
import { scheduleSchema } from '@porchlight/contract/automations';
import { useTranslation } from 'react-i18next';
import { Card, ErrorText, Section, SegmentedControl, Text } from '@/components/ui';
import { describeDays } from '../descriptions';
import { useTimeZoneNote } from '../use-time-zone-note';
import { SunOffsetWheel } from '../wheel/sun-offset-wheel';
import { TimeWheels } from '../wheel/time-wheels';
import { WeekdayPicker } from './weekday-picker';

export function ScheduleFields({ form: { values, errors, setValues } }: { form: AutomationForm<TimerValues> }) {
  const { t } = useTranslation('automations');
  const timeZoneNote = useTimeZoneNote();
  const kindOptions = scheduleSchema.shape.kind.options.map(value => ({
    value,
    label: t(`kind.${value}`),
  }));
  return (
    <>
      <Section
        title={t('editor.when')}
        footnote={values.kind === 'clock'
          ? timeZoneNote
          : t('editor.sunHint')}
      >
        <SegmentedControl label={t('editor.when')} options={kindOptions} value={values.kind} onChange={kind => setValues({ kind })} />
        <Card className="py-2">
          {values.kind === 'clock'
            ? <TimeWheels value={values.time} onChange={time => setValues({ time })} />
            : <SunOffsetWheel kind={values.kind} value={values.offsetMin} onChange={offsetMin => setValues({ offsetMin })} />}
        </Card>
      </Section>
      <Section title={t('editor.repeat')} action={values.days.length > 0 && <Text variant="secondary" className="flex-1 text-right">{describeDays(values.days)}</Text>}>
        <Card className="px-1 py-3">
          <WeekdayPicker days={values.days} onChange={days => setValues({ days })} />
        </Card>
        <ErrorText message={errors.days} />
      </Section>
    </>
  );
}
