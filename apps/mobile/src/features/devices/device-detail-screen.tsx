import type { ScreenProps } from '@/navigation/feature';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenBody } from '@/components/layout';
import { Button, EmptyState, Notice } from '@/components/ui';
import { ConnectionBanner } from '@/features/home/components/connection-banner';
import { useCanControl } from '@/stores/connection-store';
import { useDevice } from '@/stores/use-device';
import { LightDetail } from './light/light-detail';
import { OutletDetail } from './outlet/outlet-detail';
import { RemoteDetail } from './remote/remote-detail';
import { SensorDetail } from './sensor/sensor-detail';

const DETAILS = {
  light: LightDetail,
  outlet: OutletDetail,
  motion: SensorDetail,
  contact: SensorDetail,
  remote: RemoteDetail,
};

export function DeviceDetailScreen({ route, navigation }: ScreenProps<'DeviceDetail'>) {
  const { t } = useTranslation('devices');
  const device = useDevice(route.params.deviceId);
  const canControl = useCanControl();

  if (!device) {
    return (
      <Screen title={t('title')}>
        <ScreenBody>
          <EmptyState icon="lightbulb-off-outline" tone="neutral" title={t('gone.title')} hint={t('gone.hint')}>
            <Button label={t('gone.action')} onPress={() => navigation.popTo('Tabs', { screen: 'Home' })} />
          </EmptyState>
        </ScreenBody>
      </Screen>
    );
  }

  const Detail = DETAILS[device.type];
  const onMains = device.capabilities.includes('onoff');
  return (
    <Screen title={device.name}>
      <ScreenBody width="wide" className="gap-4">
        <ConnectionBanner />
        {canControl && !device.online && <Notice icon="access-point-off" title={t('offline.title')} detail={t(onMains ? 'offline.mains' : 'offline.battery')} />}
        <Detail device={device} blocked={!canControl || !device.online} />
      </ScreenBody>
    </Screen>
  );
}
