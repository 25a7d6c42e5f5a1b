import type { EmailChangeRequest } from './new-email-form';
import { accountRoutes } from '@porchlight/contract/accounts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, toast, useDiscardGuard } from '@/components/ui';
import { useWrite } from '@/lib/api/hooks';
import { refreshAccount } from '@/lib/sync';
import { MailedCodeForm } from './mailed-code-form';

export function EmailCodeForm({ request, onEditAddress }: { request: EmailChangeRequest; onEditAddress: () => void }) {
  const { t } = useTranslation('account');
  const { email } = request;
  const navigation = useNavigation();
  const goBack = useDiscardGuard(true);
  const requestCode = useWrite(accountRoutes.requestEmailChange, {
    onSuccess: () => toast.success(t('confirm.resent')),
  });
  const changeEmail = useWrite(accountRoutes.changeEmail, {
    inlineError: true,
    async onSuccess() {
      await refreshAccount();
      toast.success(t('changeEmail.done'), t('changeEmail.doneHint', { email }));
      if (navigation.isFocused())
        goBack();
    },
  });
  return (
    <>
      <MailedCodeForm
        hint={t('changeEmail.codeHint', { email })}
        submitLabel={t('changeEmail.submit')}
        onSubmit={code => changeEmail.mutateAsync({
          body: { email, code },
        })}
        isResending={requestCode.isPending}
        onResend={() => requestCode.mutate({ body: request })}
      />
      <Button compact variant="plain" label={t('changeEmail.wrongAddress')} onPress={onEditAddress} />
    </>
  );
}
