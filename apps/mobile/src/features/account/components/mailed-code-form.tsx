import { accountRoutes } from '@porchlight/contract/accounts';
import { useTranslation } from 'react-i18next';
import { ScreenIntro } from '@/components/layout';
import { Button, Card, ErrorText } from '@/components/ui';
import { useWriteForm } from '@/lib/use-write-form';
import { CodeField } from './code-field';

type MailedCodeFormProps = {
  hint: string;
  submitLabel: string;
  /** If it rejects, the form shows the error's message. */
  onSubmit: (code: string) => Promise<unknown>;
  isResending: boolean;
  onResend: () => void;
};

export function MailedCodeForm({ hint, submitLabel, onSubmit, isResending, onResend }: MailedCodeFormProps) {
  const { t } = useTranslation('account');
  const { form, saving, submit, formError, getInputProps } = useWriteForm({
    defaultValues: { code: '' },
    schema: accountRoutes.confirmEmail.body,
    save: ({ code }) => onSubmit(code),
  });
  return (
    <>
      <ScreenIntro icon="email-outline" tone="info" title={t('checkMail')} hint={hint} />
      <Card className="gap-3">
        <form.Field name="code">
          {field => <CodeField field={field} {...getInputProps('code')} label={t('code')} onSubmitEditing={submit} />}
        </form.Field>
        <ErrorText message={formError} />
        <Button className="mt-1" label={submitLabel} loading={saving} onPress={submit} />
        <Button compact variant="plain" label={t('confirm.resend')} loading={isResending} onPress={onResend} />
      </Card>
    </>
  );
}
