import type { EmailChangeRequest } from './components/new-email-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenBody } from '@/components/layout';
import { EmailCodeForm } from './components/email-code-form';
import { NewEmailForm } from './components/new-email-form';

export function ChangeEmailScreen() {
  const { t } = useTranslation('account');
  const [request, setRequest] = useState<EmailChangeRequest>({ email: '', password: '' });
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(sentRequest: EmailChangeRequest) {
    setRequest(sentRequest);
    setIsCodeSent(true);
  }

  return (
    <Screen title={t('changeEmail.title')}>
      <ScreenBody>
        {isCodeSent
          ? <EmailCodeForm request={request} onEditAddress={() => setIsCodeSent(false)} />
          : <NewEmailForm defaultValues={request} onCodeSent={handleCodeSent} />}
      </ScreenBody>
    </Screen>
  );
}
