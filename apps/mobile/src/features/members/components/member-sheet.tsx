import type { Membership } from '@porchlight/contract/members';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup, Sheet } from '@/components/ui';
import { useLeaveHome } from '../use-leave-home';
import { useMemberActions } from '../use-member-actions';

export function MemberSheet({ member, isSelf, onClose }: { member: Membership; isSelf: boolean; onClose: () => void }) {
  const { t } = useTranslation('members');
  const { name, otherRole, isPending, resendInvitation, cancelInvitation, removeMember, toggleRole } = useMemberActions(member, onClose);
  const leaveHome = useLeaveHome();
  return (
    <Sheet title={name} onClose={onClose}>
      {member.status === 'invited' && (
        <RowGroup>
          <Row icon="email-sync-outline" tone="info" label={t('resend.label')} detail={t('resend.hint')} trailing={null} disabled={isPending} onPress={resendInvitation} />
          <Row destructive icon="email-remove-outline" label={t('cancel.label')} disabled={isPending} onPress={cancelInvitation} />
        </RowGroup>
      )}
      {member.status === 'active' && (
        <RowGroup>
          <Row icon="key-outline" tone="warning" label={t(`changeRole.${otherRole}.label`)} trailing={null} disabled={isPending} onPress={toggleRole} />
          {isSelf
            ? <Row destructive icon="home-export-outline" label={t('leave.label')} disabled={isPending} onPress={leaveHome} />
            : <Row destructive icon="account-remove-outline" label={t('remove.label')} disabled={isPending} onPress={removeMember} />}
        </RowGroup>
      )}
    </Sheet>
  );
}
