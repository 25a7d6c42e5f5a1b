import type { Snapshot } from '@porchlight/contract/homes';
import type { DeepKeys, DeepValue } from '@tanstack/react-form';
import type { AutomationType } from '../automation-types';
import type { FieldErrors } from './validation';
import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, toast, useDiscardGuard } from '@/components/ui';
import { useWrite } from '@/lib/api/hooks';
import { getSnapshot } from '@/stores/home-store';
import { AUTOMATION_ROUTES } from '../automation-types';

type AutomationFormOptions<Values> = {
  type: AutomationType;
  initialValues: Values;
  normalize: (values: Values, snapshot: Snapshot) => Values;
  validate: (values: Values) => FieldErrors;
  /** Creates or updates the automation. Receives normalized, valid values. */
  save: (values: Values) => Promise<{ enabled: boolean }>;
};

export type AutomationForm<Values> = {
  values: Values;
  /** Empty until the first attempt to save. */
  errors: FieldErrors;
  saveError?: string;
  isSaving: boolean;
  isDeleting: boolean;
  setValues: (changes: Partial<Values>) => void;
  submit: () => void;
  confirmDelete: (id: string) => Promise<void>;
};

export function useAutomationForm<Values extends object>({ type, initialValues, normalize, validate, save }: AutomationFormOptions<Values>): AutomationForm<Values> {
  const { t } = useTranslation(['automations', 'common']);
  const [saveError, setSaveError] = useState<string>();

  const form = useForm({
    defaultValues: initialValues,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic({ value }) {
        const errors = validate(normalize(value, getSnapshot()));
        return Object.keys(errors).length > 0
          ? errors
          : undefined;
      },
    },
    onSubmit: ({ value }) => saveAndClose(value).catch((error: Error) => setSaveError(error.message)),
  });
  const { values, errorMap, isSubmitting, isDefaultValue } = useStore(form.store, state => state);
  const closeEditor = useDiscardGuard(!isDefaultValue);
  const deletion = useWrite(AUTOMATION_ROUTES[type].remove, { refreshesHome: true, onSuccess: closeEditor });

  async function saveAndClose(submittedValues: Values): Promise<void> {
    setSaveError(undefined);
    const { enabled } = await save(normalize(submittedValues, getSnapshot()));
    if (!enabled)
      toast.info(t('editor.savedDisabled'), t('editor.savedDisabledHint'));
    closeEditor();
  }

  function setValues(changes: Partial<Values>): void {
    setSaveError(undefined);
    for (const [name, value] of Object.entries(changes))
      form.setFieldValue(name as DeepKeys<Values>, value as DeepValue<Values, DeepKeys<Values>>);
  }

  async function confirmDelete(id: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`${type}.deleteTitle`),
      message: t('editor.deleteMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (isConfirmed) {
      deletion.mutate({
        params: { id },
      });
    }
  }

  return {
    values,
    errors: errorMap.onDynamic ?? {},
    saveError,
    isSaving: isSubmitting,
    isDeleting: deletion.isPending,
    setValues,
    submit: () => void form.handleSubmit(),
    confirmDelete,
  };
}
