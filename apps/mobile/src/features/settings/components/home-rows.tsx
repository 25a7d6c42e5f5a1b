import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui';
import { useLeaveHome } from '@/features/members/use-leave-home';
import { formatTariff } from '@/features/power/format';
import { useCanSave } from '@/stores/connection-store';
import { useHome, useSnapshot } from '@/stores/home-store';
import { getHubStatus } from '../hub-status';

function HubRow({ onPress }: { onPress?: () => void }) {
  const { t } = useTranslation('settings');
  const status = useSnapshot(({ hub }) => hub && getHubStatus(hub));
  return (
    <Row
      icon="router-wireless"
      tone={status === 'online'
        ? 'success'
        : 'warning'}
      label={t('hub.title')}
      value={status
        ? t(`hub.status.${status}.label`)
        : t('notSet')}
      onPress={onPress}
    />
  );
}

function PowerRow() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return <Row icon="lightning-bolt-outline" tone="warning" label={t('power')} onPress={() => navigation.navigate('Power')} />;
}

export function OwnerHomeRows() {
  const { t } = useTranslation(['settings', 'members']);
  const navigation = useNavigation();
  const { name, tariffPerKwh, currency } = useHome();
  const tariff = tariffPerKwh === null
    ? t('notSet')
    : formatTariff(tariffPerKwh, currency);
  return (
    <RowGroup title={name}>
      <Row icon="home-edit-outline" label={t('home.title')} onPress={() => navigation.navigate('HomeSettings')} />
      <Row icon="account-multiple-outline" tone="info" label={t('members:title')} onPress={() => navigation.navigate('Members')} />
      <HubRow onPress={() => navigation.navigate('Hub')} />
      <PowerRow />
      <Row icon="wallet-outline" label={t('tariff.title')} value={tariff} onPress={() => navigation.navigate('Tariff')} />
      <Row icon="link-variant" tone="voice" label={t('linkedServices')} onPress={() => navigation.navigate('LinkedServices')} />
    </RowGroup>
  );
}

export function MemberHomeRows() {
  const { t } = useTranslation(['settings', 'members']);
  const { name, mode } = useHome();
  const canSave = useCanSave();
  const leaveHome = useLeaveHome();
  return (
    <RowGroup title={name} footnote={t('memberHint')}>
      <Row icon="shield-home-outline" tone="info" label={t('mode.title')} value={t(`mode.${mode}`)} />
      <HubRow />
      <PowerRow />
      <Row destructive icon="home-export-outline" label={t('members:leave.label')} disabled={!canSave} onPress={leaveHome} />
    </RowGroup>
  );
}
