import type { ScreenProps } from '@/navigation/feature';
import { accountRoutes } from '@porchlight/contract/accounts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorText, Text, toast } from '@/components/ui';
import { AuthLayout } from '@/features/auth/components/auth-layout';
import { useWrite } from '@/lib/api/hooks';
import { startSession } from '@/lib/session';
import { refreshHome } from '@/lib/sync';
import { useWriteForm } from '@/lib/use-write-form';
import { useSession } from '@/stores/session-store';
import { CodeField } from './components/code-field';
import { NewPasswordField } from './components/password-fields';

export function ResetPasswordScreen({ navigation, route }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation('account');
  const linkedCode = route.params?.code;
  const resetPassword = useWrite(accountRoutes.resetPassword, {
    inlineError: true,
    async onSuccess(session) {
      const wasSignedIn = useSession.getState().token !== null;
      await startSession(session);
      toast.success(t('passwordChanged'));
      // The navigator removes this screen by itself only when the user goes from signed out to signed in.
      if (wasSignedIn) {
        await refreshHome();
        navigation.popToTop();
      }
    },
  });
  const { form, saving, submit, formError, getInputProps, focusInput } = useWriteForm({
    defaultValues: { code: '', password: '' },
    schema: accountRoutes.resetPassword.body,
    save: body => resetPassword.mutateAsync({ body }),
  });
  return (
    <AuthLayout title={t('newPassword')} hint={t(linkedCode ? 'reset.linkHint' : 'reset.hint')}>
      <form.Field name="code">
        {field => <CodeField field={field} {...getInputProps('code')} linkedCode={linkedCode} label={t('code')} enterKeyHint="next" submitBehavior="submit" onSubmitEditing={() => focusInput('password')} />}
      </form.Field>
      <form.Field name="password">
        {field => <NewPasswordField field={field} {...getInputProps('password')} onSubmitEditing={submit} />}
      </form.Field>
      <Text variant="secondary">{t('reset.notice')}</Text>
      <ErrorText message={formError} />
      <View className="gap-2.5 pt-1">
        <Button label={t('savePassword')} loading={saving} onPress={submit} />
        <Button compact variant="plain" label={t('reset.requestCode')} onPress={() => navigation.popTo('ForgotPassword', undefined, { merge: true })} />
      </View>
    </AuthLayout>
  );
}
