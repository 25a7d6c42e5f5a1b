import type { ScreenProps } from '@/navigation/feature';
import { memberRoutes } from '@porchlight/contract/members';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorText, toast } from '@/components/ui';
import { CodeField } from '@/features/account/components/code-field';
import { AuthLayout } from '@/features/auth/components/auth-layout';
import { useWrite } from '@/lib/api/hooks';
import { switchHome } from '@/lib/sync';
import { useWriteForm } from '@/lib/use-write-form';
import { useSession, useUser } from '@/stores/session-store';
import { useDeferredInvitation } from './deferred-invitation-store';

function SignInPrompt({ navigation, route }: ScreenProps<'Invitation'>) {
  const { t } = useTranslation(['members', 'auth']);
  const code = route.params?.code;
  useEffect(() => {
    useDeferredInvitation.setState({
      params: { code },
    });
  }, [code]);
  return (
    <AuthLayout title={t('accept.invitedTitle')} hint={t('accept.signedOutHint')}>
      <View className="gap-2.5">
        <Button label={t('accept.signUp')} onPress={() => navigation.navigate('SignUp')} />
        <Button variant="secondary" label={t('auth:signUp.other')} onPress={() => navigation.popTo('SignIn')} />
      </View>
    </AuthLayout>
  );
}

function AcceptForm({ navigation, route }: ScreenProps<'Invitation'>) {
  const { t } = useTranslation('members');
  const { code: linkedCode, precedesHubSetup } = route.params ?? {};
  const email = useUser()?.email;
  const acceptInvitation = useWrite(memberRoutes.acceptInvitation, {
    inlineError: true,
    async onSuccess({ homeId, homeName }) {
      await switchHome(homeId);
      navigation.popToTop();
      toast.success(t('accept.done', { name: homeName }));
    },
  });
  const { form, saving, submit, formError, getInputProps } = useWriteForm({
    defaultValues: { code: '' },
    schema: memberRoutes.acceptInvitation.body,
    save: body => acceptInvitation.mutateAsync({ body }),
  });
  return (
    <AuthLayout
      title={t(linkedCode || precedesHubSetup
        ? 'accept.invitedTitle'
        : 'accept.title')}
      hint={t(linkedCode ? 'accept.linkHint' : 'accept.hint')}
    >
      <form.Field name="code">
        {field => <CodeField field={field} {...getInputProps('code')} linkedCode={linkedCode} label={t('accept.code')} hint={email && t('accept.account', { email })} onSubmitEditing={submit} />}
      </form.Field>
      <ErrorText message={formError} />
      <View className="gap-2.5 pt-1">
        <Button label={t('accept.submit')} loading={saving} onPress={submit} />
        {precedesHubSetup === true && <Button compact variant="plain" label={t('accept.setUpHub')} onPress={() => navigation.popTo('HubSetup')} />}
      </View>
    </AuthLayout>
  );
}

export function InvitationScreen(props: ScreenProps<'Invitation'>) {
  const isSignedIn = useSession(session => session.token !== null);
  return isSignedIn
    ? <AcceptForm {...props} />
    : <SignInPrompt {...props} />;
}
