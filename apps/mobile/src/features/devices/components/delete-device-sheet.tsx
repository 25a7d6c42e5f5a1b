import type { Device } from '@porchlight/contract/devices';
import { deviceRoutes } from '@porchlight/contract/devices';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DEVICE_ICONS } from '@/components/art/device-icons';
import { Button, Row, RowGroup, Sheet, Text, toast } from '@/components/ui';
import { useWrite } from '@/lib/api/hooks';
import { useCanControl } from '@/stores/connection-store';
import { useSnapshot } from '@/stores/home-store';
import { usesOf } from '../device-uses';

function Consequences({ deviceId }: { deviceId: string }) {
  const { t } = useTranslation('devices');
  const snapshot = useSnapshot(whole => whole);
  const uses = usesOf(deviceId, snapshot);
  const used = Object.values(uses).some(list => list.length > 0);
  const automationFate = (stops: boolean) => t(stops ? 'delete.automationStops' : 'delete.automationGoesOn');
  const sensorName = (id: string | null) => snapshot.devices.find(device => device.id === id)?.name ?? t('delete.noSensor');
  return (
    <>
      <Text className="px-2 text-center text-muted">{t(used ? 'delete.used' : 'delete.unused')}</Text>
      {used && (
        <RowGroup footnote={t('delete.replaceHint')}>
          {uses.scenes.map(({ scene, stops }) => <Row key={scene.id} icon="palette-outline" tone="success" label={scene.name} detail={t(stops ? 'delete.sceneStops' : 'delete.sceneGoesOn')} />)}
          {uses.timers.map(({ timer, stops }) => <Row key={timer.id} icon="clock-outline" tone="warning" label={t(`delete.timer.${timer.kind}`, { time: timer.time })} detail={automationFate(stops)} />)}
          {uses.rules.map(({ rule, stops }) => (
            <Row
              key={rule.id}
              {...DEVICE_ICONS.motion}
              label={t(`delete.rule.${rule.event}`, {
                sensor: sensorName(rule.sensorId),
              })}
              detail={automationFate(stops)}
            />
          ))}
          {uses.remotes.map(({ remote, stops }) => <Row key={remote.id} {...DEVICE_ICONS.remote} label={remote.name} detail={t(stops ? 'delete.remoteStops' : 'delete.remoteGoesOn')} />)}
        </RowGroup>
      )}
    </>
  );
}

type DeleteDeviceSheetProps = { device: Device; onReplace: () => void; onClose: () => void };

export function DeleteDeviceSheet({ device, onReplace, onClose }: DeleteDeviceSheetProps) {
  const { t } = useTranslation(['devices', 'common']);
  const navigation = useNavigation();
  const canPair = useCanControl();
  const remove = useWrite(deviceRoutes.remove, {
    refreshesHome: true,
    onSuccess() {
      toast.success(t('delete.done', { name: device.name }));
      if (navigation.isFocused())
        navigation.goBack();
    },
  });
  const footer = (
    <>
      <Button
        variant="danger"
        label={t('common:delete')}
        loading={remove.isPending}
        onPress={() => remove.mutate({
          params: { id: device.id },
        })}
      />
      <Button variant="secondary" label={t('delete.replace')} disabled={!canPair || remove.isPending} onPress={onReplace} />
    </>
  );
  return (
    <Sheet title={t('delete.title', { name: device.name })} footer={footer} onClose={onClose}>
      <Consequences deviceId={device.id} />
    </Sheet>
  );
}
