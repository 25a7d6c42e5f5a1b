import type * as z from 'zod';
import { accountRoutes } from '@porchlight/contract/accounts';
import { useTranslation } from 'react-i18next';
import { ScreenIntro } from '@/components/layout';
import { Button, Card, ErrorText, useDiscardGuard } from '@/components/ui';
import { EmailField } from '@/features/auth/components/email-field';
import { useWrite } from '@/lib/api/hooks';
import { useWriteForm } from '@/lib/use-write-form';
import { useUser } from '@/stores/session-store';
import { CurrentPasswordField } from './password-fields';

export type EmailChangeRequest = z.output<typeof accountRoutes.requestEmailChange.body>;

type NewEmailFormProps = { defaultValues: EmailChangeRequest; onCodeSent: (request: EmailChangeRequest) => void };

export function NewEmailForm({ defaultValues, onCodeSent }: NewEmailFormProps) {
  const { t } = useTranslation('account');
  const user = useUser();
  const requestCode = useWrite(accountRoutes.requestEmailChange, {
    inlineError: true,
    onSuccess: (_reply, { body }) => onCodeSent(body),
  });
  const { form, dirty, saving, submit, formError, getInputProps, focusInput } = useWriteForm({
    defaultValues,
    schema: accountRoutes.requestEmailChange.body,
    save: body => requestCode.mutateAsync({ body }),
  });
  useDiscardGuard(dirty);
  return (
    <>
      {user && <ScreenIntro icon="email-edit-outline" tone="info" title={t('changeEmail.headline')} hint={t('changeEmail.hint', { email: user.email })} />}
      <Card className="gap-4">
        <form.Field name="email">
          {field => <EmailField field={field} {...getInputProps('email')} label={t('changeEmail.newEmail')} textContentType="emailAddress" onSubmitEditing={() => focusInput('password')} />}
        </form.Field>
        <form.Field name="password">
          {field => <CurrentPasswordField field={field} {...getInputProps('password')} enterKeyHint="send" onSubmitEditing={submit} />}
        </form.Field>
        <ErrorText message={formError} />
        <Button label={t('changeEmail.sendCode')} loading={saving} onPress={submit} />
      </Card>
    </>
  );
}
