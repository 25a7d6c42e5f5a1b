import { LIMITS } from '@porchlight/contract/limits';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, ScreenBody } from '@/components/layout';
import { Button, EmptyState, IconButton, Notice } from '@/components/ui';
import { ConnectionBanner } from '@/features/home/components/connection-banner';
import { useCanSave } from '@/stores/connection-store';
import { useSnapshot } from '@/stores/home-store';
import { AddAutomationSheet } from './list/add-automation-sheet';
import { AutomationLists } from './list/automation-lists';
import { HubSyncNotice } from './list/hub-sync-notice';

function NoAutomations({ canAdd }: { canAdd: boolean }) {
  const { t } = useTranslation('automations');
  const navigation = useNavigation();
  return (
    <EmptyState icon="clock-outline" title={t('empty.title')} hint={t('empty.hint')}>
      <View className="gap-2.5">
        <Button icon="clock-plus-outline" label={t('timer.new')} disabled={!canAdd} onPress={() => navigation.navigate('TimerEditor')} />
        <Button variant="secondary" icon="motion-sensor" label={t('rule.new')} disabled={!canAdd} onPress={() => navigation.navigate('RuleEditor')} />
      </View>
    </EmptyState>
  );
}

export function AutomationsScreen() {
  const { t } = useTranslation('automations');
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const automationCount = useSnapshot(({ timers, rules }) => timers.length + rules.length);
  const isHubOutOfSync = useSnapshot(({ hub }) => hub?.synced === false);
  const isAtLimit = automationCount >= LIMITS.automationsPerHome;
  const canAdd = useCanSave() && !isAtLimit;
  return (
    <Screen title={t('title')} right={<IconButton icon="plus" label={t('add')} disabled={!canAdd} onPress={() => setIsAddSheetOpen(true)} />}>
      <ScreenBody width="wide" className="gap-4">
        <ConnectionBanner />
        {isHubOutOfSync && <HubSyncNotice />}
        {isAtLimit && <Notice tone="info" icon="information-outline" title={t('limit.title', { limit: LIMITS.automationsPerHome })} detail={t('limit.hint')} />}
        {automationCount === 0
          ? <NoAutomations canAdd={canAdd} />
          : <AutomationLists canAdd={canAdd} />}
      </ScreenBody>
      <AddAutomationSheet open={isAddSheetOpen} onClose={() => setIsAddSheetOpen(false)} />
    </Screen>
  );
}
