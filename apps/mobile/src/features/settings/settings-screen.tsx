import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenBody, TwoPane } from '@/components/layout';
import { confirm, Row, RowGroup, Touchable } from '@/components/ui';
import { ProfileSummary } from '@/features/account/components/profile-summary';
import { ConnectionBanner } from '@/features/home/components/connection-banner';
import { EnergyCard } from '@/features/power/components/energy-card';
import { refreshAccount, signOut } from '@/lib/sync';
import { useCanSave } from '@/stores/connection-store';
import { useIsOwner } from '@/stores/home-store';
import { useUser } from '@/stores/session-store';
import { MemberHomeRows, OwnerHomeRows } from './components/home-rows';
import { ModeSection } from './components/mode-section';
import { ThemeSection } from './components/theme-section';

function ProfileHeader() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const user = useUser();
  return (
    <>
      <Touchable accessibilityHint={t('openAccount')} className="max-w-full self-center" onPress={() => navigation.navigate('Account')}><ProfileSummary /></Touchable>
      {user?.emailConfirmed === false && (
        <RowGroup>
          <Row icon="email-alert-outline" tone="warning" label={t('confirmEmail.label')} detail={t('confirmEmail.hint')} onPress={() => navigation.navigate('ConfirmEmail')} />
        </RowGroup>
      )}
    </>
  );
}

function HomePane() {
  const isOwner = useIsOwner();
  return (
    <>
      {isOwner && <ModeSection />}
      <EnergyCard />
      {isOwner
        ? <OwnerHomeRows />
        : <MemberHomeRows />}
    </>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'account', 'shell']);
  const navigation = useNavigation();
  const canSave = useCanSave();
  // The address can be confirmed in a browser, which the socket does not report.
  useFocusEffect(useCallback(() => void refreshAccount(), []));

  async function confirmSignOut() {
    if (await confirm({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('shell:signOut'),
      destructive: true,
    })) {
      await signOut();
    }
  }

  return (
    <Screen title={t('shell:tabs.Settings')}>
      <ScreenBody width="wide">
        {!canSave && <ConnectionBanner />}
        <ProfileHeader />
        <TwoPane first={<HomePane />}>
          <RowGroup title={t('you')}>
            <Row icon="bell-outline" tone="info" label={t('notifications')} onPress={() => navigation.navigate('Notifications')} />
            <Row icon="account-outline" tone="voice" label={t('account:title')} onPress={() => navigation.navigate('Account')} />
            <Row icon="email-open-outline" tone="success" label={t('joinHome')} onPress={() => navigation.navigate('Invitation')} />
            <Row icon="home-plus-outline" label={t('addHub')} onPress={() => navigation.navigate('HubSetup')} />
          </RowGroup>
          <ThemeSection />
          <RowGroup>
            <Row destructive icon="logout" label={t('shell:signOut')} onPress={confirmSignOut} />
          </RowGroup>
        </TwoPane>
      </ScreenBody>
    </Screen>
  );
}
