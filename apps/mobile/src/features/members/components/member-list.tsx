import type { Membership } from '@porchlight/contract/members';
import { roleSchema } from '@porchlight/contract/values';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui';
import { useCanSave } from '@/stores/connection-store';
import { useUser } from '@/stores/session-store';
import { InvitationRow, MemberRow } from './member-rows';
import { MemberSheet } from './member-sheet';

export function MemberList({ members }: { members: Membership[] }) {
  const { t } = useTranslation('members');
  const userId = useUser()?.id;
  const canSave = useCanSave();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMember = members.find(member => member.id === selectedId);
  const roleGroups = roleSchema.options.map(role => ({
    role,
    members: members.filter(member => member.status === 'active' && member.role === role),
  }));
  const invitations = members.filter(member => member.status === 'invited');
  const isLastOwner = (member: Membership) => !members.some(other => other.role === 'owner' && other.id !== member.id);
  return (
    <>
      {roleGroups.map(group => group.members.length > 0 && (
        <RowGroup key={group.role} title={t(`role.${group.role}.title`)} footnote={t(`role.${group.role}.hint`)}>
          {group.members.map(member => (
            <MemberRow
              key={member.id}
              member={member}
              isSelf={member.userId === userId}
              disabled={!canSave}
              onPress={isLastOwner(member)
                ? undefined
                : () => setSelectedId(member.id)}
            />
          ))}
        </RowGroup>
      ))}
      {invitations.length > 0 && (
        <RowGroup title={t('invited')}>
          {invitations.map(member => <InvitationRow key={member.id} member={member} disabled={!canSave} onPress={() => setSelectedId(member.id)} />)}
        </RowGroup>
      )}
      {selectedMember && <MemberSheet member={selectedMember} isSelf={selectedMember.userId === userId} onClose={() => setSelectedId(null)} />}
    </>
  );
}
