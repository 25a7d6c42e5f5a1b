import type { Timer } from '@porchlight/contract/automations';
import type { ScreenProps } from '@/navigation/feature';
import { timerRoutes } from '@porchlight/contract/automations';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout';
import { useWrite } from '@/lib/api/hooks';
import { useSnapshot } from '@/stores/home-store';
import { AutomationNotFound, EditorLayout } from './editor/editor-layout';
import { EffectFields } from './editor/effect-fields';
import { getInitialTimerValues, normalizeTimerValues } from './editor/form-values';
import { ScheduleFields } from './editor/schedule-fields';
import { useAutomationForm } from './editor/use-automation-form';
import { validateTimer } from './editor/validation';

function TimerForm({ timer }: { timer?: Timer }) {
  const create = useWrite(timerRoutes.create, { refreshesHome: true, inlineError: true });
  const update = useWrite(timerRoutes.change, { refreshesHome: true, inlineError: true });
  const form = useAutomationForm({
    type: 'timer',
    initialValues: getInitialTimerValues(timer),
    normalize: normalizeTimerValues,
    validate: validateTimer,
    save: body => (timer
      ? update.mutateAsync({
          params: { id: timer.id },
          body,
        })
      : create.mutateAsync({ body })),
  });
  return (
    <EditorLayout type="timer" automation={timer} form={form}>
      <ScheduleFields form={form} />
      <EffectFields effect={form.values} error={form.errors.targets} onChange={form.setValues} />
    </EditorLayout>
  );
}

export function TimerEditorScreen({ route }: ScreenProps<'TimerEditor'>) {
  const { t } = useTranslation('automations');
  const timerId = route.params?.timerId;
  const timer = useSnapshot(({ timers }) => timers.find(({ id }) => id === timerId));
  return (
    <Screen title={t(timerId ? 'timer.edit' : 'timer.new')}>
      {timerId && !timer
        ? <AutomationNotFound type="timer" />
        : <TimerForm key={timerId} timer={timer} />}
    </Screen>
  );
}
