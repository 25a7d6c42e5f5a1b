import type { Rule } from '@porchlight/contract/automations';
import type { ScreenProps } from '@/navigation/feature';
import { ruleRoutes } from '@porchlight/contract/automations';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout';
import { useWrite } from '@/lib/api/hooks';
import { useSnapshot } from '@/stores/home-store';
import { ConditionFields } from './editor/condition-fields';
import { AutomationNotFound, EditorLayout } from './editor/editor-layout';
import { EffectFields } from './editor/effect-fields';
import { getInitialRuleValues, normalizeRuleValues, supportsThenOff } from './editor/form-values';
import { ThenOffFields } from './editor/then-off-fields';
import { TriggerFields } from './editor/trigger-fields';
import { useAutomationForm } from './editor/use-automation-form';
import { validateRule } from './editor/validation';

function RuleForm({ rule }: { rule?: Rule }) {
  const create = useWrite(ruleRoutes.create, { refreshesHome: true, inlineError: true });
  const update = useWrite(ruleRoutes.change, { refreshesHome: true, inlineError: true });
  const form = useAutomationForm({
    type: 'rule',
    initialValues: getInitialRuleValues(rule),
    normalize: normalizeRuleValues,
    validate: validateRule,
    save: body => (rule
      ? update.mutateAsync({
          params: { id: rule.id },
          body,
        })
      : create.mutateAsync({ body })),
  });
  const { values, errors, setValues } = form;
  return (
    <EditorLayout type="rule" automation={rule} form={form}>
      <TriggerFields form={form} />
      <EffectFields effect={values} hasThenOff={supportsThenOff(values) && values.thenOffMin !== null} error={errors.targets} onChange={setValues}>
        {supportsThenOff(values) && <ThenOffFields minutes={values.thenOffMin} onChange={thenOffMin => setValues({ thenOffMin })} />}
      </EffectFields>
      <ConditionFields form={form} />
    </EditorLayout>
  );
}

export function RuleEditorScreen({ route }: ScreenProps<'RuleEditor'>) {
  const { t } = useTranslation('automations');
  const ruleId = route.params?.ruleId;
  const rule = useSnapshot(({ rules }) => rules.find(({ id }) => id === ruleId));
  return (
    <Screen title={t(ruleId ? 'rule.edit' : 'rule.new')}>
      {ruleId && !rule
        ? <AutomationNotFound type="rule" />
        : <RuleForm key={ruleId} rule={rule} />}
    </Screen>
  );
}
