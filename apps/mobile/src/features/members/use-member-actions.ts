import type { Membership } from '@porchlight/contract/members';
import { memberRoutes } from '@porchlight/contract/members';
import { useTranslation } from 'react-i18next';
import { confirm, toast } from '@/components/ui';
import { useWrite } from '@/lib/api/hooks';

/** The writes that an owner can make to `member`. `onDone` runs after any of them succeeds. */
export function useMemberActions(member: Membership, onDone: () => void) {
  const { t } = useTranslation('members');
  const params = { id: member.id };
  const name = member.displayName ?? member.invitedEmail;
  const otherRole = member.role === 'owner'
    ? 'member'
    : 'owner';

  function createWriteOptions(successMessage: string) {
    return {
      invalidates: [memberRoutes.list],
      onSuccess() {
        toast.success(successMessage);
        onDone();
      },
    };
  }

  const resend = useWrite(memberRoutes.resendInvitation, createWriteOptions(t('resend.done')));
  const cancel = useWrite(memberRoutes.remove, createWriteOptions(t('cancel.done')));
  const remove = useWrite(memberRoutes.remove, createWriteOptions(t('remove.done', { name })));
  const changeRole = useWrite(memberRoutes.changeRole, createWriteOptions(t(`changeRole.${otherRole}.done`, { name })));

  return {
    name,
    otherRole,
    isPending: [resend, cancel, remove, changeRole].some(write => write.isPending),
    resendInvitation: () => resend.mutate({ params }),
    cancelInvitation: () => cancel.mutate({ params }),
    async removeMember() {
      if (await confirm({
        title: t('remove.title', { name }),
        message: t('remove.message'),
        confirmLabel: t('remove.confirm'),
        destructive: true,
      })) {
        remove.mutate({ params });
      }
    },
    async toggleRole() {
      if (await confirm({
        title: t(`changeRole.${otherRole}.title`, { name }),
        message: t(`changeRole.${otherRole}.message`),
        confirmLabel: t(`changeRole.${otherRole}.label`),
      })) {
        changeRole.mutate({
          params,
          body: { role: otherRole },
        });
      }
    },
  } as const;
}
