import type { Hub } from '@porchlight/contract/hubs';
import type { ScreenProps } from '@/navigation/feature';
import { hubRoutes } from '@porchlight/contract/hubs';
import { formatHubId } from '@porchlight/contract/typed-input';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenBody, ScreenIntro } from '@/components/layout';
import { Button, confirm, EmptyState, Row, RowGroup, toast } from '@/components/ui';
import { ConnectionBanner } from '@/features/home/components/connection-banner';
import { useWrite } from '@/lib/api/hooks';
import { formatInZone } from '@/lib/time';
import { useCanSave } from '@/stores/connection-store';
import { useHome, useSnapshot } from '@/stores/home-store';
import { getHubStatus } from './hub-status';

const STATUS_ICONS = {
  online: { icon: 'router-wireless', tone: 'success' },
  offline: { icon: 'router-wireless-off', tone: 'warning' },
  radioDown: { icon: 'usb-flash-drive-outline', tone: 'warning' },
} as const;

function HubDetails({ hub }: { hub: Hub }) {
  const { t } = useTranslation('settings');
  const { timeZone } = useHome();
  const canSave = useCanSave();
  const status = getHubStatus(hub);
  const removeHub = useWrite(hubRoutes.remove, {
    refreshesHome: true,
    onSuccess: () => toast.success(t('hub.remove.done')),
  });

  async function confirmRemoval() {
    if (await confirm({
      title: t('hub.remove.title'),
      message: t('hub.remove.message'),
      confirmLabel: t('hub.remove.label'),
      destructive: true,
    })) {
      removeHub.mutate();
    }
  }

  return (
    <>
      <ScreenIntro {...STATUS_ICONS[status]} title={t(`hub.status.${status}.label`)} hint={t(`hub.status.${status}.hint`)} />
      <RowGroup>
        {!hub.online && <Row label={t('hub.lastSeen')} value={formatInZone(hub.lastSeen, timeZone, 'D MMM, HH:mm')} />}
        {hub.id !== null && <Row label={t('hub.id')} value={formatHubId(hub.id)} />}
        <Row label={t('hub.firmware')} value={hub.firmware} />
        <Row label={t('hub.sync.label')} value={t(hub.synced ? 'hub.sync.done' : 'hub.sync.pending')} />
      </RowGroup>
      <RowGroup footnote={t('hub.remove.hint')}>
        <Row destructive icon="link-variant-off" label={t('hub.remove.label')} disabled={!canSave || removeHub.isPending} onPress={confirmRemoval} />
      </RowGroup>
    </>
  );
}

export function HubScreen({ navigation }: ScreenProps<'Hub'>) {
  const { t } = useTranslation('settings');
  const hub = useSnapshot(snapshot => snapshot.hub);
  const canSave = useCanSave();
  return (
    <Screen title={t('hub.title')}>
      <ScreenBody>
        {!canSave && <ConnectionBanner />}
        {hub && <HubDetails hub={hub} />}
        {!hub && (
          <EmptyState icon="router-wireless" tone="info" title={t('hub.none.title')} hint={t('hub.none.hint')}>
            <Button label={t('hub.none.setUp')} onPress={() => navigation.navigate('HubSetup')} />
          </EmptyState>
        )}
      </ScreenBody>
    </Screen>
  );
}
