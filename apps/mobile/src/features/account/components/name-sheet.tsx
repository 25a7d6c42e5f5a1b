import { accountRoutes } from '@porchlight/contract/accounts';
import { useTranslation } from 'react-i18next';
import { Button, ErrorText, FormTextField, Sheet } from '@/components/ui';
import { useWrite } from '@/lib/api/hooks';
import { refreshAccount } from '@/lib/sync';
import { useWriteForm } from '@/lib/use-write-form';

export function NameSheet({ displayName, onClose }: { displayName: string; onClose: () => void }) {
  const { t } = useTranslation(['account', 'common']);
  const changeProfile = useWrite(accountRoutes.changeProfile, {
    inlineError: true,
    onSuccess: () => refreshAccount().then(onClose),
  });
  const { form, dirty, saving, submit, formError, getInputProps } = useWriteForm({
    defaultValues: { displayName },
    schema: accountRoutes.changeProfile.body,
    save: body => changeProfile.mutateAsync({ body }),
  });
  return (
    <Sheet title={t('name.title')} dirty={dirty} onClose={onClose} footer={<Button label={t('common:save')} loading={saving} onPress={submit} />}>
      <form.Field name="displayName">
        {field => <FormTextField field={field} {...getInputProps('displayName')} label={t('name.label')} hint={t('name.hint')} autoComplete="given-name" autoCapitalize="words" enterKeyHint="done" onSubmitEditing={submit} />}
      </form.Field>
      <ErrorText message={formError} />
    </Sheet>
  );
}
