import type { ScreenProps } from '@/navigation/feature';
import { accountRoutes } from '@porchlight/contract/accounts';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenBody } from '@/components/layout';
import { Button, EmptyState, toast } from '@/components/ui';
import { useWrite } from '@/lib/api/hooks';
import { refreshAccount } from '@/lib/sync';
import { useUser } from '@/stores/session-store';
import { MailedCodeForm } from './components/mailed-code-form';

// The account is refetched after a failure too, because the mailed link may have been used on another device.
function ConfirmationForm({ email, onEditAddress }: { email: string; onEditAddress: () => void }) {
  const { t } = useTranslation('account');
  const confirmEmail = useWrite(accountRoutes.confirmEmail, { inlineError: true });
  const requestCode = useWrite(accountRoutes.requestEmailConfirmation, {
    onSuccess: () => toast.success(t('confirm.resent')),
  });
  return (
    <>
      <MailedCodeForm
        hint={t('confirm.hint', { email })}
        submitLabel={t('confirm.submit')}
        onSubmit={code => confirmEmail.mutateAsync({
          body: { code },
        }).finally(refreshAccount)}
        isResending={requestCode.isPending}
        onResend={() => requestCode.mutate(undefined, { onError: refreshAccount })}
      />
      <Button compact variant="plain" label={t('changeEmail.wrongAddress')} onPress={onEditAddress} />
    </>
  );
}

export function ConfirmEmailScreen({ navigation }: ScreenProps<'ConfirmEmail'>) {
  const { t } = useTranslation(['account', 'common']);
  const user = useUser();
  return (
    <Screen title={t('confirm.title')}>
      <ScreenBody>
        {user && !user.emailConfirmed && <ConfirmationForm email={user.email} onEditAddress={() => navigation.navigate('ChangeEmail')} />}
        {user?.emailConfirmed && (
          <EmptyState icon="email-check-outline" tone="success" title={t('confirm.done')} hint={t('confirm.doneHint', { email: user.email })}>
            <Button label={t('common:done')} onPress={() => navigation.goBack()} />
          </EmptyState>
        )}
      </ScreenBody>
    </Screen>
  );
}
