import type { ScreenProps } from '@/navigation/feature';
import { accountRoutes } from '@porchlight/contract/accounts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorText, FormTextField } from '@/components/ui';
import { useWrite } from '@/lib/api/hooks';
import { startSession } from '@/lib/session';
import { useWriteForm } from '@/lib/use-write-form';
import { AuthLayout } from './components/auth-layout';
import { EmailField } from './components/email-field';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const signIn = useWrite(accountRoutes.signIn, { inlineError: true, onSuccess: startSession });
  const { form, saving, submit, formError, getInputProps, focusInput } = useWriteForm({
    defaultValues: { email: '', password: '' },
    schema: accountRoutes.signIn.body,
    save: body => signIn.mutateAsync({ body }),
  });
  return (
    <AuthLayout title={t('signIn.title')} hint={t('signIn.hint')}>
      <form.Field name="email">
        {field => <EmailField field={field} {...getInputProps('email')} onSubmitEditing={() => focusInput('password')} />}
      </form.Field>
      <form.Field name="password">
        {field => <FormTextField field={field} label={t('password')} {...getInputProps('password')} secureTextEntry autoComplete="current-password" autoCapitalize="none" autoCorrect={false} enterKeyHint="go" onSubmitEditing={submit} />}
      </form.Field>
      <ErrorText message={formError} />
      <View className="gap-2.5 pt-1">
        <Button label={t('signIn.submit')} loading={saving} onPress={submit} />
        <Button variant="secondary" label={t('signIn.other')} onPress={() => navigation.navigate('SignUp')} />
        <Button
          compact
          variant="plain"
          label={t('signIn.forgot')}
          onPress={() => navigation.navigate('ForgotPassword', {
            email: form.getFieldValue('email'),
          })}
        />
      </View>
    </AuthLayout>
  );
}
