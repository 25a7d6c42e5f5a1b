import type { ScreenProps } from '@/navigation/feature';
import { accountRoutes } from '@porchlight/contract/accounts';
import { useTranslation } from 'react-i18next';
import { FormFooter, Screen, ScreenBody } from '@/components/layout';
import { Button, Card, Section, toast } from '@/components/ui';
import { useWrite } from '@/lib/api/hooks';
import { useScreenForm } from '@/lib/use-screen-form';
import { useUser } from '@/stores/session-store';
import { CurrentPasswordField, NewPasswordField } from './components/password-fields';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation(['account', 'auth']);
  const email = useUser()?.email;
  const changePassword = useWrite(accountRoutes.changePassword, {
    inlineError: true,
    onSuccess: () => toast.success(t('passwordChanged')),
  });
  const { form, saving, submit, formError, getInputProps, focusInput } = useScreenForm({
    defaultValues: { password: '', newPassword: '' },
    schema: accountRoutes.changePassword.body,
    save: body => changePassword.mutateAsync({ body }),
  });
  return (
    <Screen title={t('change.title')}>
      <ScreenBody>
        <Section footnote={t('change.hint')}>
          <Card className="gap-4">
            <form.Field name="password">
              {field => <CurrentPasswordField field={field} {...getInputProps('password')} enterKeyHint="next" submitBehavior="submit" onSubmitEditing={() => focusInput('newPassword')} />}
            </form.Field>
            <form.Field name="newPassword">
              {field => <NewPasswordField field={field} {...getInputProps('newPassword')} onSubmitEditing={submit} />}
            </form.Field>
          </Card>
        </Section>
        <Button compact variant="plain" label={t('auth:signIn.forgot')} onPress={() => navigation.replace('ForgotPassword', { email })} />
      </ScreenBody>
      <FormFooter error={formError} label={t('savePassword')} loading={saving} onPress={submit} />
    </Screen>
  );
}
