import type { Rule, Timer } from '@porchlight/contract/automations';
import type { ReactNode } from 'react';
import type { AutomationType } from '../automation-types';
import type { AutomationForm } from './use-automation-form';
import { useTranslation } from 'react-i18next';
import { FormFooter, ScreenBody } from '@/components/layout';
import { Button, EmptyState, Notice } from '@/components/ui';
import { ConnectionBanner } from '@/features/home/components/connection-banner';
import { useCanSave } from '@/stores/connection-store';

type EditorLayoutProps<Values> = {
  type: AutomationType;
  /** Undefined for a new automation. */
  automation?: Timer | Rule;
  form: AutomationForm<Values>;
  children: ReactNode;
};

export function EditorLayout<Values>({ type, automation, form, children }: EditorLayoutProps<Values>) {
  const { t } = useTranslation(['automations', 'common']);
  const canSave = useCanSave();
  // A field with an error may be scrolled out of view, so the footer repeats the first error.
  const [firstError] = Object.values(form.errors);
  const validationSummary = firstError && t('errors.summary', { reason: firstError });
  return (
    <>
      <ScreenBody>
        <ConnectionBanner />
        {automation?.flag && <Notice tone="danger" title={t(`flag.${automation.flag}.label`)} detail={t(`flag.${automation.flag}.hint`)} />}
        {children}
        {automation && (
          <Button variant="danger" icon="trash-can-outline" label={t(`${type}.delete`)} loading={form.isDeleting} disabled={!canSave} onPress={() => form.confirmDelete(automation.id)} />
        )}
      </ScreenBody>
      <FormFooter error={validationSummary ?? form.saveError} label={t('common:save')} loading={form.isSaving} disabled={!canSave} onPress={form.submit} />
    </>
  );
}

export function AutomationNotFound({ type }: { type: AutomationType }) {
  const { t } = useTranslation('automations');
  return <EmptyState icon="clock-remove-outline" tone="neutral" title={t(`${type}.notFound`)} hint={t('editor.notFoundHint')} />;
}
