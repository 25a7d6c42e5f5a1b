import type { ScreenProps } from '@/navigation/feature';
import { accountRoutes } from '@porchlight/contract/accounts';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenBody, ScreenIntro } from '@/components/layout';
import { Button, Card, EmptyState, ErrorText, toast } from '@/components/ui';
import { useWrite } from '@/lib/api/hooks';
import { refreshAccount } from '@/lib/sync';
import { useWriteForm } from '@/lib/use-write-form';
import { useUser } from '@/stores/session-store';
import { CodeField } from './components/code-field';

// The account is refetched after a failure too, because the mailed link may have been used on another device.
function ConfirmationForm({ email }: { email: string }) {
  const { t } = useTranslation('account');
  const confirmEmail = useWrite(accountRoutes.confirmEmail, { inlineError: true });
  const requestCode = useWrite(accountRoutes.requestEmailConfirmation, {
    onSuccess: () => toast.success(t('confirm.resent')),
  });
  const { form, saving, submit, formError, getInputProps } = useWriteForm({
    defaultValues: { code: '' },
    schema: accountRoutes.confirmEmail.body,
    save: body => confirmEmail.mutateAsync({ body }).finally(refreshAccount),
  });
  return (
    <>
      <ScreenIntro icon="email-outline" tone="info" title={t('checkMail')} hint={t('confirm.hint', { email })} />
      <Card className="gap-3">
        <form.Field name="code">
          {field => <CodeField field={field} {...getInputProps('code')} label={t('code')} onSubmitEditing={submit} />}
        </form.Field>
        <ErrorText message={formError} />
        <Button className="mt-1" label={t('confirm.submit')} loading={saving} onPress={submit} />
        <Button compact variant="plain" label={t('confirm.resend')} loading={requestCode.isPending} onPress={() => requestCode.mutate(undefined, { onError: refreshAccount })} />
      </Card>
    </>
  );
}

export function ConfirmEmailScreen({ navigation }: ScreenProps<'ConfirmEmail'>) {
  const { t } = useTranslation(['account', 'common']);
  const user = useUser();
  return (
    <Screen title={t('confirm.title')}>
      <ScreenBody>
        {user && !user.emailConfirmed && <ConfirmationForm email={user.email} />}
        {user?.emailConfirmed && (
          <EmptyState icon="email-check-outline" tone="success" title={t('confirm.done')} hint={t('confirm.doneHint', { email: user.email })}>
            <Button label={t('common:done')} onPress={() => navigation.goBack()} />
          </EmptyState>
        )}
      </ScreenBody>
    </Screen>
  );
}
