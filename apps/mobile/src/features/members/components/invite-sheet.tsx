import { CODE_LIFETIMES } from '@porchlight/contract/codes';
import { DAY } from '@porchlight/contract/limits';
import { memberRoutes } from '@porchlight/contract/members';
import { useTranslation } from 'react-i18next';
import { Button, ErrorText, Sheet, toast } from '@/components/ui';
import { EmailField } from '@/features/auth/components/email-field';
import { useWrite } from '@/lib/api/hooks';
import { useWriteForm } from '@/lib/use-write-form';

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('members');
  const invite = useWrite(memberRoutes.invite, {
    inlineError: true,
    invalidates: [memberRoutes.list],
    onSuccess({ invitedEmail }) {
      toast.success(t('invite.done'), invitedEmail);
      onClose();
    },
  });
  const { form, dirty, saving, submit, formError, getInputProps } = useWriteForm({
    defaultValues: { invitedEmail: '' },
    schema: memberRoutes.invite.body,
    save: body => invite.mutateAsync({ body }),
  });
  return (
    <Sheet title={t('invite.title')} dirty={dirty} onClose={onClose} footer={<Button label={t('invite.submit')} loading={saving} onPress={submit} />}>
      <form.Field name="invitedEmail">
        {field => (
          <EmailField
            field={field}
            {...getInputProps('invitedEmail')}
            hint={t('invite.hint', { days: CODE_LIFETIMES.invitation / DAY })}
            autoComplete="off"
            textContentType="none"
            enterKeyHint="send"
            onSubmitEditing={submit}
          />
        )}
      </form.Field>
      <ErrorText message={formError} />
    </Sheet>
  );
}
