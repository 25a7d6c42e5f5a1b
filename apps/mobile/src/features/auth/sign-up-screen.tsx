import type { ScreenProps } from '@/navigation/feature';
import { accountRoutes } from '@porchlight/contract/accounts';
import { LIMITS } from '@porchlight/contract/limits';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';
import { Button, ErrorText, FormTextField } from '@/components/ui';
import { useWrite } from '@/lib/api/hooks';
import { startSession } from '@/lib/session';
import { useWriteForm } from '@/lib/use-write-form';
import { AuthLayout } from './components/auth-layout';
import { EmailField } from './components/email-field';

const { body: signUpBody } = accountRoutes.signUp;
const schema = signUpBody.extend({
  displayName: z.string().transform(name => name.trim() || undefined).pipe(signUpBody.shape.displayName),
});

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation('auth');
  const signUp = useWrite(accountRoutes.signUp, { inlineError: true, onSuccess: startSession });
  const { form, saving, submit, formError, getInputProps, focusInput } = useWriteForm({
    defaultValues: { displayName: '', email: '', password: '' },
    schema,
    save: body => signUp.mutateAsync({ body }),
  });
  return (
    <AuthLayout title={t('signUp.title')} hint={t('signUp.hint')}>
      <form.Field name="displayName">
        {field => <FormTextField field={field} label={t('name')} hint={t('nameHint')} {...getInputProps('displayName')} autoComplete="given-name" autoCapitalize="words" enterKeyHint="next" submitBehavior="submit" onSubmitEditing={() => focusInput('email')} />}
      </form.Field>
      <form.Field name="email">
        {field => <EmailField field={field} {...getInputProps('email')} onSubmitEditing={() => focusInput('password')} />}
      </form.Field>
      <form.Field name="password">
        {field => <FormTextField field={field} label={t('password')} hint={t('passwordHint', { count: LIMITS.passwordMin })} {...getInputProps('password')} secureTextEntry autoComplete="new-password" autoCapitalize="none" autoCorrect={false} enterKeyHint="go" onSubmitEditing={submit} />}
      </form.Field>
      <ErrorText message={formError} />
      <View className="gap-2.5 pt-1">
        <Button label={t('signUp.submit')} loading={saving} onPress={submit} />
        <Button compact variant="plain" label={t('signUp.other')} onPress={() => navigation.popTo('SignIn')} />
      </View>
    </AuthLayout>
  );
}
