import type { TextInputInstance } from 'react-native';
import type { ScreenProps } from '@/navigation/feature';
import { accountRoutes } from '@porchlight/contract/accounts';
import { useRef } from 'react';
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
  const passwordRef = useRef<TextInputInstance>(null);
  const signIn = useWrite(accountRoutes.signIn, { inlineError: true, onSuccess: startSession });
  const { form, saving, submit, refusalOf } = useWriteForm({
    defaultValues: { email: '', password: '' },
    schema: accountRoutes.signIn.body,
    save: body => signIn.mutateAsync({ body }),
  });
  return (
    <AuthLayout title={t('signIn.title')} hint={t('signIn.hint')}>
      <form.Field name="email">
        {field => <EmailField field={field} error={refusalOf('email')} onSubmitEditing={() => passwordRef.current?.focus()} />}
      </form.Field>
      <form.Field name="password">
        {field => <FormTextField ref={passwordRef} field={field} label={t('password')} error={refusalOf('password')} secureTextEntry autoComplete="current-password" autoCapitalize="none" autoCorrect={false} enterKeyHint="go" onSubmitEditing={submit} />}
      </form.Field>
      <ErrorText message={refusalOf()} />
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
