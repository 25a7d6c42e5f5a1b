import type { ScreenProps } from '@/navigation/feature';
import { accountRoutes } from '@porchlight/contract/accounts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorText, toast } from '@/components/ui';
import { AuthLayout } from '@/features/auth/components/auth-layout';
import { EmailField } from '@/features/auth/components/email-field';
import { useWrite } from '@/lib/api/hooks';
import { useWriteForm } from '@/lib/use-write-form';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation('account');
  const requestReset = useWrite(accountRoutes.requestPasswordReset, {
    inlineError: true,
    onSuccess(_reply, { body }) {
      toast.success(t('checkMail'), t('forgot.sent', { email: body.email }));
      navigation.navigate('ResetPassword');
    },
  });
  const { form, saving, submit, formError, getInputProps } = useWriteForm({
    defaultValues: { email: route.params?.email ?? '' },
    schema: accountRoutes.requestPasswordReset.body,
    save: body => requestReset.mutateAsync({ body }),
  });
  return (
    <AuthLayout title={t('forgot.title')} hint={t('forgot.hint')}>
      <form.Field name="email">
        {field => <EmailField field={field} {...getInputProps('email')} enterKeyHint="send" onSubmitEditing={submit} />}
      </form.Field>
      <ErrorText message={formError} />
      <View className="gap-2.5 pt-1">
        <Button label={t('forgot.submit')} loading={saving} onPress={submit} />
        <Button compact variant="plain" label={t('forgot.haveCode')} onPress={() => navigation.navigate('ResetPassword')} />
      </View>
    </AuthLayout>
  );
}
