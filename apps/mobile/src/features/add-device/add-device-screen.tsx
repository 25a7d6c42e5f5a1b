import type { ScreenProps } from '@/navigation/feature';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenBody, ScreenFooter } from '@/components/layout';
import { Button, Section } from '@/components/ui';
import { ConnectionBanner } from '@/features/home/components/connection-banner';
import { useDevice } from '@/stores/use-device';
import { JoinStatusCard } from './components/join-status-card';
import { JoinedDeviceCard, RejoinedDeviceCard } from './components/paired-device-card';
import { PairingStatus } from './components/pairing-status';
import { usePairingResults } from './use-pairing-results';

export function AddDeviceScreen({ navigation, route }: ScreenProps<'AddDevice'>) {
  const { t } = useTranslation(['addDevice', 'common']);
  const oldDevice = useDevice(route.params?.replaceDeviceId);
  const { joinedDevices, rejoinedDevices, joinStatuses } = usePairingResults();
  const [lastRoomId, setLastRoomId] = useState<string | null>(null);
  const hasDevices = joinedDevices.length + rejoinedDevices.length > 0;
  const hasResults = hasDevices || joinStatuses.length > 0;
  return (
    <Screen title={t(oldDevice ? 'replace.title' : 'title')}>
      <ScreenBody>
        <ConnectionBanner />
        <PairingStatus
          hasDevices={hasDevices}
          hasResults={hasResults}
          hint={oldDevice
            ? t('replace.hint', { name: oldDevice.name })
            : t('searching.hint')}
        />
        {hasResults && (
          <Section title={t('found')}>
            {joinStatuses.map(joinStatus => <JoinStatusCard key={joinStatus.ieee} {...joinStatus} />)}
            {joinedDevices.map(device => <JoinedDeviceCard key={device.id} device={device} oldDevice={oldDevice} suggestedRoomId={lastRoomId} onNamed={({ roomId }) => setLastRoomId(roomId)} />)}
            {rejoinedDevices.map(device => <RejoinedDeviceCard key={device.id} device={device} />)}
          </Section>
        )}
      </ScreenBody>
      {hasDevices && !oldDevice && <ScreenFooter><Button label={t('common:done')} onPress={() => navigation.goBack()} /></ScreenFooter>}
    </Screen>
  );
}
