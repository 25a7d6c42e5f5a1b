import { LIMITS } from '@porchlight/contract/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout';
import { IconButton, Notice } from '@/components/ui';
import { ConnectionBanner } from '@/features/home/components/connection-banner';
import { useSnapshot } from '@/stores/home-store';
import { AddAutomationSheet } from './list/add-automation-sheet';
import { AutomationList } from './list/automation-list';
import { HubSyncNotice } from './list/hub-sync-notice';
import { useCanAdd, useIsAtLimit } from './list/use-can-add';

function Notices() {
  const { t } = useTranslation('automations');
  const isHubOutOfSync = useSnapshot(({ hub }) => hub?.synced === false);
  const isAtLimit = useIsAtLimit();
  return (
    <>
      <ConnectionBanner className="mb-3" />
      {isHubOutOfSync && <HubSyncNotice />}
      {isAtLimit && <Notice className="mb-3" tone="info" icon="information-outline" title={t('limit.title', { limit: LIMITS.automationsPerHome })} detail={t('limit.hint')} />}
    </>
  );
}

export function AutomationsScreen() {
  const { t } = useTranslation('automations');
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const canAdd = useCanAdd();
  return (
    <Screen title={t('title')} right={<IconButton icon="plus" label={t('add')} disabled={!canAdd} onPress={() => setIsAddSheetOpen(true)} />}>
      <AutomationList header={<Notices />} />
      <AddAutomationSheet open={isAddSheetOpen} onClose={() => setIsAddSheetOpen(false)} />
    </Screen>
  );
}
