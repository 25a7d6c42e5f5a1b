import { LIMITS } from '@porchlight/contract/limits';
import { memberRoutes } from '@porchlight/contract/members';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenBody, ScreenFooter } from '@/components/layout';
import { Button, ErrorState, RowGroupSkeleton, Text } from '@/components/ui';
import { ConnectionBanner } from '@/features/home/components/connection-banner';
import { useRead } from '@/lib/api/hooks';
import { useMessage } from '@/lib/realtime/messages';
import { useCanSave } from '@/stores/connection-store';
import { InviteSheet } from './components/invite-sheet';
import { MemberList } from './components/member-list';

export function MembersScreen() {
  const { t } = useTranslation('members');
  const canSave = useCanSave();
  const [isInviting, setIsInviting] = useState(false);
  const { data, error, refetch } = useRead(memberRoutes.list);
  useMessage('home:changed', () => void refetch());

  if (!data) {
    return (
      <Screen title={t('title')}>
        <ScreenBody>
          {error
            ? <ErrorState message={error.message} onRetry={refetch} />
            : <RowGroupSkeleton rowCount={2} />}
        </ScreenBody>
      </Screen>
    );
  }

  const remainingCount = LIMITS.membersPerHome - data.members.length;
  return (
    <Screen title={t('title')}>
      <ScreenBody>
        {!canSave && <ConnectionBanner />}
        <MemberList members={data.members} />
      </ScreenBody>
      <ScreenFooter>
        <Text variant="secondary" className="text-center">{t('capacity', { count: remainingCount, limit: LIMITS.membersPerHome })}</Text>
        <Button icon="account-plus-outline" label={t('invite.title')} disabled={!canSave || remainingCount === 0} onPress={() => setIsInviting(true)} />
      </ScreenFooter>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
